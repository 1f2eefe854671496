import type { EncryptedSignal, MediaSettings } from '../../domain/api';
import type {
  CallMedia,
  MediaKind,
  MediaTrack,
  PeerConnection,
  VideoStream,
} from '../../domain/platform/callMedia';
import type { BackgroundTimer } from '../../domain/platform/device';
import type { Unsubscribe } from '../../domain/platform/subscription';
import type { SignallingKey } from './callKeys';
import { Negotiation } from './negotiation';
import {
  type CallRole,
  createSignallingChannel,
  type SignallingChannel,
  type SignallingMessage,
} from './signallingChannel';

export type MediaFailure = 'connection_lost' | 'verification_failed';

export type ConnectionStatus = 'connecting' | 'connected' | 'reconnecting';

interface PeerSessionOptions {
  platform: { callMedia: CallMedia; backgroundTimer: BackgroundTimer };
  role: CallRole;
  settings: MediaSettings;
  key: Promise<SignallingKey>;
  sendSignal(signal: EncryptedSignal): Promise<unknown>;
  onChange(): void;
  onFailure(failure: MediaFailure): void;
}

/** The connection between a kiosk and one device, with its encrypted signalling. */
export class PeerSession {
  status: ConnectionStatus = 'connecting';
  private isRemoteCameraEnabled: boolean;
  private remoteStream: VideoStream | null = null;
  private cameraSequence = -1;
  private isAnswered = false;
  private isClosed = false;
  private operations: Promise<unknown> = Promise.resolve();
  private cancelLossTimeout: Unsubscribe | null = null;
  private readonly localTracks = new Map<MediaKind, MediaTrack | null>();
  private readonly channel: SignallingChannel;
  private readonly connection: PeerConnection;
  private readonly negotiation: Negotiation;

  constructor(private readonly options: PeerSessionOptions) {
    // A kiosk's camera starts on and a resident's starts off.
    this.isRemoteCameraEnabled = options.role === 'resident';
    this.channel = createSignallingChannel(options.role, options.key);
    this.connection = options.platform.callMedia.createPeerConnection(
      { iceServers: options.settings.iceServers },
      {
        onIceCandidate: candidate => this.negotiation.sendCandidate(candidate),
        onStateChange: state => this.setConnected(state === 'connected'),
        onRemoteVideo: stream => {
          this.remoteStream = stream;
        },
      },
    );
    this.negotiation = new Negotiation(this.connection, message =>
      this.sendMessage(message),
    );
    options.key.catch(() => this.reportFailure('verification_failed'));
  }

  get isConnected(): boolean {
    return this.status === 'connected';
  }

  get remoteVideo(): VideoStream | null {
    return this.status !== 'connecting' && this.isRemoteCameraEnabled
      ? this.remoteStream
      : null;
  }

  get hasRemoteDescription(): boolean {
    return this.negotiation.hasRemoteDescription;
  }

  /** Every offer after the first restarts ICE. */
  sendOffer() {
    this.enqueueOperation(async () => {
      await this.negotiation.sendOffer();
      await this.attachLocalTracks();
    });
  }

  receiveSignal(signal: EncryptedSignal) {
    this.channel.decryptSignal(signal).then(
      message => {
        if (message) {
          this.enqueueOperation(() =>
            this.handleMessage(message, signal.sequence),
          );
        }
      },
      () => this.reportFailure('verification_failed'),
    );
  }

  setLocalTrack(kind: MediaKind, track: MediaTrack | null) {
    if (this.isClosed) {
      return;
    }
    this.localTracks.set(kind, track);
    this.attachLocalTrack(kind).catch(ignoreRecoverableError);
    if (kind === 'video' && this.isConnected) {
      this.sendCameraState();
    }
  }

  /** From now on, a disconnection that lasts `peerLossTimeoutMs` is a failure. */
  markAnswered() {
    this.isAnswered = true;
    this.updateLossTimeout();
  }

  close() {
    if (!this.isClosed) {
      this.isClosed = true;
      this.cancelLossTimeout?.();
      this.connection.close();
    }
  }

  private async handleMessage(message: SignallingMessage, sequence: number) {
    switch (message.type) {
      case 'offer':
        await this.negotiation.acceptOffer(message.negotiationId, message.sdp);
        return this.attachLocalTracks();
      case 'answer':
        return this.negotiation.acceptAnswer(
          message.negotiationId,
          message.sdp,
        );
      case 'candidate':
        return this.negotiation.acceptCandidate(
          message.negotiationId,
          message.candidate,
        );
      case 'camera':
        if (sequence > this.cameraSequence) {
          this.cameraSequence = sequence;
          this.isRemoteCameraEnabled = message.isEnabled;
          this.options.onChange();
        }
    }
  }

  private async attachLocalTracks() {
    await Promise.all([
      this.attachLocalTrack('audio'),
      this.attachLocalTrack('video'),
    ]);
  }

  private async attachLocalTrack(kind: MediaKind) {
    await this.connection
      .getTransceivers()
      .find(({ receiver }) => receiver.track?.kind === kind)
      ?.sender.replaceTrack(this.localTracks.get(kind) ?? null);
  }

  private setConnected(isConnected: boolean) {
    if (this.isClosed || isConnected === this.isConnected) {
      return;
    }
    this.status = isConnected ? 'connected' : 'reconnecting';
    if (isConnected) {
      this.sendCameraState();
    }
    this.updateLossTimeout();
    this.options.onChange();
  }

  private updateLossTimeout() {
    const { platform, settings } = this.options;
    this.cancelLossTimeout?.();
    if (this.isAnswered && !this.isConnected) {
      this.cancelLossTimeout = platform.backgroundTimer.startTimeout(
        () => this.reportFailure('connection_lost'),
        settings.peerLossTimeoutMs,
      );
    }
  }

  /** A detached track leaves its last frame on the peer's screen, so the peer is told explicitly. */
  private sendCameraState() {
    const track = this.localTracks.get('video');
    if (track !== undefined) {
      this.sendMessage({ type: 'camera', isEnabled: track !== null });
    }
  }

  private sendMessage(message: SignallingMessage) {
    if (!this.isClosed) {
      this.channel
        .encryptMessage(message)
        .then(this.options.sendSignal)
        .catch(ignoreRecoverableError);
    }
  }

  private enqueueOperation(runOperation: () => Promise<unknown>) {
    this.operations = this.operations
      .then(() => (this.isClosed ? undefined : runOperation()))
      .catch(ignoreRecoverableError);
  }

  private reportFailure(failure: MediaFailure) {
    if (!this.isClosed) {
      this.options.onFailure(failure);
    }
  }
}

/** The next offer recovers, or the loss timeout ends the call. The error is not logged, since it can quote SDP. */
function ignoreRecoverableError() {}
