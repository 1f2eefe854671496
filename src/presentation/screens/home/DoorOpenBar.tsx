import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { AppText, Icon } from '../../components';
import {
  CONTROL_HEIGHT,
  FIXED_COLORS,
  ICON_SIZE,
  CORNER_RADIUS,
  SPACING,
} from '../../constants';
import { useReducedMotion } from '../../hooks/useReducedMotion';

interface DoorOpenBarProps {
  locksAtMs: number;
  openDurationMs: number;
}

/** Replaces the Unlock button while the door is open. Its tinted part is the time that remains. */
export function DoorOpenBar({ locksAtMs, openDurationMs }: DoorOpenBarProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const remainingFraction = useSharedValue(
    (locksAtMs - Date.now()) / openDurationMs,
  );
  const remainingStyle = useAnimatedStyle(
    () => ({ transform: [{ scaleX: remainingFraction.get() }] }),
    [remainingFraction],
  );

  useEffect(() => {
    const duration = Math.max(0, locksAtMs - Date.now());
    remainingFraction.set(withTiming(0, { duration, easing: Easing.linear }));
  }, [locksAtMs, remainingFraction]);

  return (
    <View style={styles.bar}>
      {!isMotionReduced && (
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.remaining, remainingStyle]}
        />
      )}
      <Icon name="check-circle" size={ICON_SIZE.sm} color="doorOpen" />
      <AppText variant="headline" color="doorOpen">
        {t('home.unlock.open')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: FIXED_COLORS.white,
  },
  remaining: {
    transformOrigin: 'right',
    backgroundColor: FIXED_COLORS.doorOpenSurface,
  },
});
