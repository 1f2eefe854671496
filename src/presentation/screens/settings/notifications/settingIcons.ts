import type { IconName } from '../../../constants';

export const SETTING_ICONS = {
  calls: 'call',
  arrivals: 'directions-walk',
  anomalies: 'warning',
  doNotDisturb: 'bedtime',
  delivery: 'wifi',
  notifications: 'notifications',
  fullScreenAlerts: 'screen-lock-portrait',
  batteryExemption: 'battery-charging-full',
  microphone: 'mic',
  camera: 'videocam',
} satisfies Record<string, IconName>;
