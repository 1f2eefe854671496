import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  ListGroup,
  ListRow,
  OfflineBanner,
  QueryPlaceholder,
  Screen,
  SectionHeader,
} from '../../../components';
import type { RootScreenProps } from '../../../navigation/rootStack';
import { ScheduleEditor } from './ScheduleEditor';
import { SETTING_ICONS } from './settingIcons';
import { useNotificationPreferences } from './useNotificationPreferences';

const EFFECT_NAMES = ['arrivals', 'calls'] as const;

export function DoNotDisturbScreen({
  navigation,
}: RootScreenProps<'DoNotDisturb'>) {
  const { t } = useTranslation();
  const { query, preferences, savePreferences } = useNotificationPreferences();

  return (
    <Screen
      header={
        <BackHeader
          title={t('notifications.doNotDisturb.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <OfflineBanner />
      {preferences ? (
        <ScheduleEditor
          schedule={preferences.doNotDisturb}
          onChange={doNotDisturb => savePreferences({ doNotDisturb })}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
      <SectionHeader title={t('notifications.doNotDisturb.effects.title')} />
      <ListGroup>
        {EFFECT_NAMES.map(name => (
          <ListRow
            key={name}
            icon={SETTING_ICONS[name]}
            title={t(`notifications.doNotDisturb.effects.${name}.title`)}
            subtitle={t(`notifications.doNotDisturb.effects.${name}.message`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
