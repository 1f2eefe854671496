import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, type ThemeColors } from '../constants';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  /** Accessible name; it is not displayed. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function Toggle({
  label,
  value,
  onChange,
  isDisabled = false,
}: ToggleProps) {
  const styles = useThemedStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View
          style={[styles.thumb, value && styles.checkedThumb, thumbPosition]}
        />
      </View>
    </Touchable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    touchTarget: { minHeight: MIN_TOUCH_SIZE.phone, justifyContent: 'center' },
    disabled: { opacity: 0.45 },
    track: {
      width: 48,
      padding: 3,
      borderRadius: CORNER_RADIUS.full,
      backgroundColor: colors.borderStrong,
    },
    checkedTrack: { backgroundColor: colors.primary },
    thumb: {
      width: 22,
      height: 22,
      borderRadius: CORNER_RADIUS.full,
      backgroundColor: colors.textSecondary,
    },
    checkedThumb: { backgroundColor: colors.onPrimary },
  });
