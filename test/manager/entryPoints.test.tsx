import { act, fireEvent, screen } from '@testing-library/react-native';
import { BUILDING_ID } from '../factories/account';
import { buildAlertSummary, buildAnomaly } from '../factories/alerts';
import { buildEntryPoint, ENTRY_POINT_ID } from '../factories/home';
import { pressButton } from '../support/interactions';
import {
  openConsoleTab,
  pressSwitch,
  typeText,
  waitForRequestBody,
} from './consoleSteps';

const LIST_PATH = '/buildings/:id/entry-points';
const ITEM_PATH = `${LIST_PATH}/${ENTRY_POINT_ID}`;

async function openDeleteConfirmation() {
  const app = await openConsoleTab('Entry points');
  app.server.stub(`GET ${ITEM_PATH}/usage`, {
    exclusiveCodeCount: 2,
    sharedCodeCount: 0,
    kioskCount: 1,
  });
  await pressButton('Front lobby');
  await pressButton('Delete entry point');
  return app;
}

async function createCredential() {
  const app = await openConsoleTab('Entry points', {
    'entry-points': [buildEntryPoint({ hasController: false, online: false })],
  });
  app.server.stub(`POST ${ITEM_PATH}/controller`, {
    credential: 'credential-1',
  });
  await pressButton('Connect Front lobby');
  await pressButton('Create credential');
  await screen.findByText('Waiting for the controller');
  return app;
}

test.each([
  [{ doorPosition: 'open' }, 'Online · Open'],
  [
    { online: false, lastSeenAt: '2025-03-04T17:50:00-05:00' },
    'Offline since Mar 4, 2025',
  ],
  [{ online: false, lastSeenAt: null }, 'Not connected yet'],
  [{ hasController: false }, 'No controller yet'],
  [{ enabled: false }, 'Disabled'],
] as const)(
  'an entry point with %j reads "%s"',
  async (values, expectedStatus) => {
    await openConsoleTab('Entry points', {
      'entry-points': [buildEntryPoint(values)],
    });

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  },
);

test('adding sends the trimmed name and the chosen type', async () => {
  const { server } = await openConsoleTab('Entry points');
  server.stub(`POST ${LIST_PATH}`);

  await pressButton('Add');
  fireEvent.press(screen.getByRole('radio', { name: 'Garage' }));
  await typeText('Name', ' Parking P1 ');
  await pressButton('Add entry point');

  expect(await waitForRequestBody(server, `POST ${LIST_PATH}`)).toEqual({
    name: 'Parking P1',
    kind: 'garage',
  });
});

test('a refused name keeps its input and shows the reason', async () => {
  const { server } = await openConsoleTab('Entry points');
  server.stubError(`POST ${LIST_PATH}`, 409, 'entry_point_name_taken');

  await pressButton('Add');
  await typeText('Name', 'Front lobby');
  await pressButton('Add entry point');

  expect(await screen.findByText(/already has this name/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Front lobby');
});

test('closing a form with input asks first', async () => {
  await openConsoleTab('Entry points');
  await pressButton('Add');
  await typeText('Name', 'Bike room');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a toggle moves back when its save fails', async () => {
  const { server } = await openConsoleTab('Entry points');
  server.stubError(`PATCH ${ITEM_PATH}`, 503, 'service_unavailable');

  await pressSwitch('Enable Front lobby');

  await screen.findByText(/Perron is unavailable/);
  expect(
    await screen.findByRole('switch', { checked: true }),
  ).toBeOnTheScreen();
});

test('the delete confirmation states the effect on codes and kiosks', async () => {
  await openDeleteConfirmation();

  expect(
    await screen.findByText(
      '2 codes will be revoked. 1 kiosk will be unpaired. The access log is kept.',
    ),
  ).toBeOnTheScreen();
});

test('a confirmed deletion returns to the updated list', async () => {
  const { server } = await openDeleteConfirmation();
  server.stub(`DELETE ${ITEM_PATH}`, () => server.stub(`GET ${LIST_PATH}`, []));

  await pressButton('Delete');

  expect(
    await screen.findByRole('button', { name: 'Add an entry point' }),
  ).toBeOnTheScreen();
});

test('Copy gives the two lines of the controller configuration', async () => {
  const { platform, server } = await createCredential();

  await pressButton('Copy');

  await screen.findByText('Copied');
  expect(platform.sharing.copyText).toHaveBeenCalledWith(
    `server_url = "${server.url}"\ncredential = "credential-1"`,
  );
});

test('enrolment shows when the controller connects', async () => {
  const { server } = await createCredential();
  server.stub(`GET ${LIST_PATH}`, [buildEntryPoint()]);

  server.emit('entry:update', {
    buildingId: BUILDING_ID,
    entryPointId: ENTRY_POINT_ID,
    status: null,
  });

  expect(await screen.findByText('Controller connected')).toBeOnTheScreen();
});

test('a credential is not shown a second time', async () => {
  await createCredential();

  await pressButton('Done');
  await pressButton('Connect Front lobby');

  await screen.findByRole('button', { name: 'Create credential' });
  expect(screen.queryByText(/credential-1/)).toBeNull();
});

test('the review banner opens the alerts that need review', async () => {
  await openConsoleTab('Entry points', {
    'alert-summary': buildAlertSummary({
      needsReviewCount: 2,
      latestNeedingReview: buildAnomaly(),
    }),
  });

  await pressButton('2 alerts need review');

  expect(await screen.findByRole('radio', { name: /review/i })).toBeChecked();
});

test('changes are disabled offline', async () => {
  const { server } = await openConsoleTab('Entry points');
  const toggle = await screen.findByRole('switch');

  await act(async () => server.setReachable(false));

  await screen.findByRole('button', { name: 'Add', disabled: true });
  expect(toggle).toBeDisabled();
});
