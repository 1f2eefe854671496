import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ListGroup,
  ListRow,
  QueryPlaceholder,
  SectionHeader,
  Toggle,
} from '../../../components';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { SETTING_ICONS } from './settingIcons';
import { toReferenceWallClock } from './timeOfDay';
import { useNotificationPreferences } from './useNotificationPreferences';

const TOGGLE_NAMES = ['calls', 'arrivals', 'anomalies'] as const;

export function NotificationSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortTime } = useDateFormatter();
  const isOffline = useIsOffline();
  const { query, preferences, savePreferences } = useNotificationPreferences();
  const schedule = preferences?.doNotDisturb;
  const scheduleSummary = schedule
    ? t('notifications.doNotDisturb.summary', {
        start: formatShortTime(toReferenceWallClock(schedule.start)),
        end: formatShortTime(toReferenceWallClock(schedule.end)),
      })
    : t('notifications.doNotDisturb.off');

  return (
    <>
      <SectionHeader title={t('notifications.title')} />
      {preferences ? (
        <ListGroup>
          {TOGGLE_NAMES.map(name => (
            <ListRow
              key={name}
              icon={SETTING_ICONS[name]}
              title={t(`notifications.toggles.${name}.title`)}
              subtitle={t(`notifications.toggles.${name}.description`)}
              control={
                <Toggle
                  label={t(`notifications.toggles.${name}.title`)}
                  value={preferences[name]}
                  isDisabled={isOffline}
                  onChange={value => savePreferences({ [name]: value })}
                />
              }
            />
          ))}
          <ListRow
            icon={SETTING_ICONS.doNotDisturb}
            title={t('notifications.doNotDisturb.title')}
            subtitle={scheduleSummary}
            hasChevron
            onPress={() => navigation.navigate('DoNotDisturb')}
          />
        </ListGroup>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </>
  );
}
