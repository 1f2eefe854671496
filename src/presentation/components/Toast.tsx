import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ICON_SIZE,
  MAX_CONTENT_WIDTH,
  CORNER_RADIUS,
  SPACING,
  type ThemeColors,
} from '../constants';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface ToastProps {
  message: string;
  tone: 'success' | 'error';
}

/** Shown at the top, where neither the keyboard nor a sheet's buttons are. */
export function Toast({ message, tone }: ToastProps) {
  const styles = useThemedStyles(createStyles);
  const top = useSafeAreaInsets().top + SPACING.md;
  const isError = tone === 'error';
  const foreground = isError ? 'white' : 'background';
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[styles.container, { top }]}
    >
      <View
        accessible
        role="status"
        style={[styles.toast, isError && styles.error]}
      >
        <Icon
          name={isError ? 'error' : 'check-circle'}
          size={ICON_SIZE.sm}
          color={foreground}
        />
        <AppText variant="bodyStrong" color={foreground} style={styles.message}>
          {message}
        </AppText>
      </View>
    </Animated.View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: SPACING.lg,
      right: SPACING.lg,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      paddingHorizontal: SPACING.lg,
      paddingVertical: 14,
      borderRadius: CORNER_RADIUS.control,
      backgroundColor: colors.text,
    },
    error: { backgroundColor: colors.danger },
    message: { flexShrink: 1 },
  });
