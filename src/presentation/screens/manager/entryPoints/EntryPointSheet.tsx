import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { type EntryPointSummary, zNewEntryPoint } from '../../../../domain/api';
import { TilePicker } from '../../../components';
import { ENTRY_POINT_ICONS } from '../../../constants';
import { FormSheet, useSheetForm } from '../FormSheet';
import { FormSubmit } from '../FormSubmit';
import { FormTextField } from '../FormTextField';
import { useManagerConsole } from '../useManagerConsole';

const { shape } = zNewEntryPoint;
const schema = zNewEntryPoint.extend({
  name: z.string().trim().pipe(shape.name),
});

interface EntryPointFormProps {
  /** Omit it to add an entry point. */
  entryPoint?: EntryPointSummary;
  onClose(): void;
}

export function EntryPointSheet({
  isVisible,
  ...formProps
}: EntryPointFormProps & { isVisible: boolean }) {
  const { t } = useTranslation();
  const title = formProps.entryPoint
    ? t('manager.entryPoints.form.editTitle')
    : t('manager.entryPoints.form.addTitle');
  return (
    <FormSheet isVisible={isVisible} title={title} onClose={formProps.onClose}>
      <EntryPointForm {...formProps} />
    </FormSheet>
  );
}

function EntryPointForm({ entryPoint, onClose }: EntryPointFormProps) {
  const { t } = useTranslation();
  const { createEntryPoint, updateEntryPoint } = useManagerConsole();
  const form = useSheetForm({
    schema,
    defaultValues: {
      name: entryPoint?.name ?? '',
      kind: entryPoint?.kind ?? 'door',
    },
    errorFields: { entry_point_name_taken: 'name' },
    async saveValues(values) {
      await (entryPoint
        ? updateEntryPoint(entryPoint.id, values)
        : createEntryPoint(values));
      onClose();
    },
  });
  const kindField = useController({
    control: form.control,
    name: 'kind',
  }).field;

  return (
    <>
      <TilePicker
        label={t('manager.entryPoints.form.kind')}
        options={shape.kind.options.map(kind => ({
          value: kind,
          label: t(`common.entryPointKind.${kind}`),
          icon: ENTRY_POINT_ICONS[kind],
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('manager.entryPoints.form.name')}
        placeholder={t(`manager.entryPoints.form.example.${kindField.value}`)}
        invalidMessage={t('manager.entryPoints.form.nameRequired')}
        maxLength={shape.name.maxLength}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <FormSubmit
        form={form}
        label={
          entryPoint ? t('common.save') : t('manager.entryPoints.form.add')
        }
      />
    </>
  );
}
