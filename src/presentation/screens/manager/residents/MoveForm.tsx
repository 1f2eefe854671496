import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ResidentSummary } from '../../../../domain/api';
import { AppText } from '../../../components';
import { useSheetForm } from '../FormSheet';
import { FormSubmit } from '../FormSubmit';
import { useManagerConsole } from '../useManagerConsole';
import { UnitField, unitLabelSchema } from './UnitField';

const schema = z.object({ unitLabel: unitLabelSchema });

interface MoveFormProps {
  resident: ResidentSummary;
  onClose(): void;
}

export function MoveForm({ resident, onClose }: MoveFormProps) {
  const { t } = useTranslation();
  const { moveResident } = useManagerConsole();
  const form = useSheetForm({
    schema,
    defaultValues: { unitLabel: '' },
    async saveValues(values) {
      await moveResident(resident.id, values);
      onClose();
    },
  });

  return (
    <>
      <AppText color="textSecondary">
        {t('manager.residents.move.message')}
      </AppText>
      <UnitField control={form.control} name="unitLabel" />
      <FormSubmit form={form} label={t('manager.residents.move.confirm')} />
    </>
  );
}
