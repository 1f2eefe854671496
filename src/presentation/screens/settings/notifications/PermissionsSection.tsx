import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader, Chip } from '../../../components';
import { SETTING_ICONS } from './settingIcons';
import { usePermissions } from './usePermissions';

const PERMISSION_NAMES = ['microphone', 'camera'] as const;

export function PermissionsSection() {
  const { t } = useTranslation();
  const { statuses, changePermission } = usePermissions();

  return (
    <>
      <SectionHeader title={t('notifications.permissions.title')} />
      <ListGroup>
        {PERMISSION_NAMES.map(name => {
          const status = statuses?.[name] === 'granted' ? 'allowed' : 'off';
          return (
            <ListRow
              key={name}
              icon={SETTING_ICONS[name]}
              title={t(`notifications.permissions.${name}.title`)}
              subtitle={t(`notifications.permissions.${name}.reason`)}
              accessibilityHint={t('notifications.permissions.hint')}
              trailing={
                statuses && (
                  <Chip
                    label={t(`notifications.permissions.${name}.${status}`)}
                    tone={status === 'allowed' ? 'success' : 'warning'}
                  />
                )
              }
              onPress={() => changePermission(name)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
