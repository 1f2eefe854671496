import type { BuildingAccess } from '../../../domain/api';
import { useMe } from '../../hooks/useMe';

/** A banner or a notification can open an alert of a building other than the current one. */
export function useAlertBuilding({
  buildingId,
}: {
  buildingId: string;
}): BuildingAccess | undefined {
  return useMe().buildings.find(({ id }) => id === buildingId);
}
