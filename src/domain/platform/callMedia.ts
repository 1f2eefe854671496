export type MediaKind = 'audio' | 'video';

export interface MediaTrack {
  readonly kind: string;
  enabled: boolean;
}

/** Opaque outside the platform: only its video view can render one. */
export interface VideoStream {
  readonly id: string;
}

/** An open camera or microphone. */
export interface MediaCapture {
  track: MediaTrack;
  stream: VideoStream;
  /** Closes the device. Call it exactly once. */
  release(): void;
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

export interface IceConfiguration {
  iceServers: { urls: string[]; username: string; credential: string }[];
}

export interface Transceiver {
  direction: string;
  readonly sender: { replaceTrack(track: MediaTrack | null): Promise<void> };
  readonly receiver: { readonly track: MediaTrack | null };
}

type PeerConnectionState =
  | 'new'
  | 'connecting'
  | 'connected'
  | 'disconnected'
  | 'failed'
  | 'closed';

/** The subset of the W3C `RTCPeerConnection` that calls use. */
export interface PeerConnection {
  readonly localDescription: { readonly sdp: string } | null;
  addTransceiver(kind: MediaKind, init: { direction: 'sendrecv' }): Transceiver;
  getTransceivers(): Transceiver[];
  /** Creates and applies the offer or answer that the signalling state requires. */
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  restartIce(): void;
  close(): void;
}

export interface PeerConnectionHandlers {
  onIceCandidate(candidate: IceCandidate): void;
  onStateChange(state: PeerConnectionState): void;
  /** Received audio has no handler, because the platform plays it. */
  onRemoteVideo(stream: VideoStream): void;
}

export interface CallMedia {
  createPeerConnection(
    configuration: IceConfiguration,
    handlers: PeerConnectionHandlers,
  ): PeerConnection;
  /** Resolves null when the permission is denied or the device is unavailable. */
  openCamera(): Promise<MediaCapture | null>;
  /** Resolves null when the permission is denied or the device is unavailable. */
  openMicrophone(): Promise<MediaCapture | null>;
}
