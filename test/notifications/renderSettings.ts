import { screen, userEvent } from '@testing-library/react-native';
import { renderApp, type AppOptions } from '../support/renderApp';

export async function renderSettings(arrange?: AppOptions['arrange']) {
  const app = await renderApp({ arrange });
  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  return app;
}
