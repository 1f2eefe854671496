import { listEntryPoints, listFeedItems } from '../../data/generated';
import type { HttpClient } from '../../data/httpClient';

export function createHomeService(client: HttpClient) {
  return {
    async listEntryPoints(buildingId: string) {
      const path = { building_id: buildingId };
      return (await listEntryPoints({ client, path })).data;
    },
    async listFeedItems(buildingId: string) {
      const path = { building_id: buildingId };
      return (await listFeedItems({ client, path })).data;
    },
  };
}
