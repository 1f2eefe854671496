import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { VideoStream } from '../../../domain/platform/callMedia';
import { FIXED_COLORS, CORNER_RADIUS } from '../../constants';
import { usePlatform } from '../../hooks/usePlatform';

interface OwnVideoProps {
  stream: VideoStream;
  style: StyleProp<ViewStyle>;
}

export function OwnVideo({ stream, style }: OwnVideoProps) {
  const { t } = useTranslation();
  const { VideoView } = usePlatform();
  return (
    <View style={[styles.frame, style]}>
      <VideoView
        stream={stream}
        accessibilityLabel={t('calls.video.own')}
        isMirrored
        isOverlay
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS.card,
    borderWidth: 2,
    borderColor: FIXED_COLORS.overlayStrong,
    backgroundColor: FIXED_COLORS.overlay,
  },
});
