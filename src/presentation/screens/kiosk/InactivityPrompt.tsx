import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components';
import { useCountdown } from '../../hooks/useCountdown';
import { KioskBackdrop } from './KioskBackdrop';
import { KioskHeader } from './KioskHeader';
import { KioskMessage } from './KioskMessage';
import { useTimeout } from './useTimeout';

/** WCAG 2.2.1 requires at least 20 seconds in which to ask for more time. */
const INACTIVITY_PROMPT_MS = 20_000;

interface InactivityPromptProps {
  onContinue(): void;
  onReset(): void;
}

export function InactivityPrompt({
  onContinue,
  onReset,
}: InactivityPromptProps) {
  const { t } = useTranslation();
  const [deadlineMs] = useState(() => Date.now() + INACTIVITY_PROMPT_MS);
  const remainingSeconds = useCountdown(deadlineMs);
  useTimeout(onReset, INACTIVITY_PROMPT_MS);

  // The directory's keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={t('kiosk.inactivity.title')}
      style={StyleSheet.absoluteFill}
    >
      <KioskBackdrop>
        <KioskHeader />
        <KioskMessage
          icon="hourglass-bottom"
          title={t('kiosk.inactivity.title')}
          message={t('kiosk.inactivity.message', { count: remainingSeconds })}
        >
          <Button
            label={t('kiosk.inactivity.continue')}
            variant="inverse"
            size="large"
            onPress={() => onContinue()}
          />
          <Button
            label={t('kiosk.inactivity.reset')}
            variant="overlay"
            size="large"
            onPress={() => onReset()}
          />
        </KioskMessage>
      </KioskBackdrop>
    </View>
  );
}
