import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components';
import { SPACING } from '../../../constants';
import { describeAlert } from '../../alerts/describeAlert';
import { useAlertSummary } from '../../alerts/useAlertSummary';

export function ReviewBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useAlertSummary();
  const alert = summary?.latestNeedingReview;

  if (!alert) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="report"
      title={t('manager.entryPoints.review.title', {
        count: summary.needsReviewCount,
      })}
      message={t('manager.entryPoints.review.latest', {
        alert: describeAlert(alert, t).title,
        name: alert.entryPointName,
      })}
      onPress={() =>
        navigation.navigate(
          'Tabs',
          { screen: 'Alerts', params: { filter: 'needsReview' } },
          { pop: true },
        )
      }
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
