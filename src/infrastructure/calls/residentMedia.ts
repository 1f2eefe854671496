import type { EncryptedSignal, ResidentCall } from '../../domain/api';
import type {
  MediaCapture,
  VideoStream,
} from '../../domain/platform/callMedia';
import type { Unsubscribe } from '../../domain/platform/subscription';
import type { Platform } from '../platform';
import { deriveResidentSignallingKey } from './callKeys';
import { type CaptureDevice, createCaptureDevice } from './captureDevice';
import {
  type ConnectionStatus,
  type MediaFailure,
  PeerSession,
} from './peerSession';

const OFFER_RETRY_INTERVAL_MS = 5000;

export interface ResidentMediaState {
  connectionStatus: ConnectionStatus;
  hasOfferTimedOut: boolean;
  visitorVideo: VideoStream | null;
  ownVideo: VideoStream | null;
  microphoneStatus: 'on' | 'muted' | 'denied';
  cameraStatus: 'on' | 'off' | 'denied';
  isSpeakerEnabled: boolean;
}

export const INITIAL_RESIDENT_MEDIA_STATE: ResidentMediaState = {
  connectionStatus: 'connecting',
  hasOfferTimedOut: false,
  visitorVideo: null,
  ownVideo: null,
  microphoneStatus: 'on',
  cameraStatus: 'off',
  isSpeakerEnabled: true,
};

interface ResidentMediaOptions {
  platform: Platform;
  call: ResidentCall;
  sendSignal(signal: EncryptedSignal): Promise<unknown>;
  onChange(state: ResidentMediaState): void;
  onFailure(failure: MediaFailure): void;
}

/** The phone's connection, microphone, camera and audio route for one call. */
export class ResidentMedia {
  private state = INITIAL_RESIDENT_MEDIA_STATE;
  private session: PeerSession | null = null;
  private microphoneCapture: MediaCapture | null = null;
  private cancelOfferRetry: Unsubscribe | null = null;
  private isAnswered = false;
  private isClosed = false;
  private readonly microphone: CaptureDevice;
  private readonly camera: CaptureDevice;

  constructor(private readonly options: ResidentMediaOptions) {
    const { callMedia } = options.platform;
    this.microphone = createCaptureDevice(() => callMedia.openMicrophone());
    this.camera = createCaptureDevice(() => callMedia.openCamera());
  }

  /** Connects to the kiosk without capturing anything of the resident. */
  startPreview(): PeerSession {
    if (!this.session) {
      const { platform, call, sendSignal, onFailure } = this.options;
      const session = new PeerSession({
        platform,
        role: 'resident',
        settings: call.mediaSettings,
        key: deriveResidentSignallingKey(
          platform.cryptography,
          call.callId,
          call.kioskKey,
        ),
        sendSignal,
        onChange: (): void => this.handleSessionChange(session),
        onFailure,
      });
      this.session = session;
      this.renegotiateIfDisconnected();
    }
    return this.session;
  }

  receiveSignal(signal: EncryptedSignal) {
    this.session?.receiveSignal(signal);
  }

  /** Offers until connected, because an offer or its answer is lost whenever either socket is down. */
  renegotiateIfDisconnected() {
    if (!this.session || this.session.isConnected) {
      return;
    }
    this.session.sendOffer();
    this.cancelOfferRetry?.();
    this.cancelOfferRetry = this.options.platform.backgroundTimer.startTimeout(
      () => {
        this.updateState({ hasOfferTimedOut: true });
        this.renegotiateIfDisconnected();
      },
      OFFER_RETRY_INTERVAL_MS,
    );
  }

  /** The microphone is not sent until `startConversation`, when the server has granted the call. */
  async openMicrophone() {
    this.microphoneCapture = await this.microphone.openCapture();
    if (this.microphoneCapture) {
      this.setMuted(this.state.microphoneStatus === 'muted');
      this.attachMicrophone();
    } else {
      this.updateState({ microphoneStatus: 'denied' });
    }
  }

  releaseMicrophone() {
    this.microphoneCapture = null;
    this.microphone.releaseCapture();
  }

  startConversation() {
    this.isAnswered = true;
    if (this.session?.hasRemoteDescription === false) {
      // The kiosk ignores a device beyond its preview limit until that device has answered.
      this.renegotiateIfDisconnected();
    }
    this.startPreview().markAnswered();
    this.attachMicrophone();
    this.options.platform.callAudio.startSession();
  }

  /** Starts the preview, and picks up a permission granted in system settings. */
  async handleForeground() {
    this.startPreview();
    if (this.state.cameraStatus === 'denied') {
      this.updateState({ cameraStatus: 'off' });
    }
    const permission = await this.options.platform.permissions.getStatus(
      'microphone',
    );
    if (
      !this.isClosed &&
      permission === 'granted' &&
      this.state.microphoneStatus === 'denied'
    ) {
      await this.openMicrophone();
    }
  }

  setMuted(isMuted: boolean) {
    if (this.microphoneCapture) {
      this.microphoneCapture.track.enabled = !isMuted;
    }
    if (this.microphoneCapture || this.state.microphoneStatus !== 'denied') {
      this.updateState({ microphoneStatus: isMuted ? 'muted' : 'on' });
    }
  }

  async enableCamera() {
    this.updateState({ cameraStatus: 'on' });
    const capture = await this.camera.openCapture();
    if (capture) {
      this.session?.setLocalTrack('video', capture.track);
      this.updateState({ cameraStatus: 'on', ownVideo: capture.stream });
    } else if (this.state.cameraStatus === 'on') {
      this.updateState({ cameraStatus: 'denied' });
    }
  }

  disableCamera() {
    this.session?.setLocalTrack('video', null);
    this.camera.releaseCapture();
    this.updateState({ cameraStatus: 'off', ownVideo: null });
  }

  setSpeakerEnabled(isSpeakerEnabled: boolean) {
    this.options.platform.callAudio.setSpeakerEnabled(isSpeakerEnabled);
    this.updateState({ isSpeakerEnabled });
  }

  close() {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    this.cancelOfferRetry?.();
    this.session?.close();
    this.releaseMicrophone();
    this.camera.releaseCapture();
    if (this.isAnswered) {
      this.options.platform.callAudio.stopSession();
    }
  }

  private attachMicrophone() {
    if (this.isAnswered && this.microphoneCapture) {
      this.session?.setLocalTrack('audio', this.microphoneCapture.track);
    }
  }

  private handleSessionChange({ status, remoteVideo }: PeerSession) {
    const hasStatusChanged = status !== this.state.connectionStatus;
    this.updateState({ connectionStatus: status, visitorVideo: remoteVideo });
    if (hasStatusChanged) {
      this.cancelOfferRetry?.();
      this.renegotiateIfDisconnected();
    }
  }

  private updateState(changes: Partial<ResidentMediaState>) {
    if (!this.isClosed) {
      this.state = { ...this.state, ...changes };
      this.options.onChange(this.state);
    }
  }
}
