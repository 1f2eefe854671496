import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  CORNER_RADIUS,
  getMaxFontScale,
  SPACING,
  TEXT_VARIANTS,
  type ThemeColors,
} from '../constants';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { Card } from './Card';
import { ICON_TILE_SIZE } from './IconTile';
import { ROW_PADDING } from './ListRow';
import { SECTION_HEADER_PADDING } from './SectionHeader';

const ROW_OPACITIES = [1, 0.85, 0.7, 0.55];

export interface SkeletonListProps {
  /** Pass true when the loaded rows start below a SectionHeader. */
  hasSectionHeader?: boolean;
}

/** Has the dimensions of the rows that replace it, so that nothing moves when they load. */
export function SkeletonList({ hasSectionHeader = false }: SkeletonListProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const sectionTitleHeight =
    TEXT_VARIANTS.overline.lineHeight *
    Math.min(fontScale, getMaxFontScale('overline'));

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {hasSectionHeader && (
        <View style={[styles.sectionTitle, { height: sectionTitleHeight }]}>
          <View style={[styles.line, styles.sectionTitleLine]} />
        </View>
      )}
      <Card style={styles.card}>
        {ROW_OPACITIES.map(opacity => (
          <View key={opacity} style={[styles.row, { opacity }]}>
            <View style={styles.tile} />
            <SkeletonLines />
          </View>
        ))}
      </Card>
    </View>
  );
}

/** The placeholder of a title and its subtitle. */
export function SkeletonLines() {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.lines}>
      <View style={[styles.line, styles.titleLine]} />
      <View style={styles.line} />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    sectionTitle: {
      justifyContent: 'center',
      marginTop: SECTION_HEADER_PADDING.top,
      marginBottom: SECTION_HEADER_PADDING.bottom,
      marginHorizontal: SECTION_HEADER_PADDING.horizontal,
    },
    sectionTitleLine: { width: 72 },
    card: { padding: 0 },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: ROW_PADDING.horizontal,
      paddingVertical: ROW_PADDING.vertical,
    },
    tile: {
      width: ICON_TILE_SIZE,
      height: ICON_TILE_SIZE,
      borderRadius: CORNER_RADIUS.control,
      backgroundColor: colors.neutralSurface,
    },
    lines: { flex: 1, justifyContent: 'center', gap: SPACING.sm },
    line: {
      width: '70%',
      height: 10,
      borderRadius: CORNER_RADIUS.full,
      backgroundColor: colors.neutralSurface,
    },
    titleLine: { width: '45%', height: 12 },
  });
