import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile } from '../../components';
import {
  SPACING,
  TONE_COLORS,
  MIN_TOUCH_SIZE,
  type IconName,
  type Tone,
} from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatDuration } from '../../i18n/dateFormatter';

export interface EntryFailure {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
}

export interface EntryLock {
  title: string;
  message: string;
  /** Zero when there is no lock. */
  remainingSeconds: number;
}

export function FailureNotice({ icon, tone, title, message }: EntryFailure) {
  useAnnouncement(title);
  return (
    <View accessible role="alert" style={styles.failure}>
      <IconTile
        icon={icon}
        tone={tone}
        shape="circle"
        size={MIN_TOUCH_SIZE.kiosk}
      />
      <View style={styles.failureText}>
        <AppText variant="largeTitle" color={TONE_COLORS[tone].foreground}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="kioskCaption" color="textSecondary">
            {message}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

export function LockNotice({ title, message, remainingSeconds }: EntryLock) {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <View style={styles.lock}>
      <IconTile
        icon="lock-clock"
        tone="warning"
        shape="circle"
        size={88}
        style={styles.lockIcon}
      />
      <AppText role="heading" variant="kioskTitle">
        {title}
      </AppText>
      <AppText
        role="timer"
        variant="kioskTitle"
        color="warning"
        style={styles.countdown}
      >
        {t('kiosk.retryIn', { time: formatDuration(remainingSeconds) })}
      </AppText>
      <AppText variant="kioskCaption" color="textSecondary">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  failureText: { flex: 1 },
  lock: { gap: SPACING.xs },
  lockIcon: { marginBottom: SPACING.lg },
  countdown: { marginBottom: SPACING.sm, fontVariant: ['tabular-nums'] },
});
