import type { DevTools, DoorThresholds } from '../../dev/devTools';
import type {
  BuildingInput,
  EntryPointFixture,
  EntryPointInput,
} from '../../dev/fixtureTypes';

interface EntryPointOptions extends EntryPointInput {
  /** `online` by default. An `offline` controller is enrolled but has never connected. */
  controller?: 'online' | 'offline' | 'none';
  thresholds?: DoorThresholds;
}

export interface BuildingOptions extends Partial<BuildingInput> {
  entryPoints?: EntryPointOptions[];
}

export type TestBuilding = Awaited<ReturnType<typeof createTestBuilding>>;

const DEFAULT_BUILDING = {
  name: 'The Alder',
  manager: { name: 'Nadia Haddad' },
  entryPoints: [{ name: 'Front lobby' }],
  units: [
    {
      label: '1204',
      directoryName: 'M. Chen',
      residents: [{ name: 'Maya Chen' }, { name: 'Daniel Chen' }],
    },
  ],
};

/** A building with enough content for screenshots. */
export const POPULATED_BUILDING: BuildingOptions = {
  hasHistory: true,
  entryPoints: [
    { name: 'Front lobby' },
    { name: 'Parking P1', kind: 'garage' },
    { name: 'Parcel room', kind: 'mailroom', controller: 'offline' },
  ],
};

async function addController(
  devTools: DevTools,
  entryPoint: EntryPointFixture,
  { controller = 'online', thresholds }: EntryPointOptions,
) {
  if (controller === 'online') {
    await devTools.connectDoor(entryPoint, thresholds);
  } else if (controller === 'offline') {
    await devTools.enrolController(entryPoint);
  }
}

export async function createTestBuilding(
  devTools: DevTools,
  options?: BuildingOptions,
) {
  const input = { ...DEFAULT_BUILDING, ...options };
  const building = await devTools.createBuilding(input);
  await Promise.all(
    building.entryPoints.map((entryPoint, index) =>
      addController(devTools, entryPoint, input.entryPoints[index]!),
    ),
  );
  const residents = building.units.flatMap(unit => unit.residents);
  // The singular fields are undefined only where `options` leaves their list too short.
  return {
    ...building,
    residents,
    resident: residents[0]!,
    secondResident: residents[1]!,
    unit: building.units[0]!,
    entryPoint: building.entryPoints[0]!,
  };
}
