import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OutgoingCallState } from '../../../infrastructure/calls/outgoingCall';
import { Button } from '../../components';
import type { IconName, Tone } from '../../constants';
import { KioskBackdrop } from '../kiosk/KioskBackdrop';
import { KioskHeader } from '../kiosk/KioskHeader';
import { KioskMessage } from '../kiosk/KioskMessage';

const OUTCOMES = {
  noAnswer: { icon: 'phone-missed', tone: 'primary', displayMs: 30_000 },
  failed: { icon: 'phone-disabled', tone: 'warning', displayMs: 30_000 },
  ended: { icon: 'call-end', tone: 'primary', displayMs: 8000 },
} satisfies Record<string, { icon: IconName; tone: Tone; displayMs: number }>;

/** A declined call also reads "No answer", so that the visitor cannot tell who is home. */
function getOutcome({
  endReason,
  connectedAtMs,
}: OutgoingCallState): keyof typeof OUTCOMES {
  if (endReason === 'connection_lost' || endReason === 'verification_failed') {
    return 'failed';
  }
  return connectedAtMs === null ? 'noAnswer' : 'ended';
}

interface KioskCallOutcomeProps {
  call: OutgoingCallState;
  onCallAgain(): void;
  onEnterCode(): void;
  onClose(): void;
}

export function KioskCallOutcome({
  call,
  onCallAgain,
  onEnterCode,
  onClose,
}: KioskCallOutcomeProps) {
  const { t } = useTranslation();
  const outcome = getOutcome(call);
  const { icon, tone, displayMs } = OUTCOMES[outcome];
  const closeScreen = useEffectEvent(onClose);

  useEffect(() => {
    const timeout = setTimeout(() => closeScreen(), displayMs);
    return () => clearTimeout(timeout);
  }, [displayMs]);

  return (
    <KioskBackdrop>
      <KioskHeader onBack={onClose} />
      <KioskMessage
        icon={icon}
        tone={tone}
        title={t(`calls.kiosk.${outcome}.title`)}
        message={t(`calls.kiosk.${outcome}.message`)}
      >
        <Button
          label={t('calls.kiosk.callAgain')}
          icon="videocam"
          variant="inverse"
          size="large"
          style={styles.button}
          onPress={() => onCallAgain()}
        />
        <Button
          label={t('kiosk.enterCode')}
          icon="dialpad"
          variant="overlay"
          size="large"
          style={styles.button}
          onPress={() => onEnterCode()}
        />
      </KioskMessage>
    </KioskBackdrop>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 240, minHeight: 72 },
});
