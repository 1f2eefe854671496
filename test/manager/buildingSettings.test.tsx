import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import {
  openConsoleTab,
  pressSwitch,
  typeText,
  waitForRequestBody,
} from './consoleSteps';

const UPDATE_ROUTE = 'PATCH /buildings/:id/settings';

async function openSettings() {
  const { server } = await openConsoleTab('Entry points', {
    settings: {
      language: 'en',
      privacyContact: null,
      offlineCodesEnabled: false,
    },
  });
  server.stub(UPDATE_ROUTE);
  await pressButton('Building settings');
  return server;
}

test('allowing offline codes saves only that setting', async () => {
  const server = await openSettings();

  await pressSwitch('Offline codes');

  expect(await waitForRequestBody(server, UPDATE_ROUTE)).toEqual({
    offlineCodesEnabled: true,
  });
});

test('choosing a language saves it', async () => {
  const server = await openSettings();

  await pressButton('Kiosk and email language');
  fireEvent.press(screen.getByRole('radio', { name: 'Français' }));

  expect(await waitForRequestBody(server, UPDATE_ROUTE)).toEqual({
    language: 'fr',
  });
});

test('the privacy contact is saved from its sheet', async () => {
  const server = await openSettings();

  await pressButton('Privacy contact');
  await typeText('Email or phone number', '514-555-0142');
  await pressButton('Save');

  expect(await waitForRequestBody(server, UPDATE_ROUTE)).toEqual({
    privacyContact: '514-555-0142',
  });
});
