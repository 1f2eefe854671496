import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  type AccessLogFilter,
  toAccessLogParameters,
} from '../../../../domain/accessLogFilter';
import { toWallClock } from '../../../../domain/wallClock';
import {
  Button,
  EmptyState,
  OfflineBanner,
  PagedList,
} from '../../../components';
import { SPACING } from '../../../constants';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { usePagedList } from '../../../hooks/usePagedList';
import type { ManagerTabParamList } from '../../../navigation/routes/manager.routes';
import { useBuildingTime } from '../../codes/useBuildingTime';
import { ManagerTab } from '../ManagerTab';
import { useManagerConsole } from '../useManagerConsole';
import { AccessLogFilters } from './AccessLogFilters';
import { AccessLogRow } from './AccessLogRow';
import { ExportButton } from './ExportButton';

export function AccessLogScreen({
  route: { params },
}: BottomTabScreenProps<ManagerTabParamList, 'AccessLog'>) {
  const initialFilter: AccessLogFilter = {
    period: params
      ? { kind: 'around', time: toWallClock(params.around) }
      : { kind: 'last7Days' },
    entryPointId: params?.entryPointId,
  };
  // The key applies the filter of another alert to a tab that is already mounted.
  return <AccessLog key={params?.around} initialFilter={initialFilter} />;
}

function AccessLog({ initialFilter }: { initialFilter: AccessLogFilter }) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const { now } = useBuildingTime();
  const [filter, setFilter] = useState(initialFilter);
  const parameters = toAccessLogParameters(filter, now);
  const { items, query } = usePagedList(
    useManagerConsole().getAccessLogQuery(parameters),
  );
  const isFiltered = Object.values(parameters).some(Boolean);

  return (
    <ManagerTab
      title={t('manager.accessLog.title')}
      action={
        <ExportButton
          parameters={parameters}
          now={now}
          isDisabled={items.length === 0}
        />
      }
      toolbar={
        <AccessLogFilters filter={filter} now={now} onChange={setFilter} />
      }
    >
      <PagedList
        // The key returns the list to its top when the filter changes.
        key={JSON.stringify(filter)}
        query={query}
        items={items}
        header={
          <OfflineBanner
            updatedAtMs={query.dataUpdatedAt}
            style={styles.offlineBanner}
          />
        }
        getSectionTitle={entry => formatDay(entry.at, now)}
        renderItem={(entry, position) => (
          <AccessLogRow entry={entry} position={position} />
        )}
        emptyState={
          <EmptyState
            icon="history"
            title={
              isFiltered
                ? t('manager.accessLog.empty.filteredTitle')
                : t('manager.accessLog.empty.title')
            }
            message={t('manager.accessLog.empty.message')}
            action={
              isFiltered && (
                <Button
                  label={t('manager.accessLog.empty.action')}
                  onPress={() => setFilter({ period: { kind: 'allTime' } })}
                />
              )
            }
          />
        }
      />
    </ManagerTab>
  );
}

const styles = StyleSheet.create({
  offlineBanner: { marginTop: SPACING.sm, marginBottom: 0 },
});
