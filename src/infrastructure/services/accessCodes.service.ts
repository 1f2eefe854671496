import {
  createAccessCode,
  getAccessCode,
  listAccessCodes,
  revokeAccessCode,
} from '../../data/generated';
import type { HttpClient } from '../../data/httpClient';
import type { AccessCodeCreate, ListAccessCodesData } from '../../domain/api';

export function createAccessCodesService(client: HttpClient) {
  return {
    async listCodes(buildingId: string, query: ListAccessCodesData['query']) {
      const path = { building_id: buildingId };
      return (await listAccessCodes({ client, path, query })).data;
    },
    async getCode(buildingId: string, codeId: string) {
      const path = { building_id: buildingId, code_id: codeId };
      return (await getAccessCode({ client, path })).data;
    },
    async createCode(buildingId: string, body: AccessCodeCreate) {
      const path = { building_id: buildingId };
      return (await createAccessCode({ client, path, body })).data;
    },
    async revokeCode(buildingId: string, codeId: string) {
      const path = { building_id: buildingId, code_id: codeId };
      return (await revokeAccessCode({ client, path })).data;
    },
  };
}
