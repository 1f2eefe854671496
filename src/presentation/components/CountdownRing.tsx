import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { FIXED_COLORS } from '../constants';
import { useReducedMotion } from '../hooks/useReducedMotion';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps extends PropsWithChildren {
  size: number;
  strokeWidth: number;
  durationMs: number;
}

/** A white ring around `children` that empties over `durationMs`. With reduced motion it stays full. */
export function CountdownRing({
  size,
  strokeWidth,
  durationMs,
  children,
}: CountdownRingProps) {
  const isMotionReduced = useReducedMotion();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const elapsedFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(
    () => ({ strokeDashoffset: circumference * elapsedFraction.get() }),
    [circumference, elapsedFraction],
  );
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: 'none',
  };

  useEffect(() => {
    elapsedFraction.set(
      isMotionReduced
        ? 0
        : withTiming(1, { duration: durationMs, easing: Easing.linear }),
    );
  }, [durationMs, elapsedFraction, isMotionReduced]);

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={FIXED_COLORS.overlay} />
          <AnimatedCircle
            {...circleProps}
            stroke={FIXED_COLORS.white}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { transform: [{ rotate: '-90deg' }] },
});
