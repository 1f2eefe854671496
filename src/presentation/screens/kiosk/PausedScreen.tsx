import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { KioskConfiguration } from '../../../domain/api';
import { AppText, Button } from '../../components';
import { MAX_CONTENT_WIDTH, SPACING } from '../../constants';
import { useContainer } from '../../hooks/useContainer';
import { KioskBackdrop } from './KioskBackdrop';
import { KioskHeader } from './KioskHeader';
import { KioskMessage } from './KioskMessage';
import { TabletStatus } from './TabletStatus';
import { useKioskLayout } from './useKioskLayout';
import { useTimeout } from './useTimeout';

const AUTO_RESUME_MINUTES = 2;

/** Follows the manager PIN. The tablet stays paired, and is no longer confined to the app. */
export function PausedScreen({
  configuration,
}: {
  configuration: KioskConfiguration;
}) {
  const { t } = useTranslation();
  const { kiosk, platform } = useContainer();
  const { inset } = useKioskLayout();
  const [isConfirmingUnpair, setIsConfirmingUnpair] = useState(false);
  const isForeground = useSyncExternalStore(
    platform.appLifecycle.onForegroundChange,
    platform.appLifecycle.isForeground,
  );

  // A manager who walks away must not leave the entrance without its intercom.
  useTimeout(
    kiosk.resumeMode,
    isForeground ? AUTO_RESUME_MINUTES * 60_000 : null,
  );

  const header = (
    <KioskHeader>
      <AppText variant="kioskCaption">{`${configuration.buildingName} · ${configuration.name}`}</AppText>
    </KioskHeader>
  );

  if (isConfirmingUnpair) {
    return (
      <KioskBackdrop>
        {header}
        <KioskMessage
          icon="link-off"
          tone="error"
          title={t('kiosk.paused.unpair.title')}
          message={t('kiosk.paused.unpair.message')}
        >
          <Button
            label={t('kiosk.paused.unpair.confirm')}
            variant="danger"
            size="large"
            onPress={() => kiosk.unpairTablet()}
          />
          <Button
            label={t('common.cancel')}
            variant="overlay"
            size="large"
            onPress={() => setIsConfirmingUnpair(false)}
          />
        </KioskMessage>
      </KioskBackdrop>
    );
  }

  return (
    <KioskBackdrop>
      {header}
      <ScrollView
        contentContainerStyle={[styles.content, { paddingHorizontal: inset }]}
      >
        <View style={styles.column}>
          <View style={styles.introduction}>
            <AppText role="heading" variant="kioskTitle">
              {t('kiosk.paused.title')}
            </AppText>
            <AppText variant="kioskCaption" color="textSecondary">
              {t('kiosk.paused.message', { count: AUTO_RESUME_MINUTES })}
            </AppText>
            {platform.device.os === 'ios' && (
              <AppText variant="kioskCaption" color="textSecondary">
                {t('kiosk.paused.guidedAccess')}
              </AppText>
            )}
          </View>
          <TabletStatus />
          <View style={styles.actions}>
            <Button
              label={t('kiosk.paused.resume')}
              icon="lock"
              variant="inverse"
              size="large"
              onPress={() => kiosk.resumeMode()}
              style={styles.action}
            />
            <Button
              label={t('kiosk.paused.unpair.label')}
              variant="overlay"
              size="large"
              onPress={() => setIsConfirmingUnpair(true)}
              style={styles.action}
            />
          </View>
        </View>
      </ScrollView>
    </KioskBackdrop>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SPACING.xxxl,
  },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: SPACING.xl },
  introduction: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg },
  action: { flexGrow: 1 },
});
