import { screen, userEvent } from '@testing-library/react-native';
import type { AlertRead } from '../../src/domain/api';
import { buildAlertSummary } from '../factories/alerts';
import type { FakeServer } from '../fakes/server';
import { type AppOptions, renderApp } from '../support/renderApp';

export const LIST_ROUTE = 'GET /buildings/:id/alerts';
export const DETAIL_ROUTE = 'GET /buildings/:id/alerts/:alertId';
export const SUMMARY_ROUTE = 'GET /buildings/:id/alert-summary';

export function stubAlerts(server: FakeServer, alerts: AlertRead[]) {
  server.stub(LIST_ROUTE, { items: alerts, nextCursor: null });
  for (const alert of alerts) {
    server.stub(`GET /buildings/:id/alerts/${alert.id}`, alert);
  }
}

export function renderWithAlerts(alerts: AlertRead[], options?: AppOptions) {
  return renderApp({
    ...options,
    arrange(environment) {
      stubAlerts(environment.server, alerts);
      environment.server.stub(SUMMARY_ROUTE, buildAlertSummary());
      options?.arrange?.(environment);
    },
  });
}

export async function pressByRole(
  role: 'button' | 'radio' | 'tab',
  name: string | RegExp,
) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function openAlertList(alerts: AlertRead[], options?: AppOptions) {
  const app = await renderWithAlerts(alerts, options);
  await pressByRole('tab', /Alerts/);
  return app;
}

export async function openAlertDetail(alert: AlertRead, options?: AppOptions) {
  const app = await openAlertList([alert], options);
  await pressByRole('button', new RegExp(alert.entryPointName));
  await screen.findByRole('heading', { name: 'Alert' });
  return app;
}
