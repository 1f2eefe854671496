import { useQuery } from '@tanstack/react-query';
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { type UnitSummary, zNewUnit } from '../../../../domain/api';
import { Pill } from '../../../components';
import { CONTENT_INSET, SPACING } from '../../../constants';
import { FieldHint } from '../FieldHint';
import { FormTextField } from '../FormTextField';
import { useManagerConsole } from '../useManagerConsole';
import { useSearchMatches } from '../useSearchMatches';

const MAX_SUGGESTION_COUNT = 12;

export const unitLabelSchema = z.string().trim().pipe(zNewUnit.shape.label);

const getUnitLabel = (unit: UnitSummary) => unit.label;

interface UnitFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
}

/** Suggests the directory's units, and says when the typed label would add a new one. */
export function UnitField<Values extends FieldValues>(
  controllerProps: UnitFieldProps<Values>,
) {
  const { t } = useTranslation();
  const { field } = useController(controllerProps);
  const label: string = field.value.trim();
  const units = useQuery(useManagerConsole().unitsQuery).data;
  const matches = useSearchMatches(units, getUnitLabel, label);
  const selectedUnit = matches.find(
    unit => unit.label.toLowerCase() === label.toLowerCase(),
  );

  return (
    <>
      <FormTextField
        {...controllerProps}
        label={t('manager.unitField.label')}
        invalidMessage={t('manager.unitField.required')}
        maxLength={zNewUnit.shape.label.maxLength}
        autoCapitalize="characters"
      />
      {units && label !== '' && !selectedUnit && (
        <FieldHint text={t('manager.unitField.new', { label })} />
      )}
      {matches.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('manager.unitField.suggestions')}
          style={styles.suggestions}
        >
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.pills}
          >
            {matches.slice(0, MAX_SUGGESTION_COUNT).map(unit => (
              <Pill
                key={unit.id}
                role="radio"
                variant="tonal"
                label={unit.label}
                isSelected={unit === selectedUnit}
                onPress={() => field.onChange(unit.label)}
              />
            ))}
          </ScrollView>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    marginTop: -SPACING.md,
    marginBottom: -SPACING.xs,
    marginHorizontal: -CONTENT_INSET,
  },
  pills: { gap: SPACING.sm, paddingHorizontal: CONTENT_INSET },
});
