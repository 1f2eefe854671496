import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type { UploadableFile } from '../../src/domain/platform/files';
import type { VideoViewProps } from '../../src/domain/platform/videoView';

const SNAPSHOT: UploadableFile = {
  name: 'snapshot.jpg',
  appendToFormData: (formData, fieldName) =>
    formData.append(fieldName, 'snapshot'),
};

export function FakeVideoView({
  stream,
  accessibilityLabel,
  onFirstFrame,
}: VideoViewProps) {
  const reportFirstFrame = useEffectEvent(() =>
    onFirstFrame?.(async () => SNAPSHOT),
  );

  useEffect(() => {
    reportFirstFrame();
  }, [stream]);

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
    />
  );
}
