import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildProfile, TOKENS } from '../factories/account';
import { registerCleanup } from '../support/cleanup';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function renderSignIn(me = buildProfile()) {
  const app = await renderApp({ me, isSignedIn: false });
  app.server.stub('POST /auth/request-code');
  app.server.stub('POST /auth/verify', { ...TOKENS, profile: me });
  return app;
}

function submitEmail(email = 'maya@example.com') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterCode(code = '004217') {
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
}

describe('the email step', () => {
  test('sends the email trimmed and in lower case', async () => {
    const { server } = await renderSignIn();

    submitEmail('  Maya@Example.com ');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/request-code')).toMatchObject([
      { body: { email: 'maya@example.com' } },
    ]);
  });

  test('refuses an invalid email without a request', async () => {
    const { server } = await renderSignIn();

    submitEmail('maya@');

    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/request-code')).toEqual([]);
  });

  test('says how long a rate limit lasts', async () => {
    const { server } = await renderSignIn();
    server.stubError('POST /auth/request-code', 429, 'rate_limited', {
      retryAfterSeconds: 830,
    });

    submitEmail();

    expect(
      await screen.findByText('Too many attempts. Try again in 14 minutes.'),
    ).toBeOnTheScreen();
  });

  test('offers a retry when the server is unreachable', async () => {
    const { server } = await renderSignIn();
    server.setReachable(false);

    submitEmail();

    expect(
      await screen.findByRole('button', { name: 'Try again' }),
    ).toBeOnTheScreen();
  });

  test('starts kiosk setup', async () => {
    const { container } = await renderSignIn();

    await act(async () =>
      fireEvent.press(
        screen.getByRole('button', { name: 'Set up this tablet as a kiosk' }),
      ),
    );

    expect(container.kiosk.modeStore.getState().isKioskMode).toBe(true);
  });
});

describe('the code step', () => {
  test('opens Home after the sixth digit', async () => {
    await renderSignIn();
    submitEmail();

    await enterCode();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('accepts a pasted code with a space and leading zeros', async () => {
    const { server } = await renderSignIn();
    submitEmail();

    await enterCode('004 217');

    await screen.findByRole('tab', { name: 'Home' });
    expect(server.getRequests('POST /auth/verify')).toMatchObject([
      { body: { code: '004217' } },
    ]);
  });

  test.each([
    ['sign_in_code_invalid', /That code isn't right/],
    ['sign_in_code_expired', /That code has expired/],
  ])('explains %s', async (errorCode, expectedMessage) => {
    const { server } = await renderSignIn();
    server.stubError('POST /auth/verify', 422, errorCode);
    submitEmail();

    await enterCode();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps the email when the user goes back to change it', async () => {
    await renderSignIn();
    submitEmail();

    fireEvent.press(
      await screen.findByRole('button', { name: 'Change email' }),
    );

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'maya@example.com',
    );
  });

  test('sends a new code after 30 s', async () => {
    const { server } = await renderSignIn();
    submitEmail();
    await screen.findByText('Check your email');
    const wallClock = jest
      .spyOn(Date, 'now')
      .mockReturnValue(Date.now() + 30_000);
    registerCleanup(() => wallClock.mockRestore());

    await pressButton('Send a new code');

    await screen.findByText('New code sent');
    expect(server.getRequests('POST /auth/request-code')).toHaveLength(2);
  });

  test('does not offer a new code at once', async () => {
    await renderSignIn();

    submitEmail();

    expect(
      await screen.findByRole('button', { name: /Send a new code in 0:/ }),
    ).toBeDisabled();
  });
});

describe('after the first sign-in', () => {
  test('asks for a missing display name before Home', async () => {
    const { server } = await renderApp({
      me: buildProfile({ displayName: null }),
    });
    server.stub('PATCH /me', buildProfile());

    fireEvent.changeText(
      await screen.findByLabelText('Your name'),
      ' Maya Chen ',
    );
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

    await screen.findByRole('tab', { name: 'Home' });
    expect(server.getRequests('PATCH /me')).toMatchObject([
      { body: { displayName: 'Maya Chen' } },
    ]);
  });

  test('refuses a blank display name', async () => {
    await renderApp({ me: buildProfile({ displayName: null }) });

    fireEvent.changeText(await screen.findByLabelText('Your name'), '   ');
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  });

  test('refers a user with no building to the property manager', async () => {
    await renderApp({ me: buildProfile({ buildings: [] }) });

    expect(
      await screen.findByText(
        "Your building isn't set up yet; ask your property manager.",
      ),
    ).toBeOnTheScreen();
  });

  test('opens Home as soon as the user is invited', async () => {
    const { server } = await renderApp({ me: buildProfile({ buildings: [] }) });
    await screen.findByText('Almost there');

    server.stub('GET /me', buildProfile());
    server.emit('membership:update', {});

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
