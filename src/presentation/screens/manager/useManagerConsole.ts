import { useMemo } from 'react';
import { useContainer } from '../../hooks/useContainer';
import { useCurrentBuilding } from '../../hooks/useCurrentBuilding';

/** The manager's queries and actions for the current building. */
export function useManagerConsole() {
  const { manager } = useContainer();
  const { id } = useCurrentBuilding();
  return useMemo(() => manager.createConsole(id), [manager, id]);
}
