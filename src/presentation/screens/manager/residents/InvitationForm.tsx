import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { zResidentInvitation } from '../../../../domain/api';
import { useToast } from '../../../providers/ToastProvider';
import { useSheetForm } from '../FormSheet';
import { FormSubmit } from '../FormSubmit';
import { FormTextField } from '../FormTextField';
import { useManagerConsole } from '../useManagerConsole';
import { UnitField, unitLabelSchema } from './UnitField';

const { shape } = zResidentInvitation;
const schema = z.object({
  email: z.string().trim().pipe(shape.email),
  name: z.string().trim(),
  unitLabel: unitLabelSchema,
});

export function InvitationForm({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { inviteResident } = useManagerConsole();
  const form = useSheetForm({
    schema,
    defaultValues: { email: '', name: '', unitLabel: '' },
    errorFields: { already_member: 'email' },
    async saveValues(values) {
      const { email } = await inviteResident({
        ...values,
        name: values.name || null,
      });
      onClose();
      showToast(
        t('manager.residents.invitation.success', { email }),
        'success',
      );
    },
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('manager.residents.invitation.email')}
        invalidMessage={t('manager.residents.invitation.emailInvalid')}
        inputMode="email"
        autoCapitalize="none"
        onNext={() => form.setFocus('name')}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('manager.residents.invitation.name')}
        maxLength={shape.name.unwrap().unwrap().maxLength}
        autoCapitalize="words"
        onNext={() => form.setFocus('unitLabel')}
      />
      <UnitField control={form.control} name="unitLabel" />
      <FormSubmit form={form} label={t('manager.residents.invitation.send')} />
    </>
  );
}
