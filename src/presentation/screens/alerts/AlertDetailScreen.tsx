import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { needsReview } from '../../../domain/alerts';
import { hasErrorCode } from '../../../domain/apiError';
import {
  AppText,
  BackHeader,
  EmptyState,
  OfflineBanner,
  QueryPlaceholder,
  Screen,
  Chip,
} from '../../components';
import { SPACING } from '../../constants';
import { useContainer } from '../../hooks/useContainer';
import type { RootScreenProps } from '../../navigation/rootStack';
import { AlertFacts } from './AlertFacts';
import { AlertPhoto } from './AlertPhoto';
import { describeAlert } from './describeAlert';
import { ReviewActions } from './ReviewActions';
import { useAlertBuilding } from './useAlertBuilding';

export function AlertDetailScreen({
  navigation,
  route,
}: RootScreenProps<'AlertDetail'>) {
  const { t } = useTranslation();
  const { alerts } = useContainer();
  const reference = route.params;
  const building = useAlertBuilding(reference);
  const query = useQuery(alerts.getAlertQuery(reference));
  const alert = query.data;
  const header = (
    <BackHeader title={t('alerts.detail.title')} onBack={navigation.goBack} />
  );

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="notifications-off"
          tone="neutral"
          title={t('alerts.missing.title')}
          message={t('alerts.missing.message')}
        />
      </Screen>
    );
  }
  if (!alert) {
    return (
      <Screen header={header}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  const { title, description, tone } = describeAlert(alert, t);
  const canReview = building?.isManager && needsReview(alert);
  return (
    <Screen
      header={header}
      footer={
        canReview && <ReviewActions key={alert.id} reference={reference} />
      }
    >
      <OfflineBanner />
      <AlertPhoto alert={alert} />
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          {alert.type === 'anomaly' && (
            <Chip
              label={t(`alerts.severities.${alert.severity}`)}
              tone={tone}
            />
          )}
        </View>
        <AppText color="textSecondary">{description}</AppText>
      </View>
      <AlertFacts alert={alert} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.lg,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
