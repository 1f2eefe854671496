import { z } from 'zod';
import { zKioskPairing, zKioskRename } from '../../../../domain/api';

const nameSchema = zKioskRename.shape.name;

export const MAX_NAME_LENGTH = nameSchema.maxLength;

export const renameFormSchema = z.object({
  name: z.string().trim().pipe(nameSchema),
});

export const pairingFormSchema = zKioskPairing.extend(renameFormSchema.shape);
