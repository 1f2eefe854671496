import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { GRADIENTS, type GradientName } from '../constants';

interface GradientSurfaceProps extends ViewProps {
  gradient: GradientName;
}

export function GradientSurface({
  gradient,
  style,
  children,
  ...viewProps
}: GradientSurfaceProps) {
  const gradientId = useId();
  const { geometry, start, end } = GRADIENTS[gradient];
  const stops = [start, end].map(({ color, opacity = 1 }, index) => (
    <Stop key={index} offset={index} stopColor={color} stopOpacity={opacity} />
  ));

  return (
    <View style={[styles.surface, style]} {...viewProps}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Defs>
            {geometry.type === 'linear' ? (
              <LinearGradient
                id={gradientId}
                x1="0%"
                y1="0%"
                x2={geometry.endX}
                y2={geometry.endY}
              >
                {stops}
              </LinearGradient>
            ) : (
              <RadialGradient
                id={gradientId}
                cx={geometry.centerX}
                cy={geometry.centerY}
                fx={geometry.centerX}
                fy={geometry.centerY}
                r={geometry.radius}
              >
                {stops}
              </RadialGradient>
            )}
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  background: { zIndex: -1, pointerEvents: 'none' },
});
