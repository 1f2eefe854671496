import type { MediaCapture } from '../../../src/domain/platform/callMedia';
import residentUrl from '../../assets/resident.svg';
import visitorUrl from '../../assets/visitor.svg';
import { getAudioContext, startTone } from './tone';

const PICTURES = {
  visitor: { url: visitorUrl, width: 720, height: 720 },
  resident: { url: residentUrl, width: 800, height: 600 },
};
const FRAME_INTERVAL_MS = 50;
const SWAY_PIXELS = 6;
const VOICE_FREQUENCY_HZ = 220;
const VOICE_PULSE_HZ = 2;

export type CameraSubject = keyof typeof PICTURES;

function createCapture(
  stream: MediaStream,
  stopSource: () => void,
): MediaCapture {
  const [track] = stream.getTracks();
  if (!track) {
    throw new Error(`Synthetic stream ${stream.id} has no track.`);
  }
  return {
    track,
    stream,
    release() {
      stopSource();
      track.stop();
    },
  };
}

function createCanvas(width: number, height: number): HTMLCanvasElement {
  return Object.assign(document.createElement('canvas'), { width, height });
}

export async function openSyntheticCamera(
  subject: CameraSubject,
): Promise<MediaCapture> {
  const { url, width, height } = PICTURES[subject];
  const image = Object.assign(new Image(width, height), { src: url });
  await image.decode();
  // Rasterized once, because the picture's blur filter is too slow to apply to every frame.
  const picture = createCanvas(
    width + 2 * SWAY_PIXELS,
    height + 2 * SWAY_PIXELS,
  );
  picture
    .getContext('2d')
    ?.drawImage(image, 0, 0, picture.width, picture.height);
  const frame = createCanvas(width, height);
  const frameContext = frame.getContext('2d', { alpha: false });

  function drawFrame() {
    const seconds = performance.now() / 1000;
    frameContext?.drawImage(
      picture,
      SWAY_PIXELS * (Math.sin(seconds * 1.3) - 1),
      SWAY_PIXELS * (Math.sin(seconds * 0.9) - 1),
    );
  }

  const stream = frame.captureStream();
  for (const track of stream.getVideoTracks()) {
    track.contentHint = 'detail';
  }
  drawFrame();
  const interval = setInterval(drawFrame, FRAME_INTERVAL_MS);
  return createCapture(stream, () => clearInterval(interval));
}

export function openSyntheticMicrophone(): MediaCapture {
  const destination = getAudioContext().createMediaStreamDestination();
  const stopTone = startTone(destination, VOICE_FREQUENCY_HZ, VOICE_PULSE_HZ);
  return createCapture(destination.stream, stopTone);
}
