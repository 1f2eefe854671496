import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { EntryPointSummary } from '../../../domain/api';
import { ListGroup, OptionSheet } from '../../components';
import { ENTRY_POINT_ICONS } from '../../constants';
import { useContainer } from '../../hooks/useContainer';
import { useCurrentBuilding } from '../../hooks/useCurrentBuilding';
import { EntryPointRow } from './EntryPointRow';
import { FeaturedEntryPoint } from './FeaturedEntryPoint';

interface EntryPointSectionProps {
  entryPoints: EntryPointSummary[];
  onUnlockPress(entryPointId: string): void;
}

export function EntryPointSection({
  entryPoints,
  onUnlockPress,
}: EntryPointSectionProps) {
  const { t } = useTranslation();
  const { home, settingsStore } = useContainer();
  const building = useCurrentBuilding();
  const chosenId = useStore(
    settingsStore,
    state => state.featuredEntryPointIds[building.id],
  );
  const [isChoosing, setIsChoosing] = useState(false);
  const featured =
    entryPoints.find(({ id }) => id === chosenId) ?? entryPoints[0];
  const others = entryPoints.filter(entryPoint => entryPoint !== featured);

  if (!featured) {
    return null;
  }
  return (
    <>
      <FeaturedEntryPoint
        entryPoint={featured}
        onUnlockPress={() => onUnlockPress(featured.id)}
        onChoosePress={
          others.length > 0 ? () => setIsChoosing(true) : undefined
        }
      />
      {others.length > 0 && (
        <ListGroup>
          {others.map(entryPoint => (
            <EntryPointRow
              key={entryPoint.id}
              entryPoint={entryPoint}
              onUnlockPress={() => onUnlockPress(entryPoint.id)}
            />
          ))}
        </ListGroup>
      )}
      <OptionSheet
        isVisible={isChoosing}
        title={t('home.featured.title')}
        options={entryPoints.map(({ id, name, kind }) => ({
          value: id,
          label: name,
          icon: ENTRY_POINT_ICONS[kind],
        }))}
        value={featured.id}
        onChange={id => home.setFeaturedEntryPoint(building.id, id)}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
