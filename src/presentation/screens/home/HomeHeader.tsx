import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { CONTENT_INSET, SPACING } from '../../constants';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMe } from '../../hooks/useMe';
import { BuildingSwitcher } from './BuildingSwitcher';

function getDayPeriod(hour: number) {
  if (hour >= 18 || hour < 4) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader() {
  const { t } = useTranslation();
  const firstName = useMe().displayName?.split(' ')[0];
  // The greeting follows the phone's clock, since the user may be far from the building.
  const hour = new Date(useCurrentTime(60_000)).getHours();

  return (
    <View style={styles.header}>
      <View accessible role="heading" style={styles.greeting}>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {t(`home.greeting.${getDayPeriod(hour)}`)}
        </AppText>
        <AppText variant="title" numberOfLines={1}>
          {firstName}
        </AppText>
      </View>
      <BuildingSwitcher />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingLeft: CONTENT_INSET,
    paddingRight: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: 10,
  },
  greeting: { maxWidth: '50%' },
});
