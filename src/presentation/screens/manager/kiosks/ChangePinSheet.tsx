import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zKioskPinChange } from '../../../../domain/api';
import { AppText, Button, Sheet } from '../../../components';
import { useToast } from '../../../providers/ToastProvider';
import { KioskPinField } from './KioskFields';
import type { KioskSheetProps } from './kioskForms';
import { useKioskMutation } from './useKiosks';

export function ChangePinSheet({ kiosk, isVisible, onClose }: KioskSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(zKioskPinChange),
    defaultValues: { pin: '' },
  });
  const pinController = useController({ control: form.control, name: 'pin' });
  const change = useKioskMutation(
    (service, buildingId, pin: string) =>
      service.changePin(buildingId, kiosk.id, pin),
    () => {
      showToast(t('kioskManager.pin.changed'), 'success');
      closeSheet();
    },
  );
  const savePin = form.handleSubmit(({ pin }) => change.mutate(pin));

  function closeSheet() {
    form.reset();
    change.reset();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('kioskManager.pin.change')}
      onClose={closeSheet}
    >
      <AppText color="textSecondary">
        {t('kioskManager.pin.changeHint')}
      </AppText>
      <KioskPinField
        {...pinController}
        requestError={change.errorMessage}
        onSubmit={savePin}
      />
      <Button
        label={t('common.save')}
        isLoading={change.isPending}
        onPress={() => savePin()}
      />
    </Sheet>
  );
}
