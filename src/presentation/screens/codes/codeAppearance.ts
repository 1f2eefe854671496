import type { AccessCodeCategory, AccessCodeStatus } from '../../../domain/api';
import type { IconName, Tone } from '../../constants';

export const CATEGORY_ICONS: Record<AccessCodeCategory, IconName> = {
  delivery: 'local-shipping',
  cleaner: 'cleaning-services',
  guest: 'person',
  other: 'pin',
};

export const STATUS_TONES: Record<AccessCodeStatus, Tone> = {
  active: 'success',
  used: 'primary',
  expired: 'neutral',
  revoked: 'error',
};
