import { useQuery } from '@tanstack/react-query';
import type { AlertSummary } from '../../../domain/api';
import { useContainer } from '../../hooks/useContainer';
import { useCurrentBuilding } from '../../hooks/useCurrentBuilding';

export function useAlertSummary(): AlertSummary | undefined {
  const { alerts } = useContainer();
  const building = useCurrentBuilding();
  return useQuery(alerts.getSummaryQuery(building.id)).data;
}
