import type { CallMedia } from '../../../src/domain/platform/callMedia';
import type { Permissions } from '../../../src/domain/platform/permissions';
import {
  type CameraSubject,
  openSyntheticCamera,
  openSyntheticMicrophone,
} from './syntheticDevices';

export interface CallMediaOptions {
  permissions: Permissions;
  cameraSubject: CameraSubject;
}

/** The browser's own WebRTC, fed by synthetic devices so that no camera or microphone is needed. */
export function createBrowserCallMedia({
  permissions,
  cameraSubject,
}: CallMediaOptions): CallMedia {
  async function requestAccess(name: 'camera' | 'microphone') {
    const status = await permissions.getStatus(name);
    return status === 'requestable'
      ? (await permissions.requestPermission(name)) === 'granted'
      : status === 'granted';
  }

  return {
    openCamera: async () =>
      (await requestAccess('camera'))
        ? openSyntheticCamera(cameraSubject)
        : null,

    openMicrophone: async () =>
      (await requestAccess('microphone')) ? openSyntheticMicrophone() : null,

    createPeerConnection(configuration, handlers) {
      const connection = new RTCPeerConnection({
        ...configuration,
        bundlePolicy: 'max-bundle',
      });
      const speaker = Object.assign(new Audio(), { autoplay: true });

      connection.onicecandidate = event =>
        event.candidate && handlers.onIceCandidate(event.candidate);
      connection.onconnectionstatechange = () =>
        handlers.onStateChange(connection.connectionState);
      connection.ontrack = ({ track }) => {
        const stream = new MediaStream([track]);
        if (track.kind === 'video') {
          handlers.onRemoteVideo(stream);
        } else {
          speaker.srcObject = stream;
        }
      };
      return connection;
    },
  };
}
