import type { Platform } from './src/infrastructure/platform';
import { createContainer } from './src/presentation/container/createContainer';
import { RootNavigator } from './src/presentation/navigation/RootNavigator';
import { AppProviders } from './src/presentation/providers/AppProviders';

/** Starts the app's services at once, because Android runs them in the background with no screen. */
export function createApp(platform: Platform) {
  const container = createContainer(platform);
  void container.startApp();

  function App() {
    return (
      <AppProviders container={container}>
        <RootNavigator />
      </AppProviders>
    );
  }

  return { App, container };
}
