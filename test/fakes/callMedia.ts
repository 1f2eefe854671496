import type {
  CallMedia,
  IceCandidate,
  IceConfiguration,
  MediaCapture,
  MediaKind,
  MediaTrack,
  PeerConnection,
  PeerConnectionHandlers,
  SessionDescription,
  Transceiver,
} from '../../src/domain/platform/callMedia';

/** Connects as soon as an offer and its answer are both applied. */
export class FakePeerConnection implements PeerConnection {
  localDescription: SessionDescription | null = null;
  remoteDescription: SessionDescription | null = null;
  remoteCandidates: IceCandidate[] = [];
  sentTracks: Record<MediaKind, MediaTrack | null> = {
    audio: null,
    video: null,
  };
  iceRestartCount = 0;
  isClosed = false;
  handlers: PeerConnectionHandlers;
  private transceivers: Transceiver[] = [];

  constructor(handlers: PeerConnectionHandlers) {
    this.handlers = handlers;
  }

  addTransceiver(kind: MediaKind) {
    const transceiver: Transceiver = {
      direction: 'sendrecv',
      receiver: { track: { kind, enabled: true } },
      sender: {
        replaceTrack: async track => {
          this.sentTracks[kind] = track;
        },
      },
    };
    this.transceivers.push(transceiver);
    return transceiver;
  }

  getTransceivers() {
    return this.transceivers;
  }

  async setLocalDescription() {
    const type = this.remoteDescription?.type === 'offer' ? 'answer' : 'offer';
    this.localDescription = {
      type,
      sdp: `v=0\r\na=rtpmap:111 opus/48000/2\r\na=fingerprint:${type}\r\n`,
    };
    if (type === 'answer') {
      this.handlers.onStateChange('connected');
    }
  }

  async setRemoteDescription(description: SessionDescription) {
    if (this.transceivers.length === 0) {
      this.addTransceiver('audio');
      this.addTransceiver('video');
    }
    if (!this.remoteDescription) {
      this.handlers.onRemoteVideo({ id: 'remote-video' });
    }
    this.remoteDescription = description;
    if (description.type === 'answer') {
      this.handlers.onStateChange('connected');
    }
  }

  async addIceCandidate(candidate: IceCandidate) {
    if (!this.remoteDescription) {
      throw new Error('addIceCandidate requires a remote description.');
    }
    this.remoteCandidates.push(candidate);
  }

  restartIce() {
    this.iceRestartCount += 1;
  }

  close() {
    this.isClosed = true;
  }
}

export function createFakeCallMedia() {
  const connections: FakePeerConnection[] = [];
  const deniedKinds = new Set<MediaKind>();
  const openTracks = new Set<MediaTrack>();

  async function openCapture(kind: MediaKind): Promise<MediaCapture | null> {
    if (deniedKinds.has(kind)) {
      return null;
    }
    const track = { kind, enabled: true };
    openTracks.add(track);
    return {
      track,
      stream: { id: `local-${kind}` },
      release: () => openTracks.delete(track),
    };
  }

  const callMedia = {
    openCamera: jest.fn(() => openCapture('video')),
    openMicrophone: jest.fn(() => openCapture('audio')),
    createPeerConnection(
      _configuration: IceConfiguration,
      handlers: PeerConnectionHandlers,
    ) {
      const connection = new FakePeerConnection(handlers);
      connections.push(connection);
      return connection;
    },
  } satisfies CallMedia;

  return {
    ...callMedia,
    connections,
    deniedKinds,
    getOpenKinds: () => [...openTracks].map(track => track.kind).sort(),
  };
}
