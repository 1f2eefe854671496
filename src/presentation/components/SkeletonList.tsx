import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, SPACING, type ThemeColors } from '../constants';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { Card } from './Card';
import { ICON_TILE_SIZE } from './IconTile';

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.card}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[styles.row, { opacity: 1 - (0.6 * index) / rowCount }]}
        >
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: { gap: 22, marginTop: SPACING.md, padding: 14 },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    tile: {
      width: ICON_TILE_SIZE,
      height: ICON_TILE_SIZE,
      borderRadius: CORNER_RADIUS.control,
      backgroundColor: colors.neutralSurface,
    },
    lines: { flex: 1, gap: SPACING.sm },
    line: {
      width: '70%',
      height: 10,
      borderRadius: CORNER_RADIUS.full,
      backgroundColor: colors.neutralSurface,
    },
    titleLine: { width: '45%', height: 12 },
  });
