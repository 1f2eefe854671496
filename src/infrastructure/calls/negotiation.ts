import type {
  IceCandidate,
  PeerConnection,
  SessionDescription,
} from '../../domain/platform/callMedia';
import type { SignallingMessage } from './signallingChannel';

/** Opus fills a packet before sending it, so its default of 20 ms delays every word by that much. */
const AUDIO_PACKET_DURATION_MS = 10;

/** Adds the receiver's `ptime` preference (RFC 7587), for which WebRTC has no API. */
export function requestShortAudioPackets(sdp: string): string {
  return sdp.replace(
    /^a=rtpmap:\d+ opus\/.*\r\n/m,
    `$&a=ptime:${AUDIO_PACKET_DURATION_MS}\r\n`,
  );
}

/**
 * The offer/answer exchange of one connection. Only the resident's device offers, so offers
 * never collide, and a new offer recovers from any lost message. Calls must not overlap.
 */
export class Negotiation {
  private currentId = 0;
  private remoteDescriptionId = 0;
  private pendingCandidates: {
    negotiationId: number;
    candidate: IceCandidate;
  }[] = [];

  constructor(
    private readonly connection: PeerConnection,
    private readonly sendMessage: (message: SignallingMessage) => void,
  ) {}

  get hasRemoteDescription(): boolean {
    return this.remoteDescriptionId > 0;
  }

  async sendOffer() {
    if (this.currentId === 0) {
      // Both directions are negotiated without tracks, so that Answer needs no renegotiation.
      this.connection.addTransceiver('audio', { direction: 'sendrecv' });
      this.connection.addTransceiver('video', { direction: 'sendrecv' });
    } else {
      this.connection.restartIce();
    }
    this.currentId += 1;
    await this.sendLocalDescription('offer');
  }

  async acceptOffer(negotiationId: number, sdp: string) {
    if (negotiationId <= this.currentId) {
      return;
    }
    this.currentId = negotiationId;
    await this.applyRemoteDescription({ type: 'offer', sdp });
    for (const transceiver of this.connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
    }
    await this.sendLocalDescription('answer');
    await this.applyPendingCandidates();
  }

  async acceptAnswer(negotiationId: number, sdp: string) {
    if (negotiationId === this.currentId) {
      await this.applyRemoteDescription({ type: 'answer', sdp });
      await this.applyPendingCandidates();
    }
  }

  /** A candidate can arrive before its description, and is buffered until then. */
  async acceptCandidate(negotiationId: number, candidate: IceCandidate) {
    this.pendingCandidates.push({ negotiationId, candidate });
    await this.applyPendingCandidates();
  }

  sendCandidate(candidate: IceCandidate) {
    this.sendMessage({
      type: 'candidate',
      negotiationId: this.currentId,
      candidate,
    });
  }

  private async sendLocalDescription(type: SessionDescription['type']) {
    await this.connection.setLocalDescription();
    const sdp = this.connection.localDescription?.sdp;
    if (sdp) {
      this.sendMessage({
        type,
        negotiationId: this.currentId,
        sdp: requestShortAudioPackets(sdp),
      });
    }
  }

  private async applyRemoteDescription(description: SessionDescription) {
    await this.connection.setRemoteDescription(description);
    this.remoteDescriptionId = this.currentId;
  }

  private async applyPendingCandidates() {
    const candidates = this.pendingCandidates;
    this.pendingCandidates = candidates.filter(
      ({ negotiationId }) => negotiationId > this.remoteDescriptionId,
    );
    for (const { negotiationId, candidate } of candidates) {
      if (negotiationId === this.remoteDescriptionId) {
        await this.connection.addIceCandidate(candidate);
      }
    }
  }
}
