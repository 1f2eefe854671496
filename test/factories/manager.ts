import { randomUUID } from 'node:crypto';
import type {
  AccessLogEntry,
  ImportPlan,
  ResidentSummary,
  UnitSummary,
} from '../../src/domain/api';

export function buildUnit(overrides: Partial<UnitSummary> = {}): UnitSummary {
  return {
    id: randomUUID(),
    label: '0101',
    directoryName: 'É. Côté',
    hiddenFromKiosk: false,
    activeResidentCount: 1,
    invitedResidentCount: 0,
    ...overrides,
  };
}

export function buildResident(
  overrides: Partial<ResidentSummary> = {},
): ResidentSummary {
  return {
    id: randomUUID(),
    name: 'Émile Côté',
    email: 'emile@example.com',
    unitId: randomUUID(),
    unitLabel: '0101',
    status: 'active',
    ...overrides,
  };
}

export function buildAccessLogEntry(
  overrides: Partial<AccessLogEntry> = {},
): AccessLogEntry {
  return {
    id: randomUUID(),
    at: '2025-03-04T18:02:00-05:00',
    entryPointName: 'Front lobby',
    method: 'app',
    result: 'success',
    reason: null,
    actorName: 'Émile Côté',
    unitLabel: '0101',
    codeCategory: null,
    wasOffline: false,
    ...overrides,
  };
}

export function buildImportPlan(
  overrides: Partial<ImportPlan> = {},
): ImportPlan {
  return {
    newUnits: [{ label: '307', directoryName: 'P. Nair' }],
    rows: [
      {
        rowNumber: 2,
        action: 'invite',
        unitLabel: '307',
        name: 'Priya Nair',
        email: 'priya@example.com',
      },
    ],
    problems: [],
    ...overrides,
  };
}
