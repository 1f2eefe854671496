import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  ListGroup,
  ListRow,
  OfflineBanner,
} from '../../../components';
import { SPACING, type ThemeColors } from '../../../constants';
import { useThemedStyles } from '../../../hooks/useThemedStyles';

const EXAMPLE_COLUMNS = [
  { name: 'unit', cells: ['0101', '12B'] },
  { name: 'name', cells: ['Léa Roy', 'Li Wei'] },
  { name: 'email', cells: ['lea@example.com', 'li@example.com'] },
] as const;

const TIPS = [
  { name: 'review', icon: 'fact-check' },
  { name: 'repeat', icon: 'autorenew' },
  { name: 'directoryName', icon: 'badge' },
] as const;

export function ImportInstructions() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.content}>
      <OfflineBanner />
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {t('manager.import.heading')}
        </AppText>
        <AppText color="textSecondary">
          {t('manager.import.introduction')}
        </AppText>
      </View>
      <Card aria-hidden style={styles.table}>
        <ScrollView horizontal contentContainerStyle={styles.grow}>
          {EXAMPLE_COLUMNS.map(({ name, cells }) => (
            <View key={name} style={styles.grow}>
              <AppText
                variant="captionStrong"
                color="primary"
                style={[styles.cell, styles.headerCell]}
              >
                {t(`manager.import.columns.${name}`)}
              </AppText>
              {cells.map(cell => (
                <AppText key={cell} variant="caption" style={styles.cell}>
                  {cell}
                </AppText>
              ))}
            </View>
          ))}
        </ScrollView>
      </Card>
      <ListGroup>
        {TIPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`manager.import.tips.${name}.title`)}
            subtitle={t(`manager.import.tips.${name}.message`)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    content: { gap: SPACING.lg, paddingTop: SPACING.sm },
    introduction: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
    table: { padding: 0, overflow: 'hidden' },
    grow: { flexGrow: 1 },
    cell: { paddingLeft: 14, paddingRight: SPACING.xs, paddingVertical: 10 },
    headerCell: { backgroundColor: colors.primarySurfaceStrong },
  });
