import * as api from '../../data/generated';
import type { HttpClient } from '../../data/httpClient';
import { buildUploadOptions } from '../../data/upload';
import type { AccessLogParameters } from '../../domain/accessLogFilter';
import type {
  BuildingSettingsChanges,
  EntryPointChanges,
  Language,
  NewEntryPoint,
  NewUnit,
  ResidentInvitation,
  ResidentMove,
  UnitChanges,
} from '../../domain/api';
import { ApiError } from '../../domain/apiError';
import type { UploadableFile } from '../../domain/platform/files';

const FILE_TRANSFER_TIMEOUT_MS = 120_000;

export function createManagerService(client: HttpClient, buildingId: string) {
  const path = { building_id: buildingId };
  const getEntryPointOptions = (id: string) => ({
    client,
    path: { ...path, entry_point_id: id },
  });
  const getUnitOptions = (id: string) => ({
    client,
    path: { ...path, unit_id: id },
  });
  const getResidentOptions = (id: string) => ({
    client,
    path: { ...path, resident_id: id },
  });
  const getImportOptions = (file: UploadableFile) => ({
    client,
    path,
    timeout: FILE_TRANSFER_TIMEOUT_MS,
    ...buildUploadOptions(file),
  });

  return {
    async getSettings() {
      return (await api.getBuildingSettings({ client, path })).data;
    },
    async updateSettings(body: BuildingSettingsChanges) {
      await api.updateBuildingSettings({ client, path, body });
    },

    async createEntryPoint(body: NewEntryPoint) {
      await api.createEntryPoint({ client, path, body });
    },
    async updateEntryPoint(id: string, body: EntryPointChanges) {
      await api.updateEntryPoint({ ...getEntryPointOptions(id), body });
    },
    async getEntryPointUsage(id: string) {
      return (await api.getEntryPointUsage(getEntryPointOptions(id))).data;
    },
    async deleteEntryPoint(id: string) {
      await api.deleteEntryPoint(getEntryPointOptions(id));
    },
    async enrolController(id: string) {
      return (await api.enrolController(getEntryPointOptions(id))).data;
    },

    async listUnits() {
      return (await api.listUnits({ client, path })).data;
    },
    async createUnit(body: NewUnit) {
      await api.createUnit({ client, path, body });
    },
    async updateUnit(id: string, body: UnitChanges) {
      await api.updateUnit({ ...getUnitOptions(id), body });
    },
    async deleteUnit(id: string) {
      await api.deleteUnit(getUnitOptions(id));
    },

    async listResidents() {
      return (await api.listResidents({ client, path })).data;
    },
    async inviteResident(body: ResidentInvitation) {
      return (await api.inviteResident({ client, path, body })).data;
    },
    async resendInvitation(id: string) {
      await api.resendInvitation(getResidentOptions(id));
    },
    async moveResident(id: string, body: ResidentMove) {
      await api.moveResident({ ...getResidentOptions(id), body });
    },
    async removeResident(id: string) {
      await api.removeResident(getResidentOptions(id));
    },
    async previewImport(file: UploadableFile) {
      return (await api.previewResidentImport(getImportOptions(file))).data;
    },
    async importResidents(file: UploadableFile) {
      return (await api.importResidents(getImportOptions(file))).data;
    },

    async listAccessLog(parameters: AccessLogParameters, cursor?: string) {
      const query = { ...parameters, cursor };
      return (await api.listAccessLog({ client, path, query })).data;
    },
    /** Resolves bytes, because decoding the file as text would drop its byte order mark. */
    async exportAccessLog(parameters: AccessLogParameters, language: Language) {
      try {
        const response: { data: unknown } = await api.exportAccessLog({
          client,
          path,
          query: { ...parameters, language },
          responseType: 'arraybuffer',
          timeout: FILE_TRANSFER_TIMEOUT_MS,
        });
        return response.data as ArrayBuffer;
      } catch (error) {
        // The error body arrives as bytes too, so only the status identifies the refusal.
        const isTooLarge = error instanceof ApiError && error.status === 422;
        throw isTooLarge ? new ApiError('export_too_large') : error;
      }
    },
  };
}
