import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CodeEntryResult, KioskConfiguration } from '../../../domain/api';
import { Button } from '../../components';
import { SPACING } from '../../constants';
import { useContainer } from '../../hooks/useContainer';
import { useCountdown } from '../../hooks/useCountdown';
import { DigitEntry } from './DigitEntry';
import type { EntryFailure } from './EntryNotice';
import { KioskBackdrop } from './KioskBackdrop';
import { KioskHeader } from './KioskHeader';
import { IDLE_ROUTE, type NavigateKiosk } from './kioskRoute';

interface KeypadScreenProps {
  configuration: KioskConfiguration;
  onNavigate: NavigateKiosk;
  onInput(): void;
}

export function KeypadScreen({
  configuration,
  onNavigate,
  onInput,
}: KeypadScreenProps) {
  const { t } = useTranslation();
  const { kiosk, platform } = useContainer();
  const remainingSeconds = useCountdown(
    configuration.keypadLockedUntilMs,
    kiosk.socket.getServerTimeMs,
  );
  const entry = useMutation({ mutationFn: kiosk.submitCode });

  function showResult({ outcome, openDurationMs }: CodeEntryResult) {
    platform.haptics.playPattern(outcome === 'opened' ? 'success' : 'error');
    if (outcome === 'opened' && openDurationMs !== null) {
      onNavigate({ name: 'doorOpen', durationMs: openDurationMs });
    }
  }

  function handleInput() {
    entry.reset();
    onInput();
  }

  function getFailure(): EntryFailure | null {
    if (entry.isError) {
      return {
        icon: 'cloud-off',
        tone: 'warning',
        title: t('kiosk.unavailable.title'),
      };
    }
    switch (entry.data?.outcome) {
      case 'not_valid':
        return {
          icon: 'close',
          tone: 'error',
          title: t('kiosk.keypad.notValid.title'),
          message: t('kiosk.keypad.notValid.message'),
        };
      case 'no_response':
        return {
          icon: 'sensor-door',
          tone: 'warning',
          title: t('kiosk.keypad.noResponse.title'),
          message: t('kiosk.keypad.noResponse.message'),
        };
      default:
        return null;
    }
  }

  return (
    <KioskBackdrop>
      <KioskHeader
        title={t('kiosk.enterCode')}
        onBack={() => onNavigate(IDLE_ROUTE)}
      />
      <DigitEntry
        label={t('kiosk.keypad.label')}
        instruction={t('kiosk.keypad.instruction')}
        failure={getFailure()}
        lock={{
          title: t('kiosk.keypad.locked.title'),
          message: t('kiosk.keypad.locked.message'),
          remainingSeconds,
        }}
        isChecking={entry.isPending}
        onInput={handleInput}
        onSubmit={code => entry.mutate(code, { onSuccess: showResult })}
        footer={
          <Button
            label={t('kiosk.keypad.noCode')}
            variant="link"
            size="large"
            onPress={() => onNavigate({ name: 'directory' })}
            style={styles.link}
          />
        }
      />
    </KioskBackdrop>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    marginTop: SPACING.md,
    paddingHorizontal: 0,
  },
});
