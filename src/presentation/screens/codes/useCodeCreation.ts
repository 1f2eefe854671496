import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { hasErrorCode } from '../../../domain/apiError';
import { useContainer } from '../../hooks/useContainer';
import { useCurrentBuilding } from '../../hooks/useCurrentBuilding';
import type { CodeFormValues } from './CodeForm';

/**
 * Repeats one request id until a response arrives. The server replaces the code of a repeated id,
 * so a lost response leaves no active code that nobody has seen.
 */
export function useCodeCreation() {
  const { accessCodes, platform } = useContainer();
  const buildingId = useCurrentBuilding().id;
  const lastAttempt = useRef<{ requestId: string; attemptNumber: number }>(
    null,
  );

  return useMutation({
    mutationFn(values: CodeFormValues) {
      lastAttempt.current = {
        requestId:
          lastAttempt.current?.requestId ??
          platform.cryptography.generateUuid(),
        attemptNumber: (lastAttempt.current?.attemptNumber ?? 0) + 1,
      };
      return accessCodes.service.createCode(buildingId, {
        ...values,
        ...lastAttempt.current,
      });
    },
    onSettled(_createdCode, error) {
      if (!error || hasErrorCode(error, 'code_request_superseded')) {
        lastAttempt.current = null;
      }
      platform.haptics.playPattern(error ? 'error' : 'success');
      void accessCodes.invalidateCodes(buildingId);
    },
  });
}
