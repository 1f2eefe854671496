import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { UnitSummary } from '../../../../domain/api';
import { ListRow, type RowPosition } from '../../../components';
import { ServerToggle } from '../ServerToggle';
import { useManagerConsole } from '../useManagerConsole';

interface UnitRowProps {
  unit: UnitSummary;
  position: RowPosition;
  onPress(): void;
}

function describeUnit(t: TFunction, unit: UnitSummary): string {
  if (unit.hiddenFromKiosk) {
    return t('manager.directory.hidden');
  }
  if (unit.activeResidentCount > 0) {
    return t('manager.directory.residentCount', {
      count: unit.activeResidentCount + unit.invitedResidentCount,
    });
  }
  return unit.invitedResidentCount > 0
    ? t('manager.directory.awaitingSignIn')
    : t('manager.directory.vacant');
}

export function UnitRow({ unit, position, onPress }: UnitRowProps) {
  const { t } = useTranslation();
  const { updateUnit } = useManagerConsole();
  const isListed = !unit.hiddenFromKiosk && unit.activeResidentCount > 0;

  return (
    <ListRow
      title={`${unit.label} · ${unit.directoryName}`}
      subtitle={describeUnit(t, unit)}
      icon={unit.hiddenFromKiosk ? 'visibility-off' : 'home'}
      iconTone={isListed ? 'primary' : 'neutral'}
      control={
        <ServerToggle
          key={unit.id}
          label={t('manager.directory.showOnKiosk', { label: unit.label })}
          value={!unit.hiddenFromKiosk}
          saveValue={isShown =>
            updateUnit(unit.id, { hiddenFromKiosk: !isShown })
          }
        />
      }
      position={position}
      onPress={onPress}
    />
  );
}
