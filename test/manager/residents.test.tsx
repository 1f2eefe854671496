import { fireEvent, screen } from '@testing-library/react-native';
import { buildResident } from '../factories/manager';
import { pressButton } from '../support/interactions';
import { openConsoleTab, typeText, waitForRequestBody } from './consoleSteps';

const LIST_PATH = '/buildings/:id/residents';
const ITEM_PATH = `${LIST_PATH}/:residentId`;

async function removeResident() {
  await pressButton('Émile Côté');
  await pressButton('Remove from building');
  await pressButton('Remove');
}

test('an invitation goes to the suggested unit that was chosen', async () => {
  const { server } = await openConsoleTab('Residents');
  server.stub(`POST ${LIST_PATH}`, buildResident());

  await pressButton('Invite');
  await typeText('Email', 'anais@example.com ');
  fireEvent.press(await screen.findByRole('radio', { name: '0101' }));
  await pressButton('Send invitation');

  expect(await waitForRequestBody(server, `POST ${LIST_PATH}`)).toEqual({
    email: 'anais@example.com',
    name: null,
    unitLabel: '0101',
  });
});

test('the invitation form says when it would add a unit', async () => {
  await openConsoleTab('Residents');

  await pressButton('Invite');
  await typeText('Unit number', '101');

  expect(await screen.findByText(/Unit 101 is new/)).toBeOnTheScreen();
});

test('a failed invitation keeps its input', async () => {
  const { server } = await openConsoleTab('Residents');
  server.stubError(`POST ${LIST_PATH}`, 503, 'service_unavailable');

  await pressButton('Invite');
  await typeText('Email', 'anais@example.com');
  await typeText('Unit number', '0101');
  await pressButton('Send invitation');

  await screen.findByText(/Perron is unavailable/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'anais@example.com',
  );
});

test('the list narrows to the invitations that were not sent', async () => {
  await openConsoleTab('Residents', {
    residents: [
      buildResident(),
      buildResident({ name: 'Priya Nair', status: 'undelivered' }),
    ],
  });

  await pressButton('Show');

  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
  expect(screen.queryByText('Émile Côté')).toBeNull();
});

test('an invitation can be sent again', async () => {
  const { server } = await openConsoleTab('Residents', {
    residents: [buildResident({ status: 'invited' })],
  });
  server.stub(`POST ${ITEM_PATH}/invitation`);

  await pressButton('Émile Côté');
  await pressButton('Resend invitation');

  expect(
    await screen.findByText('Invitation on its way to emile@example.com'),
  ).toBeOnTheScreen();
});

test('a moved resident is shown in the new unit', async () => {
  const resident = buildResident();
  const { server } = await openConsoleTab('Residents', {
    residents: [resident],
  });
  server.stub(`PATCH ${ITEM_PATH}`, ({ body }) =>
    server.stub(`GET ${LIST_PATH}`, [{ ...resident, ...(body as object) }]),
  );

  await pressButton('Émile Côté');
  await pressButton('Move to another unit');
  await typeText('Unit number', 'PH-2');
  await pressButton('Move resident');

  expect(await screen.findByText('Unit PH-2')).toBeOnTheScreen();
});

test('a removal returns to the updated list', async () => {
  const { server } = await openConsoleTab('Residents');
  server.stub(`DELETE ${ITEM_PATH}`, () => server.stub(`GET ${LIST_PATH}`, []));

  await removeResident();

  expect(await screen.findByText('No residents yet')).toBeOnTheScreen();
});

test('a failed removal is reported in its confirmation', async () => {
  const { server } = await openConsoleTab('Residents');
  server.stubError(`DELETE ${ITEM_PATH}`, 503, 'service_unavailable');

  await removeResident();

  await screen.findByText(/Perron is unavailable/);
  expect(screen.getByText('Remove Émile Côté?')).toBeOnTheScreen();
});
