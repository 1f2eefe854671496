import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type AccessLogPeriod,
  PERIOD_PRESETS,
  type PeriodPreset,
} from '../../../../domain/accessLogFilter';
import { getStartOfDay, type WallClock } from '../../../../domain/wallClock';
import { Button, Field, OptionList } from '../../../components';
import { SPACING } from '../../../constants';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { usePlatform } from '../../../hooks/usePlatform';
import { useTheme } from '../../../providers/ThemeProvider';

const KINDS = [...PERIOD_PRESETS, 'custom'] as const;

interface PeriodPickerProps {
  period: AccessLogPeriod;
  now: WallClock;
  onSelect(period: AccessLogPeriod): void;
}

export function PeriodPicker({ period, now, onSelect }: PeriodPickerProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(period);
  const today = getStartOfDay(now);

  function selectKind(kind: PeriodPreset | 'custom') {
    if (kind === 'custom') {
      setDraft({ firstDay: today, lastDay: today, ...draft, kind });
    } else {
      onSelect({ kind });
    }
  }

  return (
    <>
      <OptionList
        title={t('manager.accessLog.period.title')}
        options={KINDS.map(kind => ({
          value: kind,
          label: t(`manager.accessLog.period.${kind}`),
        }))}
        value={draft.kind === 'around' ? null : draft.kind}
        onChange={selectKind}
      />
      {draft.kind === 'custom' && (
        <>
          <View style={styles.days}>
            <DayField
              label={t('manager.accessLog.period.firstDay')}
              value={draft.firstDay}
              now={now}
              onChange={firstDay =>
                setDraft({
                  ...draft,
                  firstDay,
                  lastDay: firstDay > draft.lastDay ? firstDay : draft.lastDay,
                })
              }
            />
            <DayField
              label={t('manager.accessLog.period.lastDay')}
              value={draft.lastDay}
              now={now}
              onChange={lastDay =>
                setDraft({
                  ...draft,
                  lastDay,
                  firstDay: lastDay < draft.firstDay ? lastDay : draft.firstDay,
                })
              }
            />
          </View>
          <Button
            label={t('manager.accessLog.period.apply')}
            onPress={() => onSelect(draft)}
          />
        </>
      )}
    </>
  );
}

interface DayFieldProps {
  label: string;
  value: WallClock;
  now: WallClock;
  onChange(day: WallClock): void;
}

function DayField({ label, value, now, onChange }: DayFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const { isDark } = useTheme();
  const date = useDateFormatter().formatDate(value, now);
  const [isPicking, setIsPicking] = useState(false);

  function confirmDay(pickedValue: WallClock) {
    setIsPicking(false);
    onChange(getStartOfDay(pickedValue));
  }

  return (
    <View style={styles.day}>
      <Field label={label}>
        <Button
          label={date}
          aria-label={`${label}, ${date}`}
          icon="event"
          variant="tonal"
          size="compact"
          onPress={() => setIsPicking(true)}
        />
      </Field>
      <DateTimePicker
        isVisible={isPicking}
        mode="date"
        value={value}
        maximumValue={now}
        locale={t('common.locale')}
        isDark={isDark}
        confirmLabel={t('common.confirm')}
        cancelLabel={t('common.cancel')}
        onConfirm={confirmDay}
        onCancel={() => setIsPicking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: SPACING.md },
  day: { flex: 1 },
});
