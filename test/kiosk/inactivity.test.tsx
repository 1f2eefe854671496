import { fireEvent, screen } from '@testing-library/react-native';
import { buildKioskConfiguration } from '../factories/kiosk';
import { pressButton } from '../support/interactions';
import { advanceTime, pressDigits, renderKiosk } from '../support/renderKiosk';

async function showPromptOverKeypad() {
  const app = await renderKiosk();
  await pressButton('Enter code');
  pressDigits('004');
  await advanceTime(app, 30_000);
  return app;
}

test('30 seconds without a touch offer more time', async () => {
  await showPromptOverKeypad();

  expect(screen.getByText('Are you still there?')).toBeOnTheScreen();
});

test('asking for more time keeps the input', async () => {
  await showPromptOverKeypad();

  await pressButton('I need more time');

  expect(screen.getByLabelText('Access code')).toHaveDisplayValue('004');
});

test('an ignored prompt clears the input for the next visitor', async () => {
  const app = await showPromptOverKeypad();

  await advanceTime(app, 20_000);

  await pressButton('Enter code');
  expect(screen.getByLabelText('Access code')).toHaveDisplayValue('');
});

test('typing a search counts as activity', async () => {
  const app = await renderKiosk();
  await pressButton('Call a resident');
  await advanceTime(app, 20_000);

  fireEvent.changeText(screen.getByRole('searchbox'), 'c');
  await advanceTime(app, 20_000);

  expect(screen.queryByText('Are you still there?')).toBeNull();
});

test("an ignored prompt restores the building's language", async () => {
  const app = await renderKiosk({
    configuration: buildKioskConfiguration({ language: 'fr' }),
  });
  await pressButton('English');
  await pressButton('Enter code');

  await advanceTime(app, 30_000);
  await advanceTime(app, 20_000);

  expect(screen.getByText('Bienvenue')).toBeOnTheScreen();
});

test("the idle screen restores the building's language without a prompt", async () => {
  const app = await renderKiosk();
  await pressButton('Français');

  await advanceTime(app, 30_000);

  expect(screen.getByText('Welcome to')).toBeOnTheScreen();
});
