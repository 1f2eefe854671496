import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import type { AccessCodeDetail, EntryPointSummary } from '../../src/domain/api';
import {
  buildAccessCode,
  buildAccessCodePage,
  CODES_SERVER_TIME,
} from '../factories/accessCodes';
import { buildEntryPoint } from '../factories/home';
import { renderApp } from '../support/renderApp';

export const LIST_ROUTE = 'GET /buildings/:id/access-codes';
export const CREATE_ROUTE = 'POST /buildings/:id/access-codes';
export const REVOKE_ROUTE = 'POST /buildings/:id/access-codes/:codeId/revoke';

export const LOBBY = buildEntryPoint({
  id: randomUUID(),
  name: 'Front lobby',
  kind: 'door',
});
export const GARAGE = buildEntryPoint({
  id: randomUUID(),
  name: 'Parking P1',
  kind: 'garage',
});

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/** Opens the Codes tab on a server that holds `codes` and applies revocations to them. */
export async function renderCodes(
  codes: AccessCodeDetail[],
  entryPoints: EntryPointSummary[] = [GARAGE, LOBBY],
) {
  const findCode = (path: string) => codes.find(({ id }) => path.includes(id))!;
  const app = await renderApp({
    arrange({ server }) {
      server.stubEvent('clock:sync', {
        serverTimeMs: Date.parse(CODES_SERVER_TIME),
      });
      server.stub('GET /buildings/:id/entry-points', entryPoints);
      server.stub(LIST_ROUTE, () => buildAccessCodePage(codes));
      server.stub(`${LIST_ROUTE}/:codeId`, ({ path }) => findCode(path));
      server.stub(CREATE_ROUTE, {
        code: '004217',
        accessCode: buildAccessCode(),
      });
      server.stub(REVOKE_ROUTE, ({ path }) =>
        Object.assign(findCode(path), { status: 'revoked' }),
      );
    },
  });
  await pressControl('tab', /Codes/);
  await screen.findAllByText(codes[0]?.label ?? /No codes/);
  return app;
}
