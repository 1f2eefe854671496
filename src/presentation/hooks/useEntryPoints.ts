import { useQuery } from '@tanstack/react-query';
import type { EntryPointSummary } from '../../domain/api';
import { useContainer } from './useContainer';
import { useCurrentBuilding } from './useCurrentBuilding';

/** The current building's entry points, with live status. A manager also gets the disabled ones. */
export function useEntryPoints() {
  const { home } = useContainer();
  return useQuery(home.getEntryPointsQuery(useCurrentBuilding().id));
}

const selectEnabled = (entryPoints: EntryPointSummary[]) =>
  entryPoints.filter(entryPoint => entryPoint.enabled);

export function useEnabledEntryPoints() {
  const { home } = useContainer();
  return useQuery({
    ...home.getEntryPointsQuery(useCurrentBuilding().id),
    select: selectEnabled,
  });
}
