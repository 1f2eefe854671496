import { StyleSheet, View } from 'react-native';
import type { VideoStream } from '../../../domain/platform/callMedia';
import { GradientSurface } from '../../components';
import { usePlatform } from '../../hooks/usePlatform';

interface CallBackdropProps {
  video: VideoStream | null;
  videoLabel: string;
}

/** The other person's video, shaded where text is drawn over it. */
export function CallBackdrop({ video, videoLabel }: CallBackdropProps) {
  const { VideoView } = usePlatform();
  if (!video) {
    return <GradientSurface gradient="kiosk" style={StyleSheet.absoluteFill} />;
  }
  return (
    <View style={styles.backdrop}>
      <VideoView stream={video} accessibilityLabel={videoLabel} />
      <GradientSurface gradient="callTop" style={styles.topShade} />
      <GradientSurface gradient="callBottom" style={styles.bottomShade} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, justifyContent: 'space-between' },
  topShade: { height: '28%' },
  bottomShade: { height: '40%' },
});
