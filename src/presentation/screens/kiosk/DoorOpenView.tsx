import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  CountdownRing,
  GradientSurface,
  Icon,
} from '../../components';
import { FIXED_COLORS, SPACING } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTimeout } from './useTimeout';

interface DoorOpenViewProps {
  durationMs: number;
  onDone(): void;
}

export function DoorOpenView({ durationMs, onDone }: DoorOpenViewProps) {
  const { t } = useTranslation();
  useAnnouncement(t('kiosk.doorOpen.title'));
  useTimeout(onDone, durationMs);

  return (
    <GradientSurface gradient="kioskDoorOpen" style={styles.screen}>
      <CountdownRing size={220} strokeWidth={9} durationMs={durationMs}>
        <Icon name="lock-open" size={100} color="white" />
      </CountdownRing>
      <AppText
        role="heading"
        variant="kioskDisplay"
        color="white"
        align="center"
        style={styles.title}
      >
        {t('kiosk.doorOpen.title')}
      </AppText>
      <AppText variant="kioskBody" color="white" align="center">
        {t('kiosk.doorOpen.message')}
      </AppText>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: FIXED_COLORS.doorOpen,
  },
  title: { marginTop: SPACING.xxl, marginBottom: SPACING.lg },
});
