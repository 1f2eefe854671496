import { screen } from '@testing-library/react-native';
import { BUILDING_ID } from '../factories/account';
import {
  buildCodeEntryResult,
  buildKioskConfiguration,
} from '../factories/kiosk';
import { pressButton } from '../support/interactions';
import { restartApp } from '../support/renderApp';
import { advanceTime, pressDigits, renderKiosk } from '../support/renderKiosk';

const ENTRY_ROUTE = 'POST /kiosk/code-entries';

async function openKeypad(result = buildCodeEntryResult('opened')) {
  const app = await renderKiosk();
  app.server.stub(ENTRY_ROUTE, result);
  await pressButton('Enter code');
  return app;
}

function buildLockedConfiguration(durationMs: number) {
  return buildKioskConfiguration({
    keypadLockedUntilMs: Date.now() + durationMs,
  });
}

test('the sixth digit sends the code once, with its leading zeros', async () => {
  const { server } = await openKeypad();

  pressDigits('004217');

  await screen.findByText('Door open');
  expect(server.getRequests(ENTRY_ROUTE)).toMatchObject([
    { body: { code: '004217' } },
  ]);
});

test('a mistyped digit can be deleted', async () => {
  const { server } = await openKeypad();
  pressDigits('009');

  await pressButton('Delete last digit');
  pressDigits('4217');

  await screen.findByText('Door open');
  expect(server.getRequests(ENTRY_ROUTE)).toMatchObject([
    { body: { code: '004217' } },
  ]);
});

test('"Door open" returns to the idle screen after 5 seconds', async () => {
  const app = await openKeypad();
  pressDigits('004217');
  await screen.findByText('Door open');

  await advanceTime(app, 5000);

  expect(screen.getByText('Welcome to')).toBeOnTheScreen();
});

test.each([
  ['not_valid', 'Code not valid'],
  ['no_response', "Door didn't respond"],
] as const)(
  'the outcome %s shows "%s" over empty cells',
  async (outcome, expectedText) => {
    await openKeypad(buildCodeEntryResult(outcome));

    pressDigits('111111');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Access code')).toHaveDisplayValue('');
  },
);

test('a server failure is not reported as a wrong code', async () => {
  const { server } = await openKeypad();
  server.stubError(ENTRY_ROUTE, 503, 'service_unavailable');

  pressDigits('004217');

  expect(
    await screen.findByText('Service unavailable, please try later'),
  ).toBeOnTheScreen();
});

test('a lock disables the keys and counts down', async () => {
  await openKeypad(buildCodeEntryResult('locked', Date.now() + 60_000));

  pressDigits('111111');

  expect(await screen.findByText(/Try again in [01]:\d\d/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('the keypad is still locked after a restart', async () => {
  const app = await renderKiosk();
  app.server.stub('GET /kiosk', buildLockedConfiguration(900_000));

  await restartApp(app);
  await pressButton('Enter code');

  expect(await screen.findByText('Keypad locked')).toBeOnTheScreen();
});

test('a lock that has ended leaves the keys enabled', async () => {
  await renderKiosk({ configuration: buildLockedConfiguration(-60_000) });

  await pressButton('Enter code');

  expect(screen.getByRole('button', { name: '1' })).toBeEnabled();
});

test('the keypad unlocks when a manager clears the lock', async () => {
  const { server } = await renderKiosk({
    configuration: buildLockedConfiguration(900_000),
  });
  await pressButton('Enter code');
  server.stub('GET /kiosk', buildKioskConfiguration());

  server.emit('kiosk:update', { buildingId: BUILDING_ID });

  expect(
    await screen.findByText('Type the 6 digits you were sent.'),
  ).toBeOnTheScreen();
});
