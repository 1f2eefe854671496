import { fireEvent, screen } from '@testing-library/react-native';
import { BUILDING_ID } from '../factories/account';
import { buildDirectoryEntry } from '../factories/kiosk';
import { pressButton } from '../support/interactions';
import { renderKiosk } from '../support/renderKiosk';

async function openDirectory(query = '') {
  const app = await renderKiosk();
  await pressButton('Call a resident');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  return app;
}

test('a name search shows the name without the unit', async () => {
  await openDirectory('cote');

  expect(await screen.findByText('É. Côté')).toBeOnTheScreen();
  expect(screen.queryByText(/307/)).toBeNull();
});

test('a unit search shows the unit without the name', async () => {
  await openDirectory('307');

  expect(await screen.findByText('Unit 307')).toBeOnTheScreen();
  expect(screen.queryByText(/Côté|ÉC/)).toBeNull();
});

test('a search with no result says so', async () => {
  await openDirectory('zzz');

  expect(await screen.findByText('No match for “zzz”')).toBeOnTheScreen();
});

test('an empty directory offers the keypad', async () => {
  await renderKiosk({ directory: [] });

  await pressButton('Call a resident');

  expect(
    await screen.findByText('No residents are listed yet'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter code' })).toBeOnTheScreen();
});

test('an open directory follows a change on the server', async () => {
  const { server } = await openDirectory();
  server.stub('GET /kiosk/directory', [buildDirectoryEntry('815', 'P. Nair')]);

  server.emit('directory:update', { buildingId: BUILDING_ID });

  expect(await screen.findByText('P. Nair')).toBeOnTheScreen();
});
