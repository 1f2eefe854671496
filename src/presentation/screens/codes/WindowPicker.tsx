import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  findWindowPreset,
  getPresetWindow,
  getWindowBounds,
  setWindowEnd,
  setWindowStart,
  WINDOW_PRESETS,
  type CodeWindow,
} from '../../../domain/codeWindow';
import type { WallClock } from '../../../domain/wallClock';
import { AppText, Field, Pill, Touchable } from '../../components';
import { CORNER_RADIUS, SPACING, type ThemeColors } from '../../constants';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePlatform } from '../../hooks/usePlatform';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useTheme } from '../../providers/ThemeProvider';
import { PillGroup } from './PillGroup';

const MIN_BOUND_WIDTH = 130;
const BOUNDS = ['start', 'end'] as const;
type Bound = (typeof BOUNDS)[number];

interface WindowPickerProps {
  value: CodeWindow;
  now: WallClock;
  error: string | null;
  onChange(codeWindow: CodeWindow): void;
}

export function WindowPicker({
  value,
  now,
  error,
  onChange,
}: WindowPickerProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { formatDay, formatShortTime } = useDateFormatter();
  const { DateTimePicker } = usePlatform();
  const flexBasis = MIN_BOUND_WIDTH * useWindowDimensions().fontScale;
  // Holds the time at opening, or each new minute would reset the wheels of the open picker.
  const [edit, setEdit] = useState<{
    bound: Bound;
    openedAt: WallClock;
  } | null>(null);
  const bounds = getWindowBounds(value, now);
  const selectedPreset = findWindowPreset(value, now);

  function describeBound(time: WallClock) {
    return time === now
      ? t('codes.form.now')
      : t('common.time.dayAndTime', {
          day: formatDay(time, now),
          time: formatShortTime(time),
        });
  }

  function confirmBound(pickedValue: WallClock) {
    setEdit(null);
    onChange(
      edit?.bound === 'start'
        ? setWindowStart(value, pickedValue, now)
        : setWindowEnd(value, pickedValue),
    );
  }

  return (
    <Field label={t('codes.form.window')} error={error}>
      <PillGroup role="radiogroup" aria-label={t('codes.form.window')}>
        {WINDOW_PRESETS.map(preset => (
          <Pill
            key={preset}
            role="radio"
            variant="tonal"
            isStretched
            label={t(`codes.presets.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(getPresetWindow(preset, now))}
          />
        ))}
      </PillGroup>
      <View style={styles.bounds}>
        {BOUNDS.map(bound => (
          <Touchable
            key={bound}
            onPress={() => setEdit({ bound, openedAt: now })}
            style={[
              styles.bound,
              { flexBasis },
              bound === 'end' && error !== null && styles.invalidBound,
            ]}
          >
            <AppText variant="caption" color="textSecondary">
              {t(`codes.bounds.${bound}`)}
            </AppText>
            <AppText variant="pill">{describeBound(bounds[bound])}</AppText>
          </Touchable>
        ))}
      </View>
      <DateTimePicker
        isVisible={edit !== null}
        mode="datetime"
        value={edit ? getWindowBounds(value, edit.openedAt)[edit.bound] : now}
        minimumValue={edit?.openedAt}
        locale={t('common.locale')}
        isDark={isDark}
        confirmLabel={t('common.confirm')}
        cancelLabel={t('common.cancel')}
        onConfirm={confirmBound}
        onCancel={() => setEdit(null)}
      />
    </Field>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    bounds: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACING.sm,
      marginTop: SPACING.xs,
    },
    bound: {
      flexGrow: 1,
      paddingLeft: 14,
      paddingRight: SPACING.xs,
      paddingVertical: 10,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: CORNER_RADIUS.control,
    },
    invalidBound: { borderColor: colors.error },
  });
