import { StyleSheet, View } from 'react-native';
import {
  CORNER_RADIUS,
  SPACING,
  MIN_TOUCH_SIZE,
  type IconName,
} from '../constants';
import { useTheme } from '../providers/ThemeProvider';
import { AppText } from './AppText';
import { BUTTON_COLORS } from './Button';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const PILL_ICON_SIZE = 18;

interface PillProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  /** Unselected look: `surface` on a screen, `tonal` on a sheet or card. */
  variant?: 'surface' | 'tonal';
  /** Takes a share of its row's spare width in place of most of its padding. */
  isStretched?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Pill({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  variant = 'surface',
  isStretched = false,
  role = 'button',
  style,
  ...touchableProps
}: PillProps) {
  const { colors } = useTheme();
  const { foreground, background } =
    BUTTON_COLORS[isSelected ? 'primary' : variant];
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.touchTarget, isStretched && styles.stretchedTarget, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.pill,
          isStretched && styles.stretchedPill,
          { backgroundColor: colors[background] },
        ]}
      >
        {icon && <Icon name={icon} size={PILL_ICON_SIZE} color={foreground} />}
        <AppText
          variant="pill"
          color={foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && (
          <Icon name={trailingIcon} size={PILL_ICON_SIZE} color={foreground} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE.phone,
    minWidth: MIN_TOUCH_SIZE.phone,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADIUS.full,
  },
  stretchedTarget: { flexGrow: 1 },
  stretchedPill: { paddingHorizontal: 6 },
  label: { flexShrink: 1 },
});
