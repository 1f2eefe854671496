import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { MediaStream, RTCView } from 'react-native-webrtc';
import type { VideoStream } from '../../domain/platform/callMedia';
import type { UploadableFile } from '../../domain/platform/files';
import type { VideoViewProps } from '../../domain/platform/videoView';

const SNAPSHOT_NAME = 'snapshot.jpg';
const SNAPSHOT_LIFETIME_MS = 60_000;

export function NativeVideoView({
  stream,
  accessibilityLabel,
  isMirrored = false,
  isOverlay = false,
  onFirstFrame,
}: VideoViewProps) {
  const containerRef = useRef<View>(null);
  const reportedStreamRef = useRef<VideoStream>(null);

  async function captureSnapshot(): Promise<UploadableFile> {
    const path = await captureRef(containerRef, {
      format: 'jpg',
      quality: 0.7,
      handleGLSurfaceViewOnAndroid: true,
    });
    // The library deletes its files only when the app exits, and a kiosk runs for months.
    setTimeout(() => releaseCapture(path), SNAPSHOT_LIFETIME_MS);
    const uri = path.startsWith('file://') ? path : `file://${path}`;
    return {
      name: SNAPSHOT_NAME,
      appendToFormData: (formData, fieldName) =>
        formData.append(fieldName, {
          uri,
          name: SNAPSHOT_NAME,
          type: 'image/jpeg',
        }),
    };
  }

  // RTCView has no first-frame event. Its dimensions are set by the first frame and change with bandwidth.
  function handleDimensionsChange() {
    if (reportedStreamRef.current !== stream) {
      reportedStreamRef.current = stream;
      onFirstFrame?.(captureSnapshot);
    }
  }

  return (
    <View
      ref={containerRef}
      collapsable={false}
      accessible={accessibilityLabel !== undefined}
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
    >
      <RTCView
        streamURL={stream instanceof MediaStream ? stream.toURL() : undefined}
        objectFit="cover"
        mirror={isMirrored}
        zOrder={isOverlay ? 1 : 0}
        onDimensionsChange={onFirstFrame && handleDimensionsChange}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
