import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { EntryPointSummary } from '../../../../domain/api';
import { AppText, Banner, FieldError, Sheet } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { ServerButton } from '../ServerButton';
import { useManagerConsole } from '../useManagerConsole';
import { ControllerCredential } from './ControllerCredential';

interface ControllerSheetProps {
  /** The sheet is open while this is set. */
  entryPoint: EntryPointSummary | undefined;
  onClose(): void;
}

export function ControllerSheet({ entryPoint, onClose }: ControllerSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { enrolController } = useManagerConsole();
  const enrolment = useMutation({
    mutationFn: ({ id }: EntryPointSummary) => enrolController(id),
  });
  // Enrolment itself sets hasController, so the value from before it decides the wording.
  const isReplacing = (enrolment.variables ?? entryPoint)?.hasController;

  function closeSheet() {
    onClose();
    enrolment.reset();
  }

  return (
    <Sheet
      isVisible={entryPoint !== undefined}
      title={
        isReplacing
          ? t('manager.controller.replaceTitle')
          : t('manager.controller.connectTitle')
      }
      // The credential is shown once, so an accidental tap must not close the sheet.
      isDismissible={enrolment.isIdle || enrolment.isError}
      onClose={closeSheet}
    >
      {entryPoint && enrolment.isSuccess && (
        <ControllerCredential
          entryPoint={entryPoint}
          credential={enrolment.data.credential}
          onDone={closeSheet}
        />
      )}
      {entryPoint && !enrolment.isSuccess && (
        <>
          <AppText color="textSecondary">
            {t('manager.controller.introduction', { name: entryPoint.name })}
          </AppText>
          {isReplacing && (
            <Banner
              tone="warning"
              icon="warning"
              title={t('manager.controller.replaceWarning.title')}
              message={t('manager.controller.replaceWarning.message')}
            />
          )}
          <FieldError
            message={enrolment.error && getErrorMessage(enrolment.error)}
          />
          <ServerButton
            label={
              isReplacing
                ? t('manager.controller.replace')
                : t('manager.controller.create')
            }
            icon="vpn-key"
            variant={isReplacing ? 'danger' : 'primary'}
            isLoading={enrolment.isPending}
            onPress={() => enrolment.mutate(entryPoint)}
          />
        </>
      )}
    </Sheet>
  );
}
