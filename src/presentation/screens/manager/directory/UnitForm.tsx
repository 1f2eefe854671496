import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { type UnitSummary, zNewUnit } from '../../../../domain/api';
import { DeleteConfirmation } from '../DeleteConfirmation';
import { FieldHint } from '../FieldHint';
import { useSheetForm } from '../FormSheet';
import { FormSubmit } from '../FormSubmit';
import { FormTextField } from '../FormTextField';
import { ServerButton } from '../ServerButton';
import { useManagerConsole } from '../useManagerConsole';

const { shape } = zNewUnit;
const schema = z.object({
  label: z.string().trim().pipe(shape.label),
  directoryName: z.string().trim().pipe(shape.directoryName),
});

interface UnitFormProps {
  /** Omit it to add a unit. */
  unit?: UnitSummary;
  onClose(): void;
}

export function UnitForm({ unit, onClose }: UnitFormProps) {
  const { t } = useTranslation();
  const { createUnit, updateUnit } = useManagerConsole();
  const form = useSheetForm({
    schema,
    defaultValues: {
      label: unit?.label ?? '',
      directoryName: unit?.directoryName ?? '',
    },
    errorFields: { unit_label_taken: 'label' },
    async saveValues(values) {
      await (unit ? updateUnit(unit.id, values) : createUnit(values));
      onClose();
    },
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="label"
        label={t('manager.unitField.label')}
        invalidMessage={t('manager.unitField.required')}
        maxLength={shape.label.maxLength}
        autoCapitalize="characters"
        onNext={() => form.setFocus('directoryName')}
      />
      <FormTextField
        control={form.control}
        name="directoryName"
        label={t('manager.directory.form.name')}
        placeholder={t('manager.directory.form.nameExample')}
        invalidMessage={t('manager.directory.form.nameRequired')}
        maxLength={shape.directoryName.maxLength}
        autoCapitalize="words"
        onSubmitEditing={form.submitForm}
      />
      <FieldHint text={t('manager.directory.form.nameHint')} />
      <FormSubmit
        form={form}
        label={unit ? t('common.save') : t('manager.directory.form.add')}
      />
      {unit && <DeleteUnitButton unit={unit} onClose={onClose} />}
    </>
  );
}

function DeleteUnitButton({ unit, onClose }: Required<UnitFormProps>) {
  const { t } = useTranslation();
  const { deleteUnit } = useManagerConsole();
  const [isConfirming, setIsConfirming] = useState(false);
  const isOccupied = unit.activeResidentCount + unit.invitedResidentCount > 0;

  return (
    <>
      <ServerButton
        label={t('manager.directory.deletion.action')}
        icon="delete-outline"
        variant="dangerTonal"
        isDisabled={isOccupied}
        onPress={() => setIsConfirming(true)}
      />
      {isOccupied && <FieldHint text={t('errors.unit_occupied')} />}
      <DeleteConfirmation
        isVisible={isConfirming}
        icon="delete-outline"
        title={t('manager.directory.deletion.title', { label: unit.label })}
        message={t('manager.directory.deletion.message')}
        confirmLabel={t('common.delete')}
        successMessage={t('manager.directory.deletion.success')}
        deleteItem={() => deleteUnit(unit.id).then(onClose)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
