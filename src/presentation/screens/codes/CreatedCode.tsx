import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CreatedAccessCode } from '../../../domain/api';
import { AppText, Button } from '../../components';
import { SPACING } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentBuilding } from '../../hooks/useCurrentBuilding';
import { usePlatform } from '../../hooks/usePlatform';
import { useToast } from '../../providers/ToastProvider';
import { CodeCard } from './CodeCard';
import { buildShareMessage } from './codeText';

interface CreatedCodeProps {
  createdCode: CreatedAccessCode;
  onDone(): void;
}

export function CreatedCode({ createdCode, onDone }: CreatedCodeProps) {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const buildingName = useCurrentBuilding().name;
  const showToast = useToast();
  useAnnouncement(t('codes.created.title'));

  async function shareCode() {
    try {
      await sharing.shareText(buildShareMessage(t, createdCode, buildingName));
    } catch {
      showToast(t('codes.created.shareFailed'), 'error');
    }
  }

  async function copyCode() {
    try {
      await sharing.copyText(createdCode.code);
      showToast(t('codes.created.copied'));
    } catch {
      showToast(t('codes.created.copyFailed'), 'error');
    }
  }

  return (
    <>
      <CodeCard createdCode={createdCode} buildingName={buildingName} />
      <AppText color="textSecondary" align="center">
        {t('codes.created.warning')}
      </AppText>
      <View style={styles.actions}>
        <Button
          label={t('common.share')}
          icon="share"
          onPress={shareCode}
          style={styles.mainAction}
        />
        <Button
          label={t('common.copy')}
          icon="content-copy"
          variant="tonal"
          onPress={copyCode}
          style={styles.secondaryAction}
        />
        <Button
          label={t('common.done')}
          variant="tonal"
          onPress={onDone}
          style={styles.secondaryAction}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  mainAction: { width: '100%' },
  secondaryAction: { flexGrow: 1, minWidth: '45%' },
});
