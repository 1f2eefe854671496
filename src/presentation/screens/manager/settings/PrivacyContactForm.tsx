import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { zBuildingSettingsChanges } from '../../../../domain/api';
import { AppText } from '../../../components';
import { useSheetForm } from '../FormSheet';
import { FormSubmit } from '../FormSubmit';
import { FormTextField } from '../FormTextField';
import { useManagerConsole } from '../useManagerConsole';

const schema = z.object({
  privacyContact: zBuildingSettingsChanges.shape.privacyContact
    .unwrap()
    .unwrap(),
});

interface PrivacyContactFormProps {
  privacyContact: string;
  onClose(): void;
}

export function PrivacyContactForm({
  privacyContact,
  onClose,
}: PrivacyContactFormProps) {
  const { t } = useTranslation();
  const { updateSettings } = useManagerConsole();
  const form = useSheetForm({
    schema,
    defaultValues: { privacyContact },
    async saveValues(values) {
      await updateSettings(values);
      onClose();
    },
  });

  return (
    <>
      <AppText color="textSecondary">
        {t('manager.settings.privacyContact.message')}
      </AppText>
      <FormTextField
        control={form.control}
        name="privacyContact"
        label={t('manager.settings.privacyContact.label')}
        maxLength={schema.shape.privacyContact.maxLength}
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <FormSubmit form={form} label={t('common.save')} />
    </>
  );
}
