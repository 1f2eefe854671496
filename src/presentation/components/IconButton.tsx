import { StyleSheet } from 'react-native';
import {
  ICON_SIZE,
  CORNER_RADIUS,
  MIN_TOUCH_SIZE,
  type IconName,
} from '../constants';
import { useTheme } from '../providers/ThemeProvider';
import { getButtonColors, type ButtonVariant } from './Button';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps
  extends Omit<TouchableProps, 'children' | 'disabled'> {
  icon: IconName;
  /** Accessible name; it is not displayed. */
  label: string;
  variant?: ButtonVariant;
  shape?: 'circle' | 'square';
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  shape = 'circle',
  size = MIN_TOUCH_SIZE.phone,
  isDisabled = false,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = getButtonColors(variant, isDisabled);
  const iconSize = size >= MIN_TOUCH_SIZE.kiosk ? ICON_SIZE.lg : ICON_SIZE.md;

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.button,
        styles[shape],
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: CORNER_RADIUS.full },
  square: { borderRadius: CORNER_RADIUS.control },
});
