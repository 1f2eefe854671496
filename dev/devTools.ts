import axios from 'axios';
import type { TokenPair } from '../src/data/generated';
import type { Device } from '../src/domain/platform/device';
import type { Language } from '../src/presentation/i18n';
import type {
  BuildingFixture,
  BuildingInput,
  EntryPointFixture,
} from './fixtureTypes';
import {
  createDoorSimulatorClient,
  type DoorOptions,
} from './page/door/doorSimulatorClient';

export interface Email {
  id: string;
  recipient: string;
  subject: string;
  text: string;
  /** The 6-digit code in the subject, if it has one. */
  code: string | null;
  receivedAt: string;
}

export interface Seed {
  building: BuildingFixture;
  /** Changes when the database is recreated. */
  createdAt: string;
}

interface SessionRequest {
  email: string;
  deviceName?: string;
  platform?: Device['os'];
  language?: Language;
}

/** Keys are column names. */
export type Row = Record<string, unknown>;

export type DoorThresholds = Omit<DoorOptions, 'name' | 'credential'>;

export type DevTools = ReturnType<typeof createDevTools>;

/** Client of `server/dev/tools` and the door simulator, through the preview server at `origin`. */
export function createDevTools(origin: string) {
  const http = axios.create({ baseURL: `${origin}/dev`, proxy: false });
  const doors = createDoorSimulatorClient(`${origin}/simulator`);

  /** Resolves the new credential, or null if the entry point has been deleted. */
  async function enrolController({ id }: EntryPointFixture) {
    const path = `/entry-points/${id}/controller`;
    return (await http.put<string | null>(path)).data;
  }

  /** Enrols a simulated controller, and resolves when it is online. */
  async function connectDoor(
    entryPoint: EntryPointFixture,
    thresholds?: DoorThresholds,
  ) {
    const { id, name } = entryPoint;
    const credential = await enrolController(entryPoint);
    if (credential) {
      await doors.addDoor(id, { ...thresholds, name, credential });
    }
  }

  async function applySeed() {
    return (await http.put<Seed>('/seed')).data;
  }

  return {
    doors,
    enrolController,
    connectDoor,
    applySeed,

    createBuilding: async (input: BuildingInput) =>
      (await http.post<BuildingFixture>('/buildings', input)).data,

    createSession: async (request: SessionRequest) =>
      (await http.post<TokenPair>('/sessions', request)).data,

    async startSeedBuilding() {
      const { building } = await applySeed();
      // In sequence, because the door panel lists doors in the order of their addition.
      for (const entryPoint of building.entryPoints) {
        await connectDoor(entryPoint);
      }
    },

    /** Resolves the newest email first. */
    listEmails: async (recipient?: string) =>
      (await http.get<Email[]>('/emails', { params: { recipient } })).data,

    database: {
      listRows: async (table: string, filter: Row) =>
        (await http.get<Row[]>(`/rows/${table}`, { params: filter })).data,

      insertRows: (table: string, rows: Row[]) =>
        http.post(`/rows/${table}`, rows),

      updateRows: (table: string, filter: Row, values: Row) =>
        http.patch(`/rows/${table}`, values, { params: filter }),
    },
  };
}
