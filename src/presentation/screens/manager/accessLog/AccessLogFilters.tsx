import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type {
  AccessLogFilter,
  AccessLogPeriod,
} from '../../../../domain/accessLogFilter';
import type { WallClock } from '../../../../domain/wallClock';
import { type Option, OptionSheet, Pill, Sheet } from '../../../components';
import { ENTRY_POINT_ICONS, SPACING } from '../../../constants';
import { useEntryPoints } from '../../../hooks/useEntryPoints';
import { createDateFormatter } from '../../../i18n/dateFormatter';
import { PeriodPicker } from './PeriodPicker';

const ALL_ENTRY_POINTS = 'all';

function describePeriod(t: TFunction, period: AccessLogPeriod, now: WallClock) {
  const { formatDate, formatTime } = createDateFormatter(t);
  switch (period.kind) {
    case 'around':
      return t('manager.accessLog.period.around', {
        date: formatDate(period.time, now),
        time: formatTime(period.time),
      });
    case 'custom':
      return [...new Set([period.firstDay, period.lastDay])]
        .map(day => formatDate(day, now))
        .join(' – ');
    default:
      return t(`manager.accessLog.period.${period.kind}`);
  }
}

interface AccessLogFiltersProps {
  filter: AccessLogFilter;
  now: WallClock;
  onChange(filter: AccessLogFilter): void;
}

export function AccessLogFilters({
  filter,
  now,
  onChange,
}: AccessLogFiltersProps) {
  const { t } = useTranslation();
  const entryPoints = useEntryPoints().data ?? [];
  const [openSheet, setOpenSheet] = useState<'period' | 'entryPoint'>();
  const closeSheet = () => setOpenSheet(undefined);
  const selectedValue = filter.entryPointId ?? ALL_ENTRY_POINTS;
  const options: Option<string>[] = [
    {
      value: ALL_ENTRY_POINTS,
      label: t('manager.accessLog.allEntryPoints'),
      icon: 'apartment',
    },
    ...entryPoints.map(({ id, name, kind }) => ({
      value: id,
      label: name,
      icon: ENTRY_POINT_ICONS[kind],
    })),
  ];

  function selectPeriod(period: AccessLogPeriod) {
    onChange({ ...filter, period });
    closeSheet();
  }

  function selectEntryPoint(value: string) {
    onChange({
      ...filter,
      entryPointId: value === ALL_ENTRY_POINTS ? undefined : value,
    });
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.pills}
      >
        <Pill
          isSelected
          icon="event"
          label={describePeriod(t, filter.period, now)}
          onPress={() => setOpenSheet('period')}
        />
        <Pill
          isSelected={selectedValue !== ALL_ENTRY_POINTS}
          trailingIcon="expand-more"
          // An alert can refer to an entry point that has since been deleted.
          label={
            options.find(({ value }) => value === selectedValue)?.label ??
            t('manager.accessLog.oneEntryPoint')
          }
          onPress={() => setOpenSheet('entryPoint')}
        />
      </ScrollView>
      <Sheet
        isVisible={openSheet === 'period'}
        title={t('manager.accessLog.period.title')}
        onClose={closeSheet}
      >
        <PeriodPicker
          period={filter.period}
          now={now}
          onSelect={selectPeriod}
        />
      </Sheet>
      <OptionSheet
        isVisible={openSheet === 'entryPoint'}
        title={t('manager.entryPoints.detail.title')}
        options={options}
        value={selectedValue}
        onChange={selectEntryPoint}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg },
  pills: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
