import { useInfiniteQuery } from '@tanstack/react-query';
import { useContainer } from '../hooks/useContainer';
import { useCurrentBuilding } from '../hooks/useCurrentBuilding';
import { usePagedList } from '../hooks/usePagedList';

/** Keeps the code and alert lists in the offline cache, because a tab mounts only when it is opened. */
export function OfflineListLoader() {
  const { accessCodes, alerts } = useContainer();
  const buildingId = useCurrentBuilding().id;

  useInfiniteQuery(accessCodes.getListOptions(buildingId));
  usePagedList(alerts.getListQuery(buildingId, 'all'));

  return null;
}
