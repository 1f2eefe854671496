import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import { ICON_SIZE, type ColorName, type IconName } from '../constants';
import { useTheme } from '../providers/ThemeProvider';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = ICON_SIZE.md, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />
  );
}
