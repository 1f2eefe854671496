import {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
} from 'react-native-webrtc';
import type { CallMedia, MediaCapture } from '../../domain/platform/callMedia';

type Constraints = Parameters<typeof mediaDevices.getUserMedia>[0];

const CAMERA_CONSTRAINTS = {
  video: { facingMode: 'user', width: 1280, height: 720, frameRate: 24 },
};

async function openCapture(
  constraints: Constraints,
): Promise<MediaCapture | null> {
  const stream = await mediaDevices.getUserMedia(constraints).catch(() => null);
  const track = stream?.getTracks()[0];
  if (!stream || !track) {
    return null;
  }
  return {
    track,
    stream,
    release() {
      // stop() only disables the track; the device stays open until release().
      track.stop();
      stream.release();
    },
  };
}

export function createNativeCallMedia(): CallMedia {
  return {
    openCamera: () => openCapture(CAMERA_CONSTRAINTS),
    openMicrophone: () => openCapture({ audio: true }),

    createPeerConnection({ iceServers }, handlers) {
      const connection = new RTCPeerConnection({
        // The constructor mutates each server object.
        iceServers: iceServers.map(server => ({ ...server })),
        bundlePolicy: 'max-bundle',
      });
      let remoteStream: MediaStream | null = null;

      connection.addEventListener('icecandidate', ({ candidate }) => {
        if (candidate) {
          handlers.onIceCandidate(candidate.toJSON());
        }
      });
      connection.addEventListener('track', ({ track }) => {
        if (track?.kind === 'video') {
          remoteStream = new MediaStream([track]);
          handlers.onRemoteVideo(remoteStream);
        }
      });
      connection.addEventListener('connectionstatechange', () =>
        handlers.onStateChange(connection.connectionState),
      );
      // This event precedes the connection's disposal, after which the stream would hold a disposed track.
      connection.addEventListener('signalingstatechange', () => {
        if (connection.signalingState === 'closed') {
          remoteStream?.release();
        }
      });
      return connection;
    },
  };
}
