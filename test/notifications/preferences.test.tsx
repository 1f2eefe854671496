import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { buildRegisteredDevice } from '../factories/devices';
import { pressButton } from '../support/interactions';
import type { TestApp } from '../support/renderApp';
import { renderSettings } from './renderSettings';

const UPDATE_ROUTE = 'PATCH /me/device/preferences';
const NIGHT = { start: '22:00', end: '07:00' };

function renderWithPreferences(preferences = {}) {
  return renderSettings(({ server }) => {
    server.stub('PUT /me/device', buildRegisteredDevice(preferences));
    server.stub(UPDATE_ROUTE, ({ body }) =>
      buildRegisteredDevice({ ...preferences, ...body }),
    );
  });
}

function waitForUpdate({ server }: TestApp, expectedBody: object) {
  return waitFor(() =>
    expect(server.getRequests(UPDATE_ROUTE)[0]?.body).toEqual(expectedBody),
  );
}

async function pickEndTime(timeOfDay: string) {
  await pressButton(/Do not disturb/);
  await pressButton(/Ends/);
  fireEvent.changeText(
    screen.getByLabelText('Date and time picker'),
    `2020-01-15T${timeOfDay}`,
  );
}

test('a toggle saves only its own preference', async () => {
  const app = await renderWithPreferences();

  await userEvent.press(
    await screen.findByRole('switch', { name: 'Arrivals' }),
  );

  await waitForUpdate(app, { arrivals: false });
  expect(screen.getByRole('switch', { name: 'Arrivals' })).not.toBeChecked();
});

test('a toggle that cannot be saved reverts with the reason', async () => {
  const { server } = await renderWithPreferences();
  server.stubError(UPDATE_ROUTE, 429, 'rate_limited');

  await userEvent.press(await screen.findByRole('switch', { name: 'Calls' }));

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('switch', { name: 'Calls', checked: true }),
  ).toBeOnTheScreen();
});

test('do not disturb starts with a night schedule', async () => {
  const app = await renderWithPreferences();
  await pressButton(/Do not disturb/);

  await userEvent.press(screen.getByRole('switch', { name: 'Do not disturb' }));

  await waitForUpdate(app, { doNotDisturb: NIGHT });
});

test('a picked end time is saved with the current start time', async () => {
  const app = await renderWithPreferences({ doNotDisturb: NIGHT });

  await pickEndTime('06:30');

  await waitForUpdate(app, { doNotDisturb: { start: '22:00', end: '06:30' } });
});

test('an end time equal to the start time is refused', async () => {
  const { server } = await renderWithPreferences({ doNotDisturb: NIGHT });

  await pickEndTime('22:00');

  expect(
    await screen.findByText('Choose different start and end times.'),
  ).toBeOnTheScreen();
  expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
});
