import { z } from 'zod';
import type { ApiError } from './apiError';

const zSignOutReason = z.enum([
  'expired',
  'membership_removed',
  'signed_out_remotely',
  'token_reused',
]);

export type SignOutReason = z.infer<typeof zSignOutReason>;

/** `refusal` is the server's answer to a refresh token that it no longer accepts. */
export function getSignOutReason(refusal: ApiError): SignOutReason {
  return zSignOutReason.catch('expired').parse(refusal.details.reason);
}
