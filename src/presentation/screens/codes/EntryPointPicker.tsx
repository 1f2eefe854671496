import { useTranslation } from 'react-i18next';
import type { EntryPointSummary } from '../../../domain/api';
import { Field, Pill } from '../../components';
import { PillGroup } from './PillGroup';

interface EntryPointPickerProps {
  entryPoints: EntryPointSummary[];
  value: string[];
  error?: string;
  onChange(entryPointIds: string[]): void;
}

export function EntryPointPicker({
  entryPoints,
  value,
  error,
  onChange,
}: EntryPointPickerProps) {
  const { t } = useTranslation();

  // Rebuilt from `entryPoints`, which drops a selection that a manager has since disabled.
  function toggleEntryPoint(toggledId: string) {
    onChange(
      entryPoints
        .map(({ id }) => id)
        .filter(id =>
          id === toggledId ? !value.includes(id) : value.includes(id),
        ),
    );
  }

  return (
    <Field label={t('codes.form.entryPoints')} error={error}>
      <PillGroup role="group" aria-label={t('codes.form.entryPoints')}>
        {entryPoints.map(({ id, name }) => (
          <Pill
            key={id}
            role="checkbox"
            variant="tonal"
            label={name}
            icon={value.includes(id) ? 'check' : undefined}
            isSelected={value.includes(id)}
            onPress={() => toggleEntryPoint(id)}
          />
        ))}
      </PillGroup>
    </Field>
  );
}
