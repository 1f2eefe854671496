import { queryOptions } from '@tanstack/react-query';
import {
  type AlertFilter,
  type AlertReference,
  getAlertReference,
} from '../../domain/alerts';
import type { AlertRead } from '../../domain/api';
import { createAlertsService } from '../../infrastructure/services/alerts.service';
import type { Core } from '../container/createCore';
import { createAlertBannerStore } from '../store/alertBanner.store';

const UNUSED_QUERY_LIFETIME_MS = 5 * 60_000;

const getBuildingKey = (buildingId: string) => ['alerts', buildingId];

export function createAlertsModule({
  client,
  platform,
  queryClient,
  refetchQueue,
  session,
  socket,
}: Core) {
  const service = createAlertsService(client);
  const bannerStore = createAlertBannerStore(platform.backgroundTimer);
  const { showBanner, hideBanner } = bannerStore.getState();

  function getAlertQuery(reference: AlertReference) {
    const { buildingId, alertId } = reference;
    return queryOptions({
      queryKey: [...getBuildingKey(buildingId), 'detail', alertId],
      queryFn: () => service.getAlert(reference),
      staleTime: 0,
      gcTime: UNUSED_QUERY_LIFETIME_MS,
      meta: { isPersisted: false },
    });
  }

  /** Lets the detail screen show `alert` at once, and offline. */
  function cacheAlert(alert: AlertRead) {
    const { queryKey } = getAlertQuery(getAlertReference(alert));
    queryClient.setQueryData(queryKey, alert);
  }

  function refetchAlerts({ buildingId }: { buildingId: string }) {
    refetchQueue.requestRefetch(getBuildingKey(buildingId));
  }

  socket.on('alert:new', ({ alert }) => refetchAlerts(alert));
  socket.on('alert:update', refetchAlerts);
  // An arrival's wording follows the state of its call, which only this event reports.
  socket.on('feed:update', refetchAlerts);
  // Unlike `alert:new`, this event obeys the notification toggles and do-not-disturb.
  socket.on('notification:show', ({ notification }) => {
    const { buildingId, alertId, category } = notification;
    if (
      alertId &&
      category !== 'missedCalls' &&
      platform.appLifecycle.isForeground()
    ) {
      showBanner({ buildingId, alertId });
    }
  });
  session.onSignOut(hideBanner);

  return {
    service,
    bannerStore,
    cacheAlert,
    getAlertQuery,
    getListQuery: (buildingId: string, filter: AlertFilter) => ({
      queryKey: [...getBuildingKey(buildingId), 'list', filter],
      fetchPage: (cursor?: string) =>
        service.listAlerts(buildingId, filter, cursor),
    }),
    getSummaryQuery: (buildingId: string) =>
      queryOptions({
        queryKey: [...getBuildingKey(buildingId), 'summary'],
        queryFn: () => service.getSummary(buildingId),
      }),
    /** A visitor's photo is held only in the query cache's memory, which sign-out clears. */
    getSnapshotQuery: (snapshotUrl: string) =>
      queryOptions({
        queryKey: ['snapshots', snapshotUrl],
        queryFn: () => service.getSnapshotDataUri(snapshotUrl),
        // A snapshot never changes, so only a failed download is repeated.
        staleTime: query => (query.state.data ? 'static' : 0),
        gcTime: UNUSED_QUERY_LIFETIME_MS,
        meta: { isPersisted: false },
      }),
  };
}
