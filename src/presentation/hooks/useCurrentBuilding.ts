import type { BuildingAccess } from '../../domain/api';
import { useAccount } from '../providers/AccountContext';

export function useCurrentBuilding(): BuildingAccess {
  return useAccount().currentBuilding;
}
