import { screen } from '@testing-library/react-native';
import { BUILDING_ID } from '../factories/account';
import { buildUnit } from '../factories/manager';
import { pressButton } from '../support/interactions';
import {
  openConsoleTab,
  pressSwitch,
  typeText,
  waitForRequestBody,
} from './consoleSteps';

const LIST_PATH = '/buildings/:id/units';

test('search ignores case and accents', async () => {
  await openConsoleTab('Directory', {
    units: [buildUnit(), buildUnit({ label: '307', directoryName: 'P. Nair' })],
  });

  await typeText('Search 2 units', 'COTE');

  expect(screen.getByText('0101 · É. Côté')).toBeOnTheScreen();
  expect(screen.queryByText('307 · P. Nair')).toBeNull();
});

test('the search field shows while the units load', async () => {
  await openConsoleTab('Directory', { units: () => new Promise(() => {}) });

  expect(
    await screen.findByRole('searchbox', { name: 'Search' }),
  ).toBeOnTheScreen();
});

test('a list of 2,000 units renders only the first rows', async () => {
  const units = Array.from({ length: 2000 }, (_, index) =>
    buildUnit({ label: String(index) }),
  );

  await openConsoleTab('Directory', { units });

  expect((await screen.findAllByRole('switch')).length).toBeLessThan(100);
});

test('turning a toggle off hides the unit from the kiosk', async () => {
  const { server } = await openConsoleTab('Directory');
  server.stub(`PATCH ${LIST_PATH}/:unitId`);

  await pressSwitch('Show unit 0101 on the kiosk');

  expect(
    await waitForRequestBody(server, `PATCH ${LIST_PATH}/:unitId`),
  ).toEqual({ hiddenFromKiosk: true });
});

test('an added unit appears in the list', async () => {
  const { server } = await openConsoleTab('Directory', { units: [] });
  server.stub(`POST ${LIST_PATH}`, ({ body }) =>
    server.stub(`GET ${LIST_PATH}`, [buildUnit(body as object)]),
  );

  await pressButton('Add a unit');
  await typeText('Unit number', '12B');
  await typeText('Directory name', 'O’Neill');
  await pressButton('Add unit');

  expect(await screen.findByText('12B · O’Neill')).toBeOnTheScreen();
});

test('a blank unit number is refused without a request', async () => {
  const { server } = await openConsoleTab('Directory');

  await pressButton('Add');
  await typeText('Unit number', '  ');
  await pressButton('Add unit');

  expect(await screen.findByText('Enter a unit number.')).toBeOnTheScreen();
  expect(server.getRequests(`POST ${LIST_PATH}`)).toEqual([]);
});

test('an occupied unit cannot be deleted', async () => {
  await openConsoleTab('Directory');

  await pressButton('0101 · É. Côté');

  expect(screen.getByRole('button', { name: 'Delete unit' })).toBeDisabled();
});

test('a vacant unit is deleted after confirmation', async () => {
  const { server } = await openConsoleTab('Directory', {
    units: [buildUnit({ activeResidentCount: 0 })],
  });
  server.stub(`DELETE ${LIST_PATH}/:unitId`, () =>
    server.stub(`GET ${LIST_PATH}`, []),
  );

  await pressButton('0101 · É. Côté');
  await pressButton('Delete unit');
  await pressButton('Delete');

  expect(await screen.findByText('No units yet')).toBeOnTheScreen();
});

test("another manager's change appears without a refresh", async () => {
  const { server } = await openConsoleTab('Directory');
  await screen.findByText('1 resident');
  server.stub(`GET ${LIST_PATH}`, [buildUnit({ hiddenFromKiosk: true })]);

  server.emit('directory:update', { buildingId: BUILDING_ID });

  expect(await screen.findByText('Hidden from the kiosk')).toBeOnTheScreen();
});
