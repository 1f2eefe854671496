import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  CORNER_RADIUS,
  TONE_COLORS,
  type IconName,
  type Tone,
} from '../constants';
import { useTheme } from '../providers/ThemeProvider';
import { Icon } from './Icon';

export const ICON_TILE_SIZE = 44;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  shape?: 'circle' | 'square';
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconTile({
  icon,
  tone = 'primary',
  shape = 'square',
  size = ICON_TILE_SIZE,
  style,
}: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.tile,
        styles[shape],
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: CORNER_RADIUS.full },
  square: { borderRadius: CORNER_RADIUS.control },
});
