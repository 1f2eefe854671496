import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import type { TouchableProps } from '../../components/Touchable';
import {
  type ColorPair,
  type IconName,
  MAX_BAR_FONT_SCALE,
  CORNER_RADIUS,
  SPACING,
} from '../../constants';
import { useTheme } from '../../providers/ThemeProvider';

const ICON_RATIO = 0.46;

const VARIANT_COLORS = {
  answer: { foreground: 'white', background: 'answer' },
  danger: { foreground: 'white', background: 'danger' },
  active: { foreground: 'callBackground', background: 'white' },
  inactive: { foreground: 'white', background: 'overlay' },
  unavailable: { foreground: 'offline', background: 'overlaySubtle' },
} satisfies Record<string, ColorPair>;

interface RoundButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon: IconName;
  variant: keyof typeof VARIANT_COLORS;
  size?: number;
  isLoading?: boolean;
}

export function RoundButton({
  label,
  icon,
  variant,
  size = 60,
  isLoading = false,
  ...touchableProps
}: RoundButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      disabled={isLoading}
      aria-busy={isLoading}
      style={styles.button}
      {...touchableProps}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: colors[background] },
        ]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[foreground]} />
        ) : (
          <Icon
            name={icon}
            size={Math.round(size * ICON_RATIO)}
            color={foreground}
          />
        )}
      </View>
      <AppText
        variant="captionStrong"
        color="white"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface RoundToggleProps extends Omit<RoundButtonProps, 'variant'> {
  isOn: boolean;
}

export function RoundToggle({ isOn, ...buttonProps }: RoundToggleProps) {
  return (
    <RoundButton
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'active' : 'inactive'}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 120, alignItems: 'center', gap: SPACING.sm },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.full,
  },
});
