import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type AlertFilter, listAlertFilters } from '../../../domain/alerts';
import {
  EmptyState,
  FilterPills,
  LargeHeader,
  OfflineBanner,
  PagedList,
  Screen,
} from '../../components';
import { type IconName, SPACING } from '../../constants';
import { useContainer } from '../../hooks/useContainer';
import { useCurrentBuilding } from '../../hooks/useCurrentBuilding';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePagedList } from '../../hooks/usePagedList';
import type { TabParamList } from '../../navigation/rootStack';
import { AlertRow } from './AlertRow';
import { useMarkAlertsRead } from './useMarkAlertsRead';

const EMPTY_ICONS: Record<AlertFilter, IconName> = {
  all: 'notifications',
  arrivals: 'directions-walk',
  anomalies: 'verified-user',
  needsReview: 'task-alt',
};

export function AlertsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Alerts'>) {
  const { t } = useTranslation();
  const { alerts } = useContainer();
  const { formatDay, formatTime } = useDateFormatter();
  const building = useCurrentBuilding();
  const filters = listAlertFilters(building.isManager);
  // The route can still hold the manager's filter after a switch to another building.
  const filter = filters.find(name => name === route.params?.filter) ?? 'all';
  const { items, query } = usePagedList(
    alerts.getListQuery(building.id, filter),
  );
  useMarkAlertsRead(query.isSuccess);

  const header = (
    <>
      <LargeHeader title={t('alerts.title')} />
      <FilterPills
        label={t('alerts.filterLabel')}
        options={filters.map(value => ({
          value,
          label: t(`alerts.filters.${value}`),
        }))}
        value={filter}
        onChange={value => navigation.setParams({ filter: value })}
      />
    </>
  );

  return (
    <Screen isScrollable={false} header={header} contentStyle={styles.content}>
      <PagedList
        // The key resets the scroll position.
        key={`${building.id}:${filter}`}
        query={query}
        items={items}
        header={
          <OfflineBanner
            updatedAtMs={query.dataUpdatedAt}
            style={styles.offlineBanner}
          />
        }
        getSectionTitle={alert => formatDay(alert.at)}
        renderItem={(alert, position) => (
          <AlertRow
            alert={alert}
            time={formatTime(alert.at)}
            position={position}
          />
        )}
        emptyState={
          <EmptyState
            icon={EMPTY_ICONS[filter]}
            title={t('alerts.empty.title')}
            message={t(`alerts.empty.${filter}`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs },
  offlineBanner: { marginTop: SPACING.sm, marginBottom: 0 },
});
