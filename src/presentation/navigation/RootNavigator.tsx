import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AreConfirmationsHiddenContext } from '../components';
import { useContainer } from '../hooks/useContainer';
import { useTheme } from '../providers/ThemeProvider';
import { AccountGate } from '../screens/auth/AccountGate';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { CallOverlay } from '../screens/calls/CallOverlay';
import { useHasCall } from '../screens/calls/useHasCall';
import { KioskApp } from '../screens/kiosk/KioskApp';
import { PermissionOnboardingGate } from '../screens/settings/notifications/PermissionOnboardingGate';
import { TestRingOverlay } from '../screens/settings/notifications/TestRingOverlay';
import { useIsTestRinging } from '../screens/settings/notifications/useTestRing';
import { AppErrorBoundary } from './AppErrorBoundary';
import { MainNavigator } from './MainNavigator';

export function RootNavigator() {
  const { isDark } = useTheme();
  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <AppErrorBoundary>
        <CurrentMode />
      </AppErrorBoundary>
    </>
  );
}

function CurrentMode() {
  const { kiosk, session } = useContainer();
  const isKioskMode = useStore(kiosk.modeStore, state => state.isKioskMode);
  const sessionStatus = useStore(session.store, state => state.status);

  if (isKioskMode) {
    return (
      <BottomSheetModalProvider>
        <KioskApp />
      </BottomSheetModalProvider>
    );
  }
  switch (sessionStatus) {
    case 'restoring':
      return <LaunchScreen />;
    case 'signedOut':
      return <SignInScreen />;
    case 'signedIn':
      return <SignedInApp />;
  }
}

/** The call is outside the gates and their error boundary, so no other screen can keep it from showing. */
function SignedInApp() {
  const isTestRinging = useIsTestRinging();
  const hasCall = useHasCall() || isTestRinging;
  return (
    <>
      <View aria-hidden={hasCall} style={styles.fill}>
        <AreConfirmationsHiddenContext value={hasCall}>
          <AppErrorBoundary>
            <AccountGate>
              <PermissionOnboardingGate>
                <MainNavigator />
              </PermissionOnboardingGate>
            </AccountGate>
          </AppErrorBoundary>
        </AreConfirmationsHiddenContext>
      </View>
      {isTestRinging && <TestRingOverlay />}
      <CallOverlay />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
