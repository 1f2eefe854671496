import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zKioskPinChange, type ManagedKiosk } from '../../../../domain/api';
import { useToast } from '../../../providers/ToastProvider';
import { FieldHint } from '../FieldHint';
import { useSheetForm } from '../FormSheet';
import { FormSubmit } from '../FormSubmit';
import { FormTextField } from '../FormTextField';
import { DigitsField } from './DigitsField';
import { MAX_NAME_LENGTH, renameFormSchema } from './kioskSchemas';
import { useKioskConsole } from './useKioskConsole';

interface KioskFormProps {
  kiosk: ManagedKiosk;
  onSaved(): void;
}

export function RenameKioskForm({ kiosk, onSaved }: KioskFormProps) {
  const { t } = useTranslation();
  const { renameKiosk } = useKioskConsole();
  const form = useSheetForm({
    schema: renameFormSchema,
    defaultValues: { name: kiosk.name },
    async saveValues({ name }) {
      await renameKiosk(kiosk.id, name);
      onSaved();
    },
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('kioskManager.name.label')}
        invalidMessage={t('kioskManager.name.required')}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <FieldHint text={t('kioskManager.name.hint')} />
      <FormSubmit form={form} label={t('common.save')} />
    </>
  );
}

export function ChangePinForm({ kiosk, onSaved }: KioskFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { changePin } = useKioskConsole();
  const form = useSheetForm({
    schema: zKioskPinChange,
    defaultValues: { pin: '' },
    async saveValues({ pin }) {
      await changePin(kiosk.id, pin);
      onSaved();
      showToast(t('kioskManager.pin.changed'), 'success');
    },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'pin',
  });

  return (
    <>
      <DigitsField
        label={t('kiosk.pin.title')}
        value={field.value}
        isIncomplete={fieldState.invalid}
        onChangeText={field.onChange}
        onSubmitEditing={form.submitForm}
      />
      <FieldHint text={t('kioskManager.pin.changeHint')} />
      <FormSubmit form={form} label={t('common.save')} />
    </>
  );
}
