import type { MaterialIconsIconName } from '@react-native-vector-icons/material-icons/static';

export type IconName = MaterialIconsIconName;

export const ENTRY_POINT_ICONS = {
  door: 'door-front',
  garage: 'garage',
  mailroom: 'inventory-2',
} satisfies Record<string, IconName>;
