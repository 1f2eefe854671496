import { useTranslation } from 'react-i18next';
import type { EntryPointSummary } from '../../../../domain/api';
import { DigitCodeField, Field, OptionList } from '../../../components';
import { ENTRY_POINT_ICONS } from '../../../constants';
import { KioskNameField, KioskPinField } from './KioskFields';
import type { PairingForm } from './usePairingForm';

interface PairingStepFieldsProps {
  form: PairingForm;
  entryPoints: EntryPointSummary[];
}

export function PairingStepFields({
  form,
  entryPoints,
}: PairingStepFieldsProps) {
  const { t } = useTranslation();
  const { code, entryPointId, name, pin } = form.controllers;

  switch (form.step) {
    case 'code': {
      const error = code.fieldState.invalid
        ? t('kioskManager.digitsRequired')
        : form.requestError;
      return (
        <Field label={t('kioskManager.pairing.codeLabel')} error={error}>
          <DigitCodeField
            label={t('kioskManager.pairing.codeLabel')}
            value={code.field.value}
            hasError={Boolean(error)}
            autoComplete="off"
            autoFocus
            onChangeText={form.changeCode}
          />
        </Field>
      );
    }
    case 'entryPoint':
      return (
        <>
          <Field
            label={t('kioskManager.entryPoint')}
            error={
              entryPointId.fieldState.invalid
                ? t('kioskManager.pairing.entryPointRequired')
                : null
            }
          >
            <OptionList
              title={t('kioskManager.entryPoint')}
              options={entryPoints.map(entryPoint => ({
                value: entryPoint.id,
                label: entryPoint.name,
                description: entryPoint.enabled
                  ? undefined
                  : t('kioskManager.pairing.disabledEntryPoint'),
                icon: ENTRY_POINT_ICONS[entryPoint.kind],
              }))}
              value={entryPointId.field.value}
              onChange={id => form.selectEntryPoint(entryPoints, id)}
            />
          </Field>
          {entryPointId.field.value !== '' && (
            <KioskNameField {...name} onSubmit={form.submitStep} />
          )}
        </>
      );
    case 'pin':
      return (
        <KioskPinField
          {...pin}
          requestError={form.requestError}
          autoFocus
          onSubmit={form.submitStep}
        />
      );
  }
}
