import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPlan } from '../../../../domain/api';
import type { UploadableFile } from '../../../../domain/platform/files';
import {
  canApplyImport,
  countInvitations,
} from '../../../../domain/residentImport';
import { BackHeader, FieldError, Screen } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { usePlatform } from '../../../hooks/usePlatform';
import type { RootScreenProps } from '../../../navigation/rootStack';
import { useToast } from '../../../providers/ToastProvider';
import { ServerButton } from '../ServerButton';
import { useManagerConsole } from '../useManagerConsole';
import { ImportInstructions } from './ImportInstructions';
import { ImportPreview } from './ImportPreview';
import { ImportProblems } from './ImportProblems';

interface Preview {
  file: UploadableFile;
  plan: ImportPlan;
}

export function ResidentImportScreen({
  navigation,
}: RootScreenProps<'ResidentImport'>) {
  const { t } = useTranslation();
  const { documentPicker } = usePlatform();
  const { importResidents, previewImport } = useManagerConsole();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [preview, setPreview] = useState<Preview>();

  const submission = useMutation({
    mutationFn: importResidents,
    onSuccess: plan =>
      showToast(
        t('manager.import.success', { count: countInvitations(plan) }),
        'success',
      ),
  });
  const selection = useMutation({
    async mutationFn() {
      const file = await documentPicker.pickCsvFile();
      if (file) {
        // A refused file must not leave the previous one ready to import.
        setPreview(undefined);
        submission.reset();
        setPreview({ file, plan: await previewImport(file) });
      }
    },
  });
  const error = selection.error ?? submission.error;
  const importableFile =
    preview && canApplyImport(preview.plan) && preview.file;

  const footer = (
    <>
      <FieldError message={error && getErrorMessage(error)} />
      {importableFile && (
        <ServerButton
          label={t('manager.import.confirm')}
          isLoading={submission.isPending}
          onPress={() =>
            submission.mutate(importableFile, {
              onSuccess: () => navigation.goBack(),
            })
          }
        />
      )}
      <ServerButton
        label={
          preview
            ? t('manager.import.chooseAnother')
            : t('manager.import.choose')
        }
        icon={importableFile ? undefined : 'upload-file'}
        variant={importableFile ? 'link' : 'primary'}
        size={importableFile ? 'compact' : 'regular'}
        isLoading={selection.isPending}
        isDisabled={submission.isPending}
        onPress={() => selection.mutate()}
      />
    </>
  );

  return (
    <Screen
      header={
        <BackHeader
          title={t('manager.import.title')}
          onBack={navigation.goBack}
        />
      }
      footer={footer}
      isScrollable={!preview}
    >
      <ImportContent preview={preview} />
    </Screen>
  );
}

function ImportContent({ preview }: { preview: Preview | undefined }) {
  if (!preview) {
    return <ImportInstructions />;
  }
  const { file, plan } = preview;
  return plan.problems.length > 0 ? (
    <ImportProblems fileName={file.name} problems={plan.problems} />
  ) : (
    <ImportPreview fileName={file.name} plan={plan} />
  );
}
