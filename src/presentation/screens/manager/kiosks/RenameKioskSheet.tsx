import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Sheet } from '../../../components';
import { KioskNameField } from './KioskFields';
import { renameFormSchema, type KioskSheetProps } from './kioskForms';
import { useKioskMutation } from './useKiosks';

export function RenameKioskSheet({
  kiosk,
  isVisible,
  onClose,
}: KioskSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(renameFormSchema),
    values: { name: kiosk.name },
  });
  const nameController = useController({ control: form.control, name: 'name' });
  const renaming = useKioskMutation(
    (service, buildingId, name: string) =>
      service.renameKiosk(buildingId, kiosk.id, name),
    onClose,
  );
  const saveName = form.handleSubmit(({ name }) => renaming.mutate(name));

  function discardName() {
    form.reset();
    renaming.reset();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('kioskManager.rename.title')}
      hasUnsavedInput={nameController.fieldState.isDirty}
      onClose={discardName}
    >
      <AppText color="textSecondary">{t('kioskManager.name.hint')}</AppText>
      <KioskNameField
        {...nameController}
        requestError={renaming.errorMessage}
        onSubmit={saveName}
      />
      <Button
        label={t('common.save')}
        isLoading={renaming.isPending}
        onPress={() => saveName()}
      />
    </Sheet>
  );
}
