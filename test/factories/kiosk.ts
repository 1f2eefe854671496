import { pbkdf2Sync, randomUUID } from 'node:crypto';
import type {
  CodeEntryResult,
  DirectoryEntry,
  KioskConfiguration,
  ManagedKiosk,
  PinVerifier,
} from '../../src/domain/api';

export const KIOSK_CREDENTIAL = 'kiosk_credential';
export const MANAGER_PIN = '246810';

export function buildPinVerifier(pin: string): PinVerifier {
  const salt = Buffer.from('salt');
  return {
    salt: salt.toString('base64'),
    iterationCount: 1,
    hash: pbkdf2Sync(pin, salt, 1, 32, 'sha256').toString('base64'),
  };
}

export function buildKioskConfiguration(
  overrides: Partial<KioskConfiguration> = {},
): KioskConfiguration {
  return {
    name: 'Front lobby',
    buildingName: 'The Alder',
    language: 'en',
    utcOffsetMinutes: -300,
    privacyContact: null,
    snapshotRetentionDays: 30,
    logRetentionDays: 365,
    keypadLockedUntilMs: null,
    pinVerifier: buildPinVerifier(MANAGER_PIN),
    ...overrides,
  };
}

export function buildDirectoryEntry(
  label: string,
  directoryName: string,
): DirectoryEntry {
  return { unitId: randomUUID(), label, directoryName };
}

export function buildCodeEntryResult(
  outcome: CodeEntryResult['outcome'],
  lockedUntilMs: number | null = null,
): CodeEntryResult {
  return {
    outcome,
    openDurationMs: outcome === 'opened' ? 5000 : null,
    lockedUntilMs,
  };
}

export function buildManagedKiosk(
  overrides: Partial<ManagedKiosk> = {},
): ManagedKiosk {
  return {
    id: '00000000-0000-4000-8000-0000000000f1',
    name: 'East vestibule',
    entryPointId: randomUUID(),
    entryPointName: 'Front lobby',
    status: 'active',
    lastSeenAt: '2027-01-06T17:50:00-05:00',
    keypadLockedUntilMs: null,
    lockState: 'locked',
    cameraAllowed: true,
    microphoneAllowed: true,
    ...overrides,
  };
}
