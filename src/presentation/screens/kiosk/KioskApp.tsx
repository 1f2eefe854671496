import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { useContainer } from '../../hooks/useContainer';
import { ThemeProvider } from '../../providers/ThemeProvider';
import { PairedKiosk } from './PairedKiosk';
import { PairingScreen } from './PairingScreen';

export function KioskApp() {
  const { kiosk } = useContainer();
  const isPaired = useStore(kiosk.modeStore, state => state.identity !== null);

  return (
    <QueryClientProvider client={kiosk.queries.queryClient}>
      <I18nextProvider i18n={kiosk.i18n}>
        <ThemeProvider preference="dark">
          <StatusBar hidden={isPaired} barStyle="light-content" />
          {isPaired ? <PairedKiosk /> : <PairingScreen />}
        </ThemeProvider>
      </I18nextProvider>
    </QueryClientProvider>
  );
}
