import { useStore } from 'zustand';
import { useContainer } from '../../../hooks/useContainer';

export function usePermissions() {
  return useStore(useContainer().notifications.permissionsStore);
}
