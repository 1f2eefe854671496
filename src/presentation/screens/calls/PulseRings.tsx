import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { FIXED_COLORS, CORNER_RADIUS, SPACING } from '../../constants';
import { useReducedMotion } from '../../hooks/useReducedMotion';

const PULSE_DURATION_MS = 900;
const MIN_SCALE = 0.86;

/** Draws two rings around a circular child, to show that a call is ringing. */
export function PulseRings({ children }: PropsWithChildren) {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(
    () => ({ transform: [{ scale: scale.get() }] }),
    [scale],
  );

  useEffect(() => {
    if (!isMotionReduced) {
      scale.set(
        withRepeat(
          withTiming(MIN_SCALE, { duration: PULSE_DURATION_MS }),
          -1,
          true,
        ),
      );
    }
    return () => cancelAnimation(scale);
  }, [isMotionReduced, scale]);

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.ring, styles.outerRing, pulseStyle]}>
        <View style={[styles.ring, styles.innerRing]} />
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACING.xxl },
  ring: {
    position: 'absolute',
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: FIXED_COLORS.overlaySubtle,
  },
  outerRing: { inset: 0, opacity: 0.6 },
  innerRing: { inset: SPACING.lg },
});
