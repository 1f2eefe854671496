import { Buffer } from 'buffer';
import {
  getAlert,
  getAlertSummary,
  listAlerts,
  markAlertsRead,
  reviewAlert,
} from '../../data/generated';
import type { HttpClient } from '../../data/httpClient';
import type { AlertFilter, AlertReference } from '../../domain/alerts';
import type { AlertReview, ListAlertsData } from '../../domain/api';

const FILTER_QUERIES: Record<AlertFilter, ListAlertsData['query']> = {
  all: {},
  arrivals: { type: 'arrival' },
  anomalies: { type: 'anomaly' },
  needsReview: { needsReview: true },
};

function getAlertPath({ buildingId, alertId }: AlertReference) {
  return { building_id: buildingId, alert_id: alertId };
}

export function createAlertsService(client: HttpClient) {
  return {
    async listAlerts(buildingId: string, filter: AlertFilter, cursor?: string) {
      const path = { building_id: buildingId };
      const query = { ...FILTER_QUERIES[filter], cursor };
      return (await listAlerts({ client, path, query })).data;
    },

    async getSummary(buildingId: string) {
      const path = { building_id: buildingId };
      return (await getAlertSummary({ client, path })).data;
    },

    async markAllRead(buildingId: string) {
      await markAlertsRead({ client, path: { building_id: buildingId } });
    },

    async getAlert(reference: AlertReference) {
      return (await getAlert({ client, path: getAlertPath(reference) })).data;
    },

    /** Resolves the stored review, which is another manager's if theirs came first. */
    async reviewAlert(reference: AlertReference, state: AlertReview['state']) {
      const path = getAlertPath(reference);
      return (await reviewAlert({ client, path, body: { state } })).data;
    },

    /** The image view cannot download the file itself, because it cannot renew an expired token. */
    async getSnapshotDataUri(snapshotUrl: string) {
      const { data } = await client.get<{ 200: ArrayBuffer }, unknown, true>({
        url: snapshotUrl,
        responseType: 'arraybuffer',
      });
      return `data:image/jpeg;base64,${Buffer.from(data).toString('base64')}`;
    },
  };
}
