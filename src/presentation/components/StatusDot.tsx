import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, type ColorName } from '../constants';
import { useTheme } from '../providers/ThemeProvider';

/** Always accompanies a word, since status is never shown by colour alone. */
export function StatusDot({ color }: { color: ColorName }) {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: CORNER_RADIUS.full },
});
