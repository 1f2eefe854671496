import { randomUUID } from 'node:crypto';
import type { AccessCodeDetail, AccessCodePage } from '../../src/domain/api';

/** A Saturday evening at the building, and the creation time of each code. */
export const CODES_SERVER_TIME = '2027-01-09T18:00:00-05:00';

export function buildAccessCode(
  overrides: Partial<AccessCodeDetail> = {},
): AccessCodeDetail {
  return {
    id: randomUUID(),
    label: 'Sofa delivery',
    category: 'delivery',
    status: 'active',
    entryPoints: [{ id: randomUUID(), name: 'Front lobby', kind: 'door' }],
    validFrom: CODES_SERVER_TIME,
    validUntil: '2027-01-09T20:00:00-05:00',
    maxUses: 1,
    uses: 0,
    useHistory: [],
    revokedAt: null,
    createdAt: CODES_SERVER_TIME,
    ...overrides,
  };
}

export function buildAccessCodePage(items: AccessCodeDetail[]): AccessCodePage {
  return { items, nextCursor: null, activeLimit: 20 };
}
