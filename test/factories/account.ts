import type {
  BuildingAccess,
  Profile,
  SignedInDevice,
} from '../../src/domain/api';

export const BUILDING_ID = '00000000-0000-4000-8000-0000000000b1';
const USER_ID = '00000000-0000-4000-8000-0000000000a1';
const SESSION_ID = '00000000-0000-4000-8000-0000000000c1';
const UNIT_ID = '00000000-0000-4000-8000-0000000000d1';
export const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

export function buildBuildingAccess(
  overrides: Partial<BuildingAccess> = {},
): BuildingAccess {
  return {
    id: BUILDING_ID,
    name: 'The Alder',
    timezone: 'America/Toronto',
    utcOffsetMinutes: -300,
    language: 'en',
    isManager: false,
    unit: { id: UNIT_ID, label: '1204' },
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: USER_ID,
    sessionId: SESSION_ID,
    email: 'maya@example.com',
    displayName: 'Maya Chen',
    language: 'en',
    buildings: [buildBuildingAccess()],
    ...overrides,
  };
}

export function buildManagerProfile(): Profile {
  return buildProfile({
    buildings: [buildBuildingAccess({ isManager: true, unit: null })],
  });
}

export function buildSignedInDevice(
  overrides: Partial<SignedInDevice> = {},
): SignedInDevice {
  return {
    sessionId: SESSION_ID,
    deviceName: 'Pixel 9',
    platform: 'android',
    isCurrent: true,
    signedInAt: '2027-01-02T14:00:00Z',
    lastActiveAt: new Date().toISOString(),
    ...overrides,
  };
}
