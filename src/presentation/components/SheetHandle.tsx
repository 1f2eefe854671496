import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, SPACING, type ThemeColors } from '../constants';
import { useThemedStyles } from '../hooks/useThemedStyles';

export function SheetHandle() {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    handle: { alignItems: 'center', paddingTop: 10, paddingBottom: SPACING.md },
    indicator: {
      width: 40,
      height: 4,
      borderRadius: CORNER_RADIUS.full,
      backgroundColor: colors.borderStrong,
    },
  });
