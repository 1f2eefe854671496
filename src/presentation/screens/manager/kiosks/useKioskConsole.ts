import { useContainer } from '../../../hooks/useContainer';
import { useCurrentBuilding } from '../../../hooks/useCurrentBuilding';

/** The kiosk query and actions for the current building. */
export function useKioskConsole() {
  const { kioskManagement } = useContainer();
  return kioskManagement.createConsole(useCurrentBuilding().id);
}
