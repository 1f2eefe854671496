import { useTranslation } from 'react-i18next';
import type { EntryPointSummary } from '../../../../domain/api';
import { ServerToggle } from '../ServerToggle';
import { useManagerConsole } from '../useManagerConsole';

export function EnabledToggle({
  entryPoint,
}: {
  entryPoint: EntryPointSummary;
}) {
  const { t } = useTranslation();
  const { updateEntryPoint } = useManagerConsole();
  return (
    <ServerToggle
      key={entryPoint.id}
      label={t('manager.entryPoints.enable', { name: entryPoint.name })}
      value={entryPoint.enabled}
      saveValue={enabled => updateEntryPoint(entryPoint.id, { enabled })}
    />
  );
}
