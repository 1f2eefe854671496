import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../../domain/platform/device';

const FEEDBACK_TYPES = {
  selection: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export function createNativeHaptics(): Haptics {
  return { playPattern: pattern => trigger(FEEDBACK_TYPES[pattern]) };
}
