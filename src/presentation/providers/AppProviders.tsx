import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Container } from '../container/createContainer';
import { ContainerContext } from './ContainerContext';
import { ThemeProvider } from './ThemeProvider';
import { ToastProvider } from './ToastProvider';

export function AppProviders({
  container,
  children,
}: PropsWithChildren<{ container: Container }>) {
  const theme = useStore(container.settingsStore, state => state.theme);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ContainerContext value={container}>
            <QueryClientProvider client={container.queryClient}>
              <I18nextProvider i18n={container.i18n}>
                <ThemeProvider preference={theme}>
                  <ToastProvider>{children}</ToastProvider>
                </ThemeProvider>
              </I18nextProvider>
            </QueryClientProvider>
          </ContainerContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
