import type { EncryptedSignal, MediaSettings } from '../../domain/api';
import type {
  MediaCapture,
  VideoStream,
} from '../../domain/platform/callMedia';
import type { Unsubscribe } from '../../domain/platform/subscription';
import type { Platform } from '../platform';
import type { KioskKeyExchange } from './callKeys';
import { type CaptureDevice, createCaptureDevice } from './captureDevice';
import {
  type ConnectionStatus,
  type MediaFailure,
  PeerSession,
} from './peerSession';
import type { SharedCamera } from './sharedCamera';

/** Each preview has an encoder of its own, and more would overload a tablet. */
const MAX_PREVIEW_COUNT = 4;

export interface KioskMediaState {
  residentVideo: VideoStream | null;
  ownVideo: VideoStream | null;
  connectionStatus: ConnectionStatus;
  isCameraDenied: boolean;
  isMicrophoneDenied: boolean;
}

export const INITIAL_KIOSK_MEDIA_STATE: KioskMediaState = {
  residentVideo: null,
  ownVideo: null,
  connectionStatus: 'connecting',
  isCameraDenied: false,
  isMicrophoneDenied: false,
};

interface KioskMediaOptions {
  platform: Pick<Platform, 'backgroundTimer' | 'callAudio' | 'callMedia'>;
  camera: SharedCamera;
  keyExchange: KioskKeyExchange;
  sendSignal(peerId: string, signal: EncryptedSignal): Promise<unknown>;
  onChange(state: KioskMediaState): void;
  onFailure(failure: MediaFailure): void;
}

/** The kiosk's camera, microphone and connections for one call: one for each device that rings. */
export class KioskMedia {
  private state = INITIAL_KIOSK_MEDIA_STATE;
  private answeringPeerId: string | null = null;
  private cancelOfferTimeout: Unsubscribe | null = null;
  private isClosed = false;
  private readonly peers = new Map<
    string,
    { publicKey: string; session: PeerSession }
  >();
  private readonly microphone: CaptureDevice;
  private readonly camera: CaptureDevice;
  private readonly microphoneCapture: Promise<MediaCapture | null>;
  private readonly cameraCapture: Promise<MediaCapture | null>;

  constructor(private readonly options: KioskMediaOptions) {
    const { callAudio, callMedia } = options.platform;
    this.camera = createCaptureDevice(() => options.camera.openCamera());
    this.microphone = createCaptureDevice(() => callMedia.openMicrophone());
    this.cameraCapture = this.camera.openCapture();
    this.microphoneCapture = this.microphone.openCapture();
    void this.cameraCapture.then(capture =>
      this.updateState({
        ownVideo: capture?.stream ?? null,
        isCameraDenied: !capture,
      }),
    );
    void this.microphoneCapture.then(capture =>
      this.updateState({ isMicrophoneDenied: !capture }),
    );
    callAudio.startSession();
    callAudio.startRingback();
  }

  receiveSignal(
    peerId: string,
    signal: EncryptedSignal,
    settings: MediaSettings,
  ) {
    // A different key from a known device means that its app restarted during the ring.
    const isNewPeer = this.peers.get(peerId)?.publicKey !== signal.publicKey;
    if (isNewPeer && this.canAcceptPeer(peerId)) {
      this.closePeers([peerId]);
      this.openPeer(peerId, signal.publicKey, settings);
    }
    this.peers.get(peerId)?.session.receiveSignal(signal);
  }

  startConversation(answeringPeerId: string, settings: MediaSettings) {
    this.answeringPeerId = answeringPeerId;
    const session = this.peers.get(answeringPeerId)?.session;
    if (session) {
      void this.promoteSession(session);
    } else {
      this.cancelOfferTimeout =
        this.options.platform.backgroundTimer.startTimeout(
          () => this.options.onFailure('connection_lost'),
          settings.peerLossTimeoutMs,
        );
    }
    this.options.platform.callAudio.stopRingback();
    this.closePeers(
      [...this.peers.keys()].filter(peerId => peerId !== answeringPeerId),
    );
  }

  closePeers(peerIds: string[]) {
    for (const peerId of peerIds) {
      this.peers.get(peerId)?.session.close();
      this.peers.delete(peerId);
    }
  }

  close() {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    this.cancelOfferTimeout?.();
    this.closePeers([...this.peers.keys()]);
    this.camera.releaseCapture();
    this.microphone.releaseCapture();
    this.options.platform.callAudio.stopRingback();
    this.options.platform.callAudio.stopSession();
  }

  private canAcceptPeer(peerId: string): boolean {
    if (this.isClosed) {
      return false;
    }
    if (this.answeringPeerId) {
      return peerId === this.answeringPeerId;
    }
    return this.peers.has(peerId) || this.peers.size < MAX_PREVIEW_COUNT;
  }

  private openPeer(peerId: string, publicKey: string, settings: MediaSettings) {
    const { platform, keyExchange, sendSignal, onFailure } = this.options;
    const session: PeerSession = new PeerSession({
      platform,
      role: 'kiosk',
      settings,
      key: keyExchange.deriveSignallingKey(publicKey),
      sendSignal: signal => sendSignal(peerId, signal),
      onFailure,
      onChange: () => {
        if (peerId === this.answeringPeerId) {
          this.showSession(session);
        }
      },
    });
    this.peers.set(peerId, { publicKey, session });
    void this.cameraCapture.then(capture =>
      session.setLocalTrack('video', capture?.track ?? null),
    );
    if (peerId === this.answeringPeerId) {
      void this.promoteSession(session);
    }
  }

  private async promoteSession(session: PeerSession) {
    this.cancelOfferTimeout?.();
    session.markAnswered();
    this.showSession(session);
    const capture = await this.microphoneCapture;
    session.setLocalTrack('audio', capture?.track ?? null);
  }

  private showSession({ remoteVideo, status }: PeerSession) {
    this.updateState({ residentVideo: remoteVideo, connectionStatus: status });
  }

  private updateState(changes: Partial<KioskMediaState>) {
    if (!this.isClosed) {
      this.state = { ...this.state, ...changes };
      this.options.onChange(this.state);
    }
  }
}
