import { z } from 'zod';
import {
  zKioskPairing,
  zKioskRename,
  type ManagedKiosk,
} from '../../../../domain/api';

const nameSchema = zKioskRename.shape.name;

export const MAX_NAME_LENGTH = nameSchema.maxLength ?? undefined;

export const renameFormSchema = z.object({
  name: z.string().trim().pipe(nameSchema),
});

export const pairingFormSchema = zKioskPairing.extend(renameFormSchema.shape);

export type PairingFormValues = z.infer<typeof pairingFormSchema>;

export interface KioskSheetProps {
  kiosk: ManagedKiosk;
  isVisible: boolean;
  onClose(): void;
}
