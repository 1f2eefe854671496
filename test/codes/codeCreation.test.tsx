import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import type { AccessCodeCreate } from '../../src/domain/api';
import { buildAccessCode } from '../factories/accessCodes';
import type { TestApp } from '../support/renderApp';
import {
  CREATE_ROUTE,
  GARAGE,
  LOBBY,
  pressControl,
  renderCodes,
} from './renderCodes';

async function renderCreateSheet(entryPoints = [GARAGE, LOBBY]) {
  const app = await renderCodes([buildAccessCode()], entryPoints);
  await pressControl('button', 'Create');
  return app;
}

async function submitForm() {
  await pressControl('button', 'Create code');
  await screen.findByText('004 217');
}

async function submitFormOnceWithFailure({ server }: TestApp) {
  server.stubError(CREATE_ROUTE, 503, 'service_unavailable');
  await pressControl('button', 'Create code');
  await screen.findByText(/Perron is unavailable/);
  server.stub(CREATE_ROUTE, { code: '004217', accessCode: buildAccessCode() });
}

async function typeLabel(label: string) {
  fireEvent.changeText(await screen.findByLabelText('Label'), label);
}

async function pickTime(boundName: 'From' | 'Until', wallClock: string) {
  const sheet = within(screen.getByLabelText('New code'));
  fireEvent.press(await sheet.findByRole('button', { name: boundName }));
  fireEvent.changeText(
    screen.getByLabelText('Date and time picker'),
    wallClock,
  );
}

function listRequestBodies({ server }: TestApp) {
  return server
    .getRequests(CREATE_ROUTE)
    .map(({ body }) => body as AccessCodeCreate);
}

test('the defaults create a two-hour, one-use delivery code for the door', async () => {
  const app = await renderCreateSheet();

  await submitForm();

  expect(listRequestBodies(app)).toMatchObject([
    {
      label: 'Delivery',
      category: 'delivery',
      entryPointIds: [LOBBY.id],
      window: { durationMinutes: 120 },
      maxUses: 1,
    },
  ]);
});

test('the request holds each edited field', async () => {
  const app = await renderCreateSheet();

  await pressControl('radio', 'Guest');
  await typeLabel(' Mom and Dad ');
  await pressControl('checkbox', 'Parking P1');
  await pickTime('From', '2027-01-15T09:00');
  await pressControl('button', 'More uses');
  await submitForm();

  expect(listRequestBodies(app)).toMatchObject([
    {
      label: 'Mom and Dad',
      category: 'guest',
      entryPointIds: [GARAGE.id, LOBBY.id],
      window: { validFrom: '2027-01-15T09:00', validUntil: '2027-01-15T11:00' },
      maxUses: 2,
    },
  ]);
});

test('a code needs an entry point', async () => {
  await renderCreateSheet();

  await pressControl('checkbox', 'Front lobby');
  await pressControl('button', 'Create code');

  expect(
    await screen.findByText('Choose at least one entry point.'),
  ).toBeOnTheScreen();
});

test('a window of more than 7 days is refused as soon as it is picked', async () => {
  await renderCreateSheet();

  await pickTime('Until', '2027-01-17T18:00');

  expect(
    await screen.findByText('A code can last 7 days at most.'),
  ).toBeOnTheScreen();
});

test('a building with only disabled entry points offers no form', async () => {
  await renderCreateSheet([{ ...LOBBY, enabled: false }]);

  expect(
    await screen.findByText(/once your building has a door/),
  ).toBeOnTheScreen();
});

test('the form keeps its input after a failure', async () => {
  const app = await renderCreateSheet();
  await typeLabel('Mom and Dad');

  await submitFormOnceWithFailure(app);

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Mom and Dad');
});

test('a retry repeats the request id with a higher attempt number', async () => {
  const app = await renderCreateSheet();
  await submitFormOnceWithFailure(app);

  await submitForm();

  const [firstBody, retryBody] = listRequestBodies(app);
  expect(retryBody).toEqual({ ...firstBody, attemptNumber: 2 });
});

test('a second code has a new request id', async () => {
  const app = await renderCreateSheet();
  await submitForm();
  await pressControl('button', 'Done');

  await pressControl('button', 'Create');
  await submitForm();

  const [firstBody, secondBody] = listRequestBodies(app);
  expect(secondBody.requestId).not.toBe(firstBody.requestId);
});

test('Share sends a message with the code', async () => {
  const { platform } = await renderCreateSheet();
  await submitForm();

  await pressControl('button', 'Share');

  expect(platform.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('The Alder: 004 217'),
  );
});

test('Copy copies only the digits', async () => {
  const { platform } = await renderCreateSheet();
  await submitForm();

  await pressControl('button', 'Copy');

  await screen.findByText('Code copied');
  expect(platform.sharing.copyText).toHaveBeenCalledWith('004217');
});

test('Done removes the digits from the mutation cache', async () => {
  const { container } = await renderCreateSheet();
  await submitForm();

  await pressControl('button', 'Done');

  await waitFor(() =>
    expect(container.queryClient.getMutationCache().getAll()).toEqual([]),
  );
});
