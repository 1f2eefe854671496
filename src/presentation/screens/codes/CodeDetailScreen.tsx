import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { applyExpiry } from '../../../domain/accessCodes';
import {
  BackHeader,
  Button,
  Confirmation,
  QueryPlaceholder,
  Screen,
} from '../../components';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useContainer } from '../../hooks/useContainer';
import { useCurrentBuilding } from '../../hooks/useCurrentBuilding';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { RootScreenProps } from '../../navigation/rootStack';
import { CodeSummary } from './CodeSummary';
import { CodeUseHistory } from './CodeUseHistory';
import { useBuildingTime } from './useBuildingTime';
import { useCodeRevocation } from './useCodeRevocation';

export function CodeDetailScreen({
  navigation,
  route,
}: RootScreenProps<'CodeDetail'>) {
  const { codeId } = route.params;
  const { t } = useTranslation();
  const { getDetailOptions } = useContainer().accessCodes;
  const query = useQuery(getDetailOptions(useCurrentBuilding().id, codeId));
  const revocation = useCodeRevocation(codeId);
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const time = useBuildingTime();
  const [isConfirming, setIsConfirming] = useState(false);
  const accessCode = query.data && applyExpiry(query.data, time.nowMs);

  function openConfirmation() {
    revocation.reset();
    setIsConfirming(true);
  }

  function closeConfirmation() {
    setIsConfirming(false);
  }

  return (
    <Screen
      header={
        <BackHeader
          title={t('codes.detail.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        accessCode?.status === 'active' && (
          <Button
            label={t('codes.revoke.button')}
            icon="block"
            variant="dangerTonal"
            isDisabled={isOffline}
            onPress={openConfirmation}
          />
        )
      }
    >
      <OfflineBanner updatedAtMs={query.dataUpdatedAt} />
      {accessCode ? (
        <>
          <CodeSummary accessCode={accessCode} time={time} />
          <CodeUseHistory accessCode={accessCode} />
        </>
      ) : (
        <QueryPlaceholder query={query} />
      )}
      <Confirmation
        isVisible={isConfirming}
        isDestructive
        icon="block"
        title={t('codes.revoke.title', { label: accessCode?.label })}
        message={t('codes.revoke.message')}
        confirmLabel={t('codes.revoke.action')}
        isLoading={revocation.isPending}
        error={revocation.error && getErrorMessage(revocation.error)}
        onConfirm={() =>
          revocation.mutate(undefined, { onSuccess: closeConfirmation })
        }
        onCancel={closeConfirmation}
      />
    </Screen>
  );
}
