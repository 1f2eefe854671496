import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ConnectionStatus } from '../../../infrastructure/calls/peerSession';
import { AppText, Icon, StatusDot } from '../../components';
import {
  FIXED_COLORS,
  ICON_SIZE,
  type IconName,
  CORNER_RADIUS,
  SPACING,
} from '../../constants';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDuration } from '../../i18n/dateFormatter';

const SECOND_MS = 1000;

interface StatusPillProps {
  label: string;
  /** Without an icon, the pill shows the dot that marks live video. */
  icon?: IconName;
  isLarge?: boolean;
}

export function StatusPill({ label, icon, isLarge = false }: StatusPillProps) {
  return (
    <View style={[styles.pill, isLarge && styles.largePill]}>
      {icon ? (
        <Icon
          name={icon}
          size={isLarge ? ICON_SIZE.md : ICON_SIZE.xs}
          color="white"
        />
      ) : (
        <StatusDot color="live" />
      )}
      <AppText
        variant={isLarge ? 'subtitle' : 'captionStrong'}
        color="white"
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

interface ConnectionPillProps {
  connectedAtMs: number;
  status: ConnectionStatus;
  isLarge?: boolean;
}

export function ConnectionPill({
  connectedAtMs,
  status,
  isLarge,
}: ConnectionPillProps) {
  const { t } = useTranslation();
  const elapsedMs = Math.max(0, useCurrentTime(SECOND_MS) - connectedAtMs);
  const duration = formatDuration(Math.floor(elapsedMs / SECOND_MS));

  return status !== 'connected' ? (
    <StatusPill
      icon="sync"
      label={t(`calls.status.${status}`)}
      isLarge={isLarge}
    />
  ) : (
    <StatusPill
      icon="lock"
      label={t('calls.status.encrypted', { duration })}
      isLarge={isLarge}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: 30,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: CORNER_RADIUS.sheet,
    borderWidth: 1,
    borderColor: FIXED_COLORS.overlay,
    backgroundColor: FIXED_COLORS.scrim,
  },
  largePill: { minHeight: 48, paddingHorizontal: SPACING.xl },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
