import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  CONTROL_HEIGHT,
  ICON_SIZE,
  CORNER_RADIUS,
  SPACING,
  TONE_COLORS,
  MIN_TOUCH_SIZE,
  type ColorPair,
  type IconName,
  type TextVariant,
} from '../constants';
import { useTheme } from '../providers/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export const BUTTON_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: TONE_COLORS.primary,
  surface: { foreground: 'text', background: 'surface' },
  plain: { foreground: 'text', background: 'transparent' },
  link: { foreground: 'primary', background: 'transparent' },
  danger: { foreground: 'white', background: 'danger' },
  dangerTonal: TONE_COLORS.error,
  inverse: { foreground: 'brand', background: 'white' },
  overlay: { foreground: 'white', background: 'overlay' },
} satisfies Record<string, ColorPair>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;

const LABEL_VARIANTS = {
  compact: 'bodyStrong',
  regular: 'headline',
  large: 'subtitle',
} satisfies Record<string, TextVariant>;

export function getButtonColors(
  variant: ButtonVariant,
  isDisabled: boolean,
): ColorPair {
  const enabledColors = BUTTON_COLORS[variant];
  if (!isDisabled) {
    return enabledColors;
  }
  return enabledColors.background === 'transparent'
    ? { foreground: 'textSecondary', background: 'transparent' }
    : TONE_COLORS.neutral;
}

interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: keyof typeof LABEL_VARIANTS;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isDisabled = false,
  isLoading = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = getButtonColors(variant, isDisabled);
  const iconSize = size === 'large' ? ICON_SIZE.md : ICON_SIZE.sm;

  return (
    <Touchable
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && (
        <Icon name={icon} size={iconSize} color={foreground} />
      )}
      <AppText
        variant={LABEL_VARIANTS[size]}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE.phone },
  regular: { minHeight: CONTROL_HEIGHT },
  large: {
    minHeight: MIN_TOUCH_SIZE.kiosk,
    paddingHorizontal: SPACING.xl,
    borderRadius: CORNER_RADIUS.card,
  },
  label: { flexShrink: 1 },
});
