import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PermissionStatuses } from '../../../../domain/callReadiness';
import {
  AppText,
  Button,
  Icon,
  ListGroup,
  ListRow,
  Logo,
  Screen,
} from '../../../components';
import { SPACING } from '../../../constants';
import { SETTING_ICONS } from './settingIcons';
import { usePermissions } from './usePermissions';

// The battery prompt is last because its request resolves before the user responds.
const PERMISSION_NAMES = [
  'notifications',
  'microphone',
  'camera',
  'batteryExemption',
] as const;

interface PermissionOnboardingScreenProps {
  statuses: PermissionStatuses;
  isRequesting: boolean;
  onRequestStart(): void;
  onFinish(): void;
}

export function PermissionOnboardingScreen({
  statuses,
  isRequesting,
  onRequestStart,
  onFinish,
}: PermissionOnboardingScreenProps) {
  const { t } = useTranslation();
  const { changePermission } = usePermissions();
  const names = PERMISSION_NAMES.filter(
    name => statuses[name] !== 'notApplicable',
  );

  async function requestPermissions() {
    onRequestStart();
    try {
      for (const name of names) {
        if (statuses[name] === 'requestable') {
          await changePermission(name);
        }
      }
    } finally {
      onFinish();
    }
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('common.continue')}
            isLoading={isRequesting}
            onPress={requestPermissions}
          />
          <Button
            label={t('notifications.onboarding.skip')}
            variant="link"
            size="compact"
            onPress={onFinish}
          />
        </>
      }
    >
      <View style={styles.introduction}>
        <Logo size={64} />
        <AppText role="heading" variant="largeTitle" style={styles.title}>
          {t('notifications.onboarding.title')}
        </AppText>
        <AppText variant="bodyLarge" color="textSecondary">
          {t('notifications.onboarding.message')}
        </AppText>
      </View>
      <ListGroup>
        {names.map(name => (
          <ListRow
            key={name}
            icon={SETTING_ICONS[name]}
            title={t(`notifications.permissions.${name}.title`)}
            subtitle={t(`notifications.permissions.${name}.reason`)}
            indicator={
              statuses[name] === 'granted' && (
                <Icon name="check-circle" color="success" />
              )
            }
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.xl,
  },
  title: { marginTop: SPACING.lg },
});
