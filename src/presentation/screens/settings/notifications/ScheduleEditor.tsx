import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DoNotDisturbSchedule } from '../../../../domain/api';
import {
  AppText,
  FieldError,
  ListGroup,
  ListRow,
  Toggle,
} from '../../../components';
import { SPACING } from '../../../constants';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePlatform } from '../../../hooks/usePlatform';
import { useTheme } from '../../../providers/ThemeProvider';
import { getTimeOfDay, toReferenceWallClock } from './timeOfDay';

const DEFAULT_SCHEDULE = { start: '22:00', end: '07:00' };
const BOUNDARIES = [
  { name: 'start', icon: 'bedtime' },
  { name: 'end', icon: 'wb-sunny' },
] as const;

interface ScheduleEditorProps {
  schedule: DoNotDisturbSchedule | null;
  onChange(schedule: DoNotDisturbSchedule | null): void;
}

export function ScheduleEditor({ schedule, onChange }: ScheduleEditorProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const { isDark } = useTheme();
  const { formatTime } = useDateFormatter();
  const isOffline = useIsOffline();
  const [editedName, setEditedName] = useState<'start' | 'end'>('start');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [hasEqualTimes, setHasEqualTimes] = useState(false);
  const times = schedule ?? DEFAULT_SCHEDULE;

  function submitSchedule(nextSchedule: DoNotDisturbSchedule | null) {
    const isEmptyPeriod =
      !!nextSchedule && nextSchedule.start === nextSchedule.end;
    setIsPickerVisible(false);
    setHasEqualTimes(isEmptyPeriod);
    if (!isEmptyPeriod) {
      onChange(nextSchedule);
    }
  }

  function openPicker(name: 'start' | 'end') {
    setEditedName(name);
    setIsPickerVisible(true);
  }

  return (
    <View style={styles.container}>
      <ListGroup>
        <ListRow
          icon="schedule"
          title={t('notifications.doNotDisturb.toggle')}
          subtitle={t('notifications.doNotDisturb.timeZoneNote')}
          control={
            <Toggle
              label={t('notifications.doNotDisturb.title')}
              value={schedule !== null}
              isDisabled={isOffline}
              onChange={isOn => submitSchedule(isOn ? DEFAULT_SCHEDULE : null)}
            />
          }
        />
        {schedule &&
          BOUNDARIES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`notifications.doNotDisturb.${name}`)}
              trailing={
                <AppText
                  variant="headline"
                  color={isOffline ? 'textSecondary' : 'primary'}
                >
                  {formatTime(toReferenceWallClock(schedule[name]))}
                </AppText>
              }
              hasChevron={!isOffline}
              onPress={isOffline ? undefined : () => openPicker(name)}
            />
          ))}
      </ListGroup>
      {hasEqualTimes && (
        <FieldError message={t('notifications.doNotDisturb.equalTimes')} />
      )}
      <DateTimePicker
        isVisible={isPickerVisible}
        mode="time"
        value={toReferenceWallClock(times[editedName])}
        locale={t('common.locale')}
        isDark={isDark}
        confirmLabel={t('common.confirm')}
        cancelLabel={t('common.cancel')}
        onConfirm={value =>
          submitSchedule({ ...times, [editedName]: getTimeOfDay(value) })
        }
        onCancel={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
