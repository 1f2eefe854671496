import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { AccessLogParameters } from '../../../../domain/accessLogFilter';
import type { WallClock } from '../../../../domain/wallClock';
import { usePlatform } from '../../../hooks/usePlatform';
import { resolveLanguage } from '../../../i18n';
import { TabAction } from '../TabAction';
import { useErrorToast } from '../useErrorToast';
import { useManagerConsole } from '../useManagerConsole';

interface ExportButtonProps {
  parameters: AccessLogParameters;
  now: WallClock;
  isDisabled: boolean;
}

export function ExportButton({
  parameters,
  now,
  isDisabled,
}: ExportButtonProps) {
  const { t, i18n } = useTranslation();
  const { sharing } = usePlatform();
  const { exportAccessLog } = useManagerConsole();
  const share = useMutation({
    async mutationFn() {
      const language = resolveLanguage([i18n.language]);
      await sharing.shareFile({
        name: t('manager.accessLog.fileName', { date: now.slice(0, 10) }),
        mimeType: 'text/csv',
        content: await exportAccessLog(parameters, language),
      });
    },
    onError: useErrorToast(),
  });

  return (
    <TabAction
      label={t('manager.accessLog.export')}
      icon="ios-share"
      variant="surface"
      isDisabled={isDisabled}
      isLoading={share.isPending}
      onPress={() => share.mutate()}
    />
  );
}
