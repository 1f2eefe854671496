import { zodResolver } from '@hookform/resolvers/zod';
import { useImperativeHandle, type Ref } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import {
  zAccessCodeCategory,
  zAccessCodeCreate,
  type EntryPointSummary,
} from '../../../domain/api';
import { findWindowError, getPresetWindow } from '../../../domain/codeWindow';
import { TextField, TilePicker } from '../../components';
import { SPACING } from '../../constants';
import { CATEGORY_ICONS } from './codeAppearance';
import { EntryPointPicker } from './EntryPointPicker';
import { useBuildingTime } from './useBuildingTime';
import { UseCountStepper } from './UseCountStepper';
import { WindowPicker } from './WindowPicker';

const labelSchema = zAccessCodeCreate.shape.label;

/** An empty label is valid here, and is sent as the category's name. */
const codeFormSchema = zAccessCodeCreate
  .omit({ requestId: true, attemptNumber: true })
  .extend({ label: labelSchema.or(z.literal('')) });

export type CodeFormValues = z.infer<typeof codeFormSchema>;

export interface CodeFormHandle {
  submitForm(): Promise<void>;
}

interface CodeFormProps {
  ref: Ref<CodeFormHandle>;
  entryPoints: EntryPointSummary[];
  onLabelChange(label: string): void;
  onSubmit(values: CodeFormValues): void;
}

function getDefaultEntryPointIds(entryPoints: EntryPointSummary[]): string[] {
  const entryPoint =
    entryPoints.find(({ kind }) => kind === 'door') ?? entryPoints[0];
  return entryPoint ? [entryPoint.id] : [];
}

export function CodeForm({
  ref,
  entryPoints,
  onLabelChange,
  onSubmit,
}: CodeFormProps) {
  const { t } = useTranslation();
  const { now } = useBuildingTime();
  const { control, handleSubmit, formState } = useForm<CodeFormValues>({
    resolver: zodResolver(codeFormSchema),
    defaultValues: {
      category: 'delivery',
      label: '',
      entryPointIds: getDefaultEntryPointIds(entryPoints),
      window: getPresetWindow('twoHours', now),
      maxUses: 1,
    },
  });
  const category = useController({ control, name: 'category' }).field;
  const label = useController({ control, name: 'label' }).field;
  const entryPointIds = useController({ control, name: 'entryPointIds' }).field;
  const codeWindow = useController({ control, name: 'window' }).field;
  const maxUses = useController({ control, name: 'maxUses' }).field;
  // Checked outside the schema, since a window becomes invalid as time passes.
  const windowError = findWindowError(codeWindow.value, now);
  const defaultLabel = t(`codes.defaultLabel.${category.value}`);

  function submitValues(values: CodeFormValues) {
    if (!windowError) {
      onSubmit({ ...values, label: values.label.trim() || defaultLabel });
    }
  }

  useImperativeHandle(ref, () => ({ submitForm: handleSubmit(submitValues) }));

  return (
    <View style={styles.form}>
      <TilePicker
        label={t('codes.form.category')}
        options={zAccessCodeCategory.options.map(value => ({
          value,
          label: t(`codes.category.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={category.value}
        onChange={category.onChange}
      />
      <TextField
        label={t('codes.form.label')}
        placeholder={defaultLabel}
        value={label.value}
        onChangeText={text => {
          label.onChange(text);
          onLabelChange(text);
        }}
        maxLength={labelSchema.maxLength ?? undefined}
        hasCounter
        enterKeyHint="done"
      />
      <EntryPointPicker
        entryPoints={entryPoints}
        value={entryPointIds.value}
        onChange={entryPointIds.onChange}
        error={
          formState.errors.entryPointIds && t('codes.form.entryPointRequired')
        }
      />
      <WindowPicker
        value={codeWindow.value}
        onChange={codeWindow.onChange}
        now={now}
        error={windowError && t(`errors.${windowError}`)}
      />
      <UseCountStepper value={maxUses.value} onChange={maxUses.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
});
