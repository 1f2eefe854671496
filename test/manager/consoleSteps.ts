import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildManagerProfile } from '../factories/account';
import { buildEntryPoint } from '../factories/home';
import { buildResident, buildUnit } from '../factories/manager';
import type { FakeServer } from '../fakes/server';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

/** `responses` replaces the GET responses of paths below `/buildings/:id/`. */
export async function openConsoleTab(
  tabName: string,
  responses: Record<string, object> = {},
) {
  const allResponses = {
    'entry-points': [buildEntryPoint()],
    units: [buildUnit()],
    residents: [buildResident()],
    ...responses,
  };
  const app = await renderApp({
    me: buildManagerProfile(),
    arrange({ server }) {
      for (const [path, body] of Object.entries(allResponses)) {
        server.stub(`GET /buildings/:id/${path}`, body);
      }
    },
  });
  await pressButton(/Manage building/);
  fireEvent.press(await screen.findByRole('tab', { name: tabName }));
  return app;
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressSwitch(name: string) {
  fireEvent.press(await screen.findByRole('switch', { name }));
}

export async function waitForRequestBody(server: FakeServer, route: string) {
  await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
  return server.getRequests(route)[0].body;
}
