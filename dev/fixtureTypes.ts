import type { Language } from '../src/presentation/i18n';

// server/dev/tools/schemas.py holds the default of every optional field.

interface MemberInput {
  name: string | null;
  /** Unique by default. The email of an existing user adds a membership to that user. */
  email?: string;
  status?: 'invited' | 'active' | 'removed';
}

interface UnitInput {
  label: string;
  directoryName: string;
  hiddenFromKiosk?: boolean;
  residents: MemberInput[];
}

export interface EntryPointInput {
  name: string;
  kind?: 'door' | 'garage' | 'mailroom';
  enabled?: boolean;
}

export interface BuildingInput {
  name: string;
  timezone?: string;
  language?: Language;
  offlineCodesEnabled?: boolean;
  /** Adds past calls, codes, unlocks and alerts of the first unit's first resident. */
  hasHistory?: boolean;
  manager: MemberInput;
  units: UnitInput[];
  entryPoints: EntryPointInput[];
}

type Stored<Input> = Required<Input> & { id: string };

type MemberFixture = Stored<MemberInput>;

export type EntryPointFixture = Stored<EntryPointInput>;

interface UnitFixture extends Stored<UnitInput> {
  residents: MemberFixture[];
}

export interface BuildingFixture extends Stored<BuildingInput> {
  manager: MemberFixture;
  units: UnitFixture[];
  entryPoints: EntryPointFixture[];
}
