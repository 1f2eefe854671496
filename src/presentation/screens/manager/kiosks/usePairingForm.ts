import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { EntryPointSummary } from '../../../../domain/api';
import { hasErrorCode } from '../../../../domain/apiError';
import { DIGIT_CODE_LENGTH } from '../../../../domain/digitCode';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { pairingFormSchema } from './kioskSchemas';
import { useKioskConsole } from './useKioskConsole';

export const PAIRING_STEPS = ['code', 'entryPoint', 'pin'] as const;
export type PairingStep = (typeof PAIRING_STEPS)[number];
export type PairingForm = ReturnType<typeof usePairingForm>;

const EMPTY_VALUES = { pairingCode: '', entryPointId: '', name: '', pin: '' };

/** One form across three steps, so going back or retyping an expired code loses nothing. */
export function usePairingForm() {
  const { checkPairingCode, pairKiosk } = useKioskConsole();
  const getErrorMessage = useErrorMessage();
  const [step, setStep] = useState<PairingStep>('code');
  const { control, clearErrors, handleSubmit, setValue, trigger } = useForm({
    resolver: zodResolver(pairingFormSchema),
    defaultValues: EMPTY_VALUES,
  });
  const rules = { onChange: () => clearErrors() };
  const code = useController({ control, rules, name: 'pairingCode' });
  const entryPointId = useController({ control, rules, name: 'entryPointId' });
  const name = useController({ control, rules, name: 'name' });
  const pin = useController({ control, rules, name: 'pin' });
  const codeCheck = useMutation({
    mutationFn: checkPairingCode,
    onSuccess: () => setStep('entryPoint'),
  });
  const pairing = useMutation({
    mutationFn: pairKiosk,
    onError: returnToExpiredCode,
  });
  const requestError = codeCheck.error ?? pairing.error;
  const isPending = codeCheck.isPending || pairing.isPending;

  function changeCode(pairingCode: string) {
    code.field.onChange(pairingCode);
    codeCheck.reset();
    pairing.reset();
    if (pairingCode.length === DIGIT_CODE_LENGTH) {
      codeCheck.mutate(pairingCode);
    }
  }

  /** The name follows the entry point until the manager types another. */
  function selectEntryPoint(entryPoints: EntryPointSummary[], id: string) {
    const findName = (searchedId: string) =>
      entryPoints.find(entryPoint => entryPoint.id === searchedId)?.name ?? '';
    if (name.field.value === findName(entryPointId.field.value)) {
      setValue('name', findName(id));
    }
    entryPointId.field.onChange(id);
  }

  function returnToExpiredCode(error: Error) {
    if (hasErrorCode(error, 'pairing_code_invalid')) {
      setStep('code');
    }
  }

  async function submitStep() {
    if (step === 'code' && (await trigger('pairingCode'))) {
      codeCheck.mutate(code.field.value);
    }
    if (step === 'entryPoint' && (await trigger(['entryPointId', 'name']))) {
      setStep('pin');
    }
    if (step === 'pin' && !isPending) {
      await handleSubmit(values => pairing.mutate(values))();
    }
  }

  return {
    step,
    setStep,
    control,
    controllers: { code, entryPointId, pin },
    requestError: requestError && getErrorMessage(requestError),
    isPending,
    pairedKiosk: pairing.data,
    changeCode,
    selectEntryPoint,
    submitStep,
  };
}
