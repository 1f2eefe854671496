import { type CSSProperties, useLayoutEffect, useRef } from 'react';
import type { UploadableFile } from '../../../src/domain/platform/files';
import type { VideoViewProps } from '../../../src/domain/platform/videoView';

const SNAPSHOT_NAME = 'snapshot.jpg';

async function captureSnapshot(
  video: HTMLVideoElement,
): Promise<UploadableFile> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return {
    name: SNAPSHOT_NAME,
    appendToFormData: (formData, fieldName) =>
      formData.append(fieldName, blob, SNAPSHOT_NAME),
  };
}

export function BrowserVideoView({
  stream,
  accessibilityLabel,
  isMirrored = false,
  onFirstFrame,
}: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useLayoutEffect(() => {
    if (videoRef.current && stream instanceof MediaStream) {
      videoRef.current.srcObject = stream;
    }
  }, [stream]);

  return (
    <video
      ref={videoRef}
      aria-label={accessibilityLabel}
      autoPlay
      muted
      playsInline
      onLoadedData={({ currentTarget }) =>
        onFirstFrame?.(() => captureSnapshot(currentTarget))
      }
      style={isMirrored ? mirroredVideoStyle : videoStyle}
    />
  );
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
const mirroredVideoStyle: CSSProperties = {
  ...videoStyle,
  transform: 'scaleX(-1)',
};
