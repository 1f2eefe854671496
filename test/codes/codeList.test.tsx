import { fireEvent, screen } from '@testing-library/react-native';
import { buildAccessCode, buildAccessCodePage } from '../factories/accessCodes';
import { BUILDING_ID } from '../factories/account';
import { goOffline, goOnline, waitUntilCached } from '../support/connection';
import { renderApp, restartApp } from '../support/renderApp';
import {
  LIST_ROUTE,
  pressControl,
  renderCodes,
  REVOKE_ROUTE,
} from './renderCodes';

const USE = {
  id: 'use-1',
  entryPointName: 'Parcel room',
  at: '2027-01-09T14:30:00-05:00',
};

function fireRevokeAction() {
  fireEvent(
    screen.getByRole('button', { name: /Sofa delivery/ }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'revoke' } },
  );
}

describe('list', () => {
  test('a resident with no codes is invited to create one', async () => {
    await renderCodes([]);

    expect(
      screen.getByText('No codes — create one for a guest'),
    ).toBeOnTheScreen();
  });

  test('a code whose window has ended is expired, whatever its cached status', async () => {
    await renderCodes([
      buildAccessCode({
        status: 'active',
        validUntil: '2027-01-06T12:00:00-05:00',
      }),
    ]);

    expect(
      screen.getByRole('button', { name: /Sofa delivery/ }),
    ).toHaveTextContent(/Expired/);
  });

  test('a filter lists only the codes with its status', async () => {
    await renderCodes([
      buildAccessCode(),
      buildAccessCode({ label: 'Dinner guests', status: 'revoked' }),
    ]);

    await pressControl('radio', 'Revoked');

    expect(await screen.findByText('Dinner guests')).toBeOnTheScreen();
    expect(screen.queryByText('Sofa delivery')).not.toBeOnTheScreen();
  });

  test('a use at the door updates the list', async () => {
    const accessCode = buildAccessCode({ maxUses: 2 });
    const { server } = await renderCodes([accessCode]);

    accessCode.uses = 1;
    server.emit('code:update', { buildingId: BUILDING_ID });

    expect(
      await screen.findByText('Until 8 p.m. · 1/2 uses'),
    ).toBeOnTheScreen();
  });

  test('Create is disabled, with the reason, at 20 active codes', async () => {
    await renderCodes(Array.from({ length: 20 }, () => buildAccessCode()));

    expect(screen.getByText('You have 20 active codes')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });
});

describe('offline', () => {
  test('a cold start lists the codes of a tab that was never opened, and disables Create', async () => {
    const app = await renderApp({
      arrange: ({ server }) =>
        server.stub(LIST_ROUTE, buildAccessCodePage([buildAccessCode()])),
    });
    await waitUntilCached(app, 'Sofa delivery');
    app.server.setReachable(false);

    await restartApp(app);
    await pressControl('tab', /Codes/);

    expect(await screen.findByText('Sofa delivery')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });

  test('reconnecting refetches the list', async () => {
    const codes = [buildAccessCode()];
    const app = await renderCodes(codes);
    goOffline(app);
    codes.push(buildAccessCode({ label: 'Dinner guests' }));

    await goOnline(app);

    expect(await screen.findByText('Dinner guests')).toBeOnTheScreen();
  });

  test('a filter that was never loaded uses the cached codes', async () => {
    goOffline(await renderCodes([buildAccessCode({ status: 'revoked' })]));

    await pressControl('radio', 'Revoked');

    expect(await screen.findByText('Sofa delivery')).toBeOnTheScreen();
  });

  test('the detail of a cached code lists each use', async () => {
    goOffline(
      await renderCodes([
        buildAccessCode({ maxUses: 2, uses: 1, useHistory: [USE] }),
      ]),
    );

    await pressControl('button', /Sofa delivery/);

    expect(await screen.findByText('Parcel room')).toBeOnTheScreen();
    expect(screen.getByText(/2:30 p\.m\./)).toBeOnTheScreen();
  });
});

describe('revocation', () => {
  test("the row's Revoke action revokes the code", async () => {
    await renderCodes([buildAccessCode()]);

    fireRevokeAction();

    expect(
      await screen.findByRole('button', { name: /Revoked/ }),
    ).toHaveTextContent(/Sofa delivery/);
  });

  test('a failed revocation is reported in its row', async () => {
    const { server } = await renderCodes([buildAccessCode()]);
    server.stubError(REVOKE_ROUTE, 503, 'service_unavailable');

    fireRevokeAction();

    expect(
      await screen.findByText(/^Not revoked\. Perron is unavailable/),
    ).toBeOnTheScreen();
  });

  test('the detail screen revokes after a confirmation', async () => {
    await renderCodes([buildAccessCode()]);
    await pressControl('button', /Sofa delivery/);

    await pressControl('button', 'Revoke code');
    await pressControl('button', 'Revoke');

    expect(
      await screen.findByText('“Sofa delivery” no longer works'),
    ).toBeOnTheScreen();
  });

  test('the detail of a used code has no Revoke button', async () => {
    await renderCodes([
      buildAccessCode({ status: 'used', uses: 1, useHistory: [USE] }),
    ]);

    await pressControl('button', /Sofa delivery/);

    await screen.findByText('Parcel room');
    expect(
      screen.queryByRole('button', { name: 'Revoke code' }),
    ).not.toBeOnTheScreen();
  });
});
