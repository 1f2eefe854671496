import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useContainer } from '../../hooks/useContainer';
import { useCurrentBuilding } from '../../hooks/useCurrentBuilding';
import { useToast } from '../../providers/ToastProvider';

export function useCodeRevocation(codeId: string) {
  const { t } = useTranslation();
  const { accessCodes } = useContainer();
  const buildingId = useCurrentBuilding().id;
  const showToast = useToast();

  return useMutation({
    mutationFn: () => accessCodes.service.revokeCode(buildingId, codeId),
    async onSuccess({ label }) {
      showToast(t('codes.revoke.done', { label }));
      await accessCodes.invalidateCodes(buildingId);
    },
  });
}
