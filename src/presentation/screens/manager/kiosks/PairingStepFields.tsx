import { useTranslation } from 'react-i18next';
import type { EntryPointSummary } from '../../../../domain/api';
import { Field, OptionList } from '../../../components';
import { ENTRY_POINT_ICONS } from '../../../constants';
import { FieldHint } from '../FieldHint';
import { FormTextField } from '../FormTextField';
import { DigitsField } from './DigitsField';
import { MAX_NAME_LENGTH } from './kioskSchemas';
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
  const { code, entryPointId, pin } = form.controllers;

  switch (form.step) {
    case 'code':
      return (
        <DigitsField
          label={t('kioskManager.pairing.codeLabel')}
          value={code.field.value}
          isIncomplete={code.fieldState.invalid}
          requestError={form.requestError}
          autoFocus
          onChangeText={form.changeCode}
        />
      );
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
            <>
              <FormTextField
                control={form.control}
                name="name"
                label={t('kioskManager.name.label')}
                invalidMessage={t('kioskManager.name.required')}
                maxLength={MAX_NAME_LENGTH}
                enterKeyHint="next"
                onSubmitEditing={form.submitStep}
              />
              <FieldHint text={t('kioskManager.name.hint')} />
            </>
          )}
        </>
      );
    case 'pin':
      return (
        <DigitsField
          label={t('kiosk.pin.title')}
          value={pin.field.value}
          isIncomplete={pin.fieldState.invalid}
          requestError={form.requestError}
          autoFocus
          onChangeText={pin.field.onChange}
          onSubmitEditing={form.submitStep}
        />
      );
  }
}
