import { useQuery } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KioskConfiguration } from '../../../domain/api';
import { useBackButton } from '../../hooks/useBackButton';
import { useContainer } from '../../hooks/useContainer';
import { KioskCallScreen } from '../calls/KioskCallScreen';
import { getRowTitle } from './DirectoryListItem';
import { DirectoryScreen } from './DirectoryScreen';
import { DoorOpenView } from './DoorOpenView';
import { IdleScreen } from './IdleScreen';
import { InactivityPrompt } from './InactivityPrompt';
import { KeypadScreen } from './KeypadScreen';
import {
  hasInactivityPrompt,
  IDLE_ROUTE,
  needsServer,
  type KioskRoute,
} from './kioskRoute';
import { ManagerPinScreen } from './ManagerPinScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { useCodeEntryCamera } from './useCodeEntryCamera';
import { useInactivity } from './useInactivity';
import { useIsKioskOffline } from './useIsKioskOffline';

/** Mounts one screen at a time, so that nothing a visitor typed is left for the next one. */
export function VisitorFlow({
  configuration,
}: {
  configuration: KioskConfiguration;
}) {
  const { t } = useTranslation();
  const { kiosk } = useContainer();
  const directory = useQuery(kiosk.queries.directory);
  const isOffline = useIsKioskOffline();
  const { isInactive, recordActivity } = useInactivity();
  const [route, setRoute] = useState(IDLE_ROUTE);
  const isUnavailable =
    isOffline || (!directory.data && directory.failureCount > 0);
  const isPromptVisible = isInactive && hasInactivityPrompt(route);
  const isIdleUnattended = isInactive && route.name === 'idle';

  if (isUnavailable && needsServer(route)) {
    setRoute(IDLE_ROUTE);
  }

  useCodeEntryCamera(route);

  useLayoutEffect(() => {
    void kiosk.i18n.changeLanguage(configuration.language);
  }, [kiosk, configuration.language]);

  useEffect(() => {
    if (isIdleUnattended) {
      void kiosk.i18n.changeLanguage(configuration.language);
    }
  }, [kiosk, configuration.language, isIdleUnattended]);

  // Unhandled, Android's Back button would close the app.
  useBackButton(() => setRoute(IDLE_ROUTE));

  function openRoute(nextRoute: KioskRoute) {
    recordActivity();
    setRoute(nextRoute);
  }

  function endVisit() {
    openRoute(IDLE_ROUTE);
    void kiosk.i18n.changeLanguage(configuration.language);
  }

  function observeTouch() {
    recordActivity();
    return false;
  }

  function renderScreen() {
    const screenProps = { configuration, onNavigate: openRoute };
    switch (route.name) {
      case 'idle':
        return <IdleScreen {...screenProps} isUnavailable={isUnavailable} />;
      case 'privacy':
        return <PrivacyScreen {...screenProps} />;
      case 'directory':
        return (
          <DirectoryScreen
            index={directory.data}
            onNavigate={openRoute}
            onInput={recordActivity}
          />
        );
      case 'keypad':
        return <KeypadScreen {...screenProps} onInput={recordActivity} />;
      case 'managerPin':
        return <ManagerPinScreen {...screenProps} onInput={recordActivity} />;
      case 'doorOpen':
        return <DoorOpenView durationMs={route.durationMs} onDone={endVisit} />;
      case 'call':
        return (
          <KioskCallScreen
            store={kiosk.callStore}
            unitId={route.row.entry.unitId}
            title={getRowTitle(t, route.row)}
            onClose={() => openRoute(IDLE_ROUTE)}
            onEnterCode={() => openRoute({ name: 'keypad' })}
          />
        );
    }
  }

  return (
    <>
      <View
        aria-hidden={isPromptVisible}
        onStartShouldSetResponderCapture={observeTouch}
        style={styles.screen}
      >
        {renderScreen()}
      </View>
      {isPromptVisible && (
        <InactivityPrompt onContinue={recordActivity} onReset={endVisit} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
