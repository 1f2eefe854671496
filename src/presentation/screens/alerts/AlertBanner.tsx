import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { AlertReference } from '../../../domain/alerts';
import { IconButton, ListRow } from '../../components';
import {
  MAX_CONTENT_WIDTH,
  CORNER_RADIUS,
  SPACING,
  type ThemeColors,
} from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContainer } from '../../hooks/useContainer';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useHasCall } from '../calls/useHasCall';
import { AlertThumbnail } from './AlertThumbnail';
import { describeAlert } from './describeAlert';
import { useAlertBuilding } from './useAlertBuilding';

/** Announces a new alert above the current screen. */
export function AlertBanner() {
  const { alerts } = useContainer();
  const reference = useStore(alerts.bannerStore, state => state.reference);
  const hasCall = useHasCall();

  return reference && !hasCall ? (
    <BannerCard key={reference.alertId} reference={reference} />
  ) : null;
}

function BannerCard({ reference }: { reference: AlertReference }) {
  const { t } = useTranslation();
  const { alerts, navigation } = useContainer();
  const { hideBanner } = alerts.bannerStore.getState();
  const styles = useThemedStyles(createStyles);
  const top = useSafeAreaInsets().top + SPACING.xs;
  const building = useAlertBuilding(reference);
  const { data: alert } = useQuery(alerts.getAlertQuery(reference));
  const title = alert ? describeAlert(alert, t).title : '';
  useAnnouncement(alert && `${title}, ${alert.entryPointName}`);

  function openAlert() {
    hideBanner();
    navigation.navigate('AlertDetail', reference);
  }

  if (!alert || !building) {
    return null;
  }
  return (
    <Animated.View entering={FadeInUp} style={[styles.container, { top }]}>
      <View role="status" style={styles.card}>
        <ListRow
          position="only"
          leading={<AlertThumbnail alert={alert} />}
          title={title}
          subtitle={`${alert.entryPointName} · ${building.name}`}
          onPress={openAlert}
          control={
            <IconButton
              icon="close"
              label={t('alerts.closeBanner')}
              onPress={hideBanner}
            />
          }
        />
      </View>
    </Animated.View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: SPACING.sm,
      right: SPACING.sm,
      alignItems: 'center',
    },
    card: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      borderRadius: CORNER_RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: `0 12px 28px -8px ${colors.scrim}`,
    },
  });
