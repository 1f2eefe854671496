import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toAccessLogParameters } from '../../src/domain/accessLogFilter';
import { ENTRY_POINT_ID } from '../factories/home';
import { buildAccessLogEntry } from '../factories/manager';
import type { FakeServer } from '../fakes/server';
import { pressButton } from '../support/interactions';
import { openConsoleTab, typeText } from './consoleSteps';

const LOG_ROUTE = 'GET /buildings/:id/access-log';
const EXPORT_ROUTE = `${LOG_ROUTE}/export`;

async function openAccessLog(entry = buildAccessLogEntry()) {
  const app = await openConsoleTab('Access log', {
    'access-log': { items: [entry], nextCursor: null },
  });
  await screen.findByRole('heading', { name: 'Mar 4, 2025' });
  return app;
}

function waitForQuery(server: FakeServer, expectedQuery: object) {
  return waitFor(() =>
    expect(server.getRequests(LOG_ROUTE).at(-1)?.query).toMatchObject(
      expectedQuery,
    ),
  );
}

test('the last 7 days include today', () => {
  const parameters = toAccessLogParameters(
    { period: { kind: 'last7Days' } },
    '2027-01-09T18:41',
  );

  expect(parameters).toEqual({ start: '2027-01-03T00:00' });
});

test('a refused code shows whose it is, the result and the reason', async () => {
  await openAccessLog(
    buildAccessLogEntry({
      method: 'code',
      codeCategory: 'delivery',
      result: 'denied',
      reason: 'code_expired',
    }),
  );

  expect(screen.getByText('Delivery for 0101')).toBeOnTheScreen();
  expect(
    screen.getByText('6:02 p.m. · Front lobby · Code Code expired'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Denied')).toBeOnTheScreen();
});

test('choosing an entry point filters the log', async () => {
  const { server } = await openAccessLog();

  await pressButton('All entry points');
  fireEvent.press(screen.getByRole('radio', { name: 'Front lobby' }));

  await waitForQuery(server, { entryPointId: ENTRY_POINT_ID });
});

test('a last day before the first day selects that whole day', async () => {
  const { server } = await openAccessLog();

  await pressButton('Last 7 days');
  fireEvent.press(screen.getByRole('radio', { name: 'Choose dates' }));
  await pressButton(/^To,/);
  await typeText('Date and time picker', '2025-03-04T12:00');
  await pressButton('Show these dates');

  await waitForQuery(server, {
    start: '2025-03-04T00:00',
    end: '2025-03-05T00:00',
  });
});

test('the log opens on the hour around a given time', async () => {
  const { container, server } = await openAccessLog();

  act(() =>
    container.navigation.navigate('Manager', {
      screen: 'AccessLog',
      params: { around: '2025-03-04T23:45:10-05:00' },
    }),
  );

  await waitForQuery(server, {
    start: '2025-03-04T23:15',
    end: '2025-03-05T00:15',
  });
});

test('Export shares a CSV file of the period on screen', async () => {
  const { platform, server } = await openAccessLog();
  server.stub(EXPORT_ROUTE, []);

  await pressButton('Export');

  await waitFor(() =>
    expect(platform.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mimeType: 'text/csv' }),
    ),
  );
  expect(server.getRequests(EXPORT_ROUTE)[0].query).toEqual({
    ...server.getRequests(LOG_ROUTE)[0].query,
    language: 'en',
  });
});

test('an export that is too large asks for fewer dates', async () => {
  const { server } = await openAccessLog();
  server.stubError(EXPORT_ROUTE, 422, 'export_too_large');

  await pressButton('Export');

  expect(await screen.findByText(/Choose fewer dates/)).toBeOnTheScreen();
});
