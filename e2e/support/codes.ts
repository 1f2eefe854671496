import { randomUUID } from 'node:crypto';
import type { Locator } from '@playwright/test';
import {
  type AccessCodeCreate,
  createAccessCode,
} from '../../src/data/generated';
import type { Client } from '../../src/data/generated/client';
import type { TestBuilding } from './buildings';

export const DISPLAYED_CODE_PATTERN = /^\d{3} \d{3}$/;

export async function createCodeThroughApi(
  client: Client,
  building: TestBuilding,
  overrides: Partial<AccessCodeCreate> = {},
) {
  const { data } = await createAccessCode({
    client,
    path: { building_id: building.id },
    body: {
      requestId: randomUUID(),
      label: 'Sofa delivery',
      category: 'delivery',
      entryPointIds: [building.entryPoint.id],
      window: { durationMinutes: 120 },
      maxUses: 1,
      ...overrides,
    },
  });
  return data;
}

export async function swipeRowLeft(row: Locator) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, height } = (await row.boundingBox())!;
  await mouse.down();
  await mouse.move(x, y + height / 2, { steps: 10 });
  await mouse.up();
}
