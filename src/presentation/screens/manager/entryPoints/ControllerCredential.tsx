import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { EntryPointSummary } from '../../../../domain/api';
import { AppText, Banner, Button, GradientSurface } from '../../../components';
import { CORNER_RADIUS, SPACING } from '../../../constants';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { usePlatform } from '../../../hooks/usePlatform';
import { FieldHint } from '../FieldHint';
import { getControllerStatus } from './entryPointStatus';

const CONFIGURATION_PATH = '/etc/perron/controller.toml';

interface ControllerCredentialProps {
  entryPoint: EntryPointSummary;
  credential: string;
  onDone(): void;
}

export function ControllerCredential({
  entryPoint,
  credential,
  onDone,
}: ControllerCredentialProps) {
  const { t } = useTranslation();
  const { serverUrl, sharing } = usePlatform();
  const [isCopied, setIsCopied] = useState(false);
  const configuration = `server_url = "${serverUrl}"\ncredential = "${credential}"`;
  useAnnouncement(entryPoint.online ? t('manager.controller.connected') : null);

  async function copyConfiguration() {
    await sharing.copyText(configuration);
    setIsCopied(true);
  }

  return (
    <>
      <AppText color="textSecondary">
        {t('manager.controller.instructions', { path: CONFIGURATION_PATH })}
      </AppText>
      <GradientSurface gradient="featured" style={styles.card}>
        <AppText
          selectable
          variant="caption"
          color="white"
          style={styles.configuration}
        >
          {configuration}
        </AppText>
      </GradientSurface>
      <FieldHint text={t('manager.controller.shownOnce')} />
      {entryPoint.online ? (
        <Banner
          tone="success"
          icon="check-circle"
          title={t('manager.controller.connected')}
          message={getControllerStatus(t, entryPoint).subtitle}
        />
      ) : (
        <Banner
          tone="primary"
          icon="sensors"
          title={t('manager.controller.waiting.title')}
          message={t('manager.controller.waiting.message')}
        />
      )}
      <View style={styles.actions}>
        <Button
          label={isCopied ? t('common.copied') : t('common.copy')}
          icon={isCopied ? 'check' : 'content-copy'}
          variant={entryPoint.online ? 'tonal' : 'primary'}
          onPress={copyConfiguration}
          style={styles.action}
        />
        <Button
          label={t('common.done')}
          variant={entryPoint.online ? 'primary' : 'tonal'}
          onPress={onDone}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: CORNER_RADIUS.card },
  configuration: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1 },
});
