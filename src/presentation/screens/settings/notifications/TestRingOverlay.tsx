import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Button, EmptyState, Screen } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBackButton } from '../../../hooks/useBackButton';
import { ThemeProvider } from '../../../providers/ThemeProvider';
import { useTestRing } from './useTestRing';

/** Covers the whole app, which Android shows above the lock screen while the phone rings. */
export function TestRingOverlay() {
  const { t } = useTranslation();
  const { finishTest } = useTestRing();
  useAnnouncement(t('notifications.test.title'));
  useBackButton(finishTest);

  return (
    <ThemeProvider preference="dark">
      <StatusBar barStyle="light-content" />
      <View aria-modal style={StyleSheet.absoluteFill}>
        <Screen
          footer={
            <Button
              label={t('notifications.test.end')}
              icon="call-end"
              variant="danger"
              onPress={finishTest}
            />
          }
        >
          <EmptyState
            icon="ring-volume"
            tone="success"
            title={t('notifications.test.title')}
            message={t('notifications.test.message')}
          />
        </Screen>
      </View>
    </ThemeProvider>
  );
}
