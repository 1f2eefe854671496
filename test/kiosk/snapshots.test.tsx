import { screen, waitFor } from '@testing-library/react-native';
import { buildCodeEntryResult } from '../factories/kiosk';
import { pressButton } from '../support/interactions';
import { pressDigits, renderKiosk } from '../support/renderKiosk';

const ALERT_ID = '00000000-0000-4000-8000-0000000000e1';
const UPLOAD_ROUTE = `POST /kiosk/alerts/${ALERT_ID}/snapshot`;

test('a requested snapshot is uploaded with the camera closed again', async () => {
  const { platform, server } = await renderKiosk();
  server.stub(UPLOAD_ROUTE);

  server.emit('snapshot:request', { alertId: ALERT_ID });

  await waitFor(() => expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1));
  expect(platform.callMedia.getOpenKinds()).toEqual([]);
});

test('a failed upload does not stop an unlock', async () => {
  const { server } = await renderKiosk();
  server.stubError(UPLOAD_ROUTE, 413, 'payload_too_large');
  server.stub('POST /kiosk/code-entries', buildCodeEntryResult('opened'));
  await pressButton('Enter code');
  pressDigits('00421');
  server.emit('snapshot:request', { alertId: ALERT_ID });
  await waitFor(() => expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1));

  pressDigits('7');

  expect(await screen.findByText('Door open')).toBeOnTheScreen();
});

test('a camera that never opens does not delay an unlock', async () => {
  const { platform, server } = await renderKiosk();
  platform.callMedia.openCamera.mockReturnValue(new Promise(() => {}));
  server.stub('POST /kiosk/code-entries', () => {
    server.emit('snapshot:request', { alertId: ALERT_ID });
    return buildCodeEntryResult('opened');
  });
  await pressButton('Enter code');

  pressDigits('004217');

  expect(await screen.findByText('Door open')).toBeOnTheScreen();
});

test('the camera closes when a visitor leaves the keypad', async () => {
  const { platform } = await renderKiosk();
  await pressButton('Enter code');
  await waitFor(() =>
    expect(platform.callMedia.getOpenKinds()).toEqual(['video']),
  );

  await pressButton('Back');

  await waitFor(() => expect(platform.callMedia.getOpenKinds()).toEqual([]));
});

test('a snapshot requested after "Door open" does not restart the camera', async () => {
  const { platform, server } = await renderKiosk();
  server.stub(UPLOAD_ROUTE);
  server.stub('POST /kiosk/code-entries', buildCodeEntryResult('opened'));
  await pressButton('Enter code');
  pressDigits('004217');
  await screen.findByText('Door open');

  server.emit('snapshot:request', { alertId: ALERT_ID });

  await waitFor(() => expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1));
  expect(platform.callMedia.openCamera).toHaveBeenCalledTimes(1);
});
