import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { AlertRead } from '../../../domain/api';
import { AppText, Button, Icon } from '../../components';
import {
  ICON_SIZE,
  CORNER_RADIUS,
  SPACING,
  TONE_COLORS,
} from '../../constants';
import { useTheme } from '../../providers/ThemeProvider';
import { describeAlert } from './describeAlert';
import { SnapshotImage } from './SnapshotImage';

export function AlertPhoto({ alert }: { alert: AlertRead }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (alert.snapshotUrl) {
    return (
      <SnapshotImage
        snapshotUrl={alert.snapshotUrl}
        label={t('alerts.photo.label', { name: alert.entryPointName })}
        style={styles.photo}
        renderPlaceholder={query => <PhotoPlaceholder query={query} />}
      />
    );
  }

  const { icon, tone } = describeAlert(alert, t);
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.panel, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={ICON_SIZE.xl} color={foreground} />
      <AppText variant="captionStrong" color={foreground} align="center">
        {t('alerts.photo.none')}
      </AppText>
    </View>
  );
}

function PhotoPlaceholder({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const style = [
    styles.photo,
    styles.panel,
    { backgroundColor: colors.surface },
  ];

  if (query.isFetching) {
    return (
      <View style={style}>
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
        />
      </View>
    );
  }
  return (
    <View style={style}>
      <Icon name="hide-image" size={ICON_SIZE.xl} color="offline" />
      <AppText color="textSecondary" align="center">
        {t(query.isPaused ? 'alerts.photo.offline' : 'alerts.photo.failed')}
      </AppText>
      {!query.isPaused && (
        <Button
          variant="tonal"
          size="compact"
          label={t('common.retry')}
          onPress={() => query.refetch()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: CORNER_RADIUS.sheet,
  },
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
    borderRadius: CORNER_RADIUS.sheet,
  },
});
