import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Icon } from '../../components';
import {
  FIXED_COLORS,
  CORNER_RADIUS,
  SPACING,
  MIN_TOUCH_SIZE,
} from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContainer } from '../../hooks/useContainer';
import { useCountdown } from '../../hooks/useCountdown';
import { useUnlockState } from '../../hooks/useUnlockState';

export function CallUnlockButton({ callId }: { callId: string }) {
  const { t } = useTranslation();
  const { calls, unlocks } = useContainer();
  const unlock = useUnlockState(callId);

  if (unlock.status === 'open') {
    return <DoorOpenStatus locksAtMs={unlock.locksAtMs} />;
  }
  const isUnlocking = unlock.status === 'unlocking';
  return (
    <Button
      label={t(isUnlocking ? 'home.unlock.unlocking' : 'home.unlock.action')}
      icon="lock-open"
      variant="inverse"
      size="large"
      isLoading={isUnlocking}
      style={styles.inset}
      onPress={() =>
        unlocks.runUnlock(callId, request =>
          calls.service.unlockDoor(callId, request),
        )
      }
    />
  );
}

function DoorOpenStatus({ locksAtMs }: { locksAtMs: number }) {
  const { t } = useTranslation();
  const seconds = useCountdown(locksAtMs);
  useAnnouncement(t('home.unlock.open'));

  return (
    <View role="status" style={[styles.inset, styles.doorOpen]}>
      <Icon name="check-circle" color="white" />
      <AppText variant="subtitle" color="white" style={styles.label}>
        {t('home.unlock.open')}
      </AppText>
      <AppText aria-hidden variant="headline" color="white">
        {t('calls.unlock.countdown', { seconds: Math.max(1, seconds) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACING.xl },
  doorOpen: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE.kiosk,
    paddingHorizontal: SPACING.xl,
    borderRadius: CORNER_RADIUS.card,
    backgroundColor: FIXED_COLORS.doorOpen,
  },
  label: { flex: 1 },
});
