import type { TFunction } from 'i18next';
import type { AlertRead, AlertSeverity, CallState } from '../../../domain/api';
import type { IconName, Tone } from '../../constants';

const ICONS_BY_ALERT_KIND = {
  code_used: 'pin',
  call_ringing: 'videocam',
  call_answered: 'videocam',
  call_missed: 'missed-video-call',
  call_declined: 'call-end',
  forced_open: 'report',
  held_open: 'warning',
  tailgating: 'groups',
  loitering: 'person-search',
  repeated_failed_codes: 'dialpad',
  controller_offline: 'wifi-off',
  kiosk_offline: 'mobile-off',
} satisfies Record<string, IconName>;

type AlertKind = keyof typeof ICONS_BY_ALERT_KIND;

const CALL_KINDS: Record<CallState, AlertKind> = {
  ringing: 'call_ringing',
  connected: 'call_answered',
  ended: 'call_answered',
  missed: 'call_missed',
  declined: 'call_declined',
};

const SEVERITY_TONES: Record<AlertSeverity, Tone> = {
  low: 'primary',
  medium: 'warning',
  high: 'error',
};

function getAlertKind({ anomalyKind, callState }: AlertRead): AlertKind {
  return anomalyKind ?? (callState ? CALL_KINDS[callState] : 'code_used');
}

export function describeAlert(alert: AlertRead, t: TFunction) {
  const kind = getAlertKind(alert);
  return {
    title: t(`alerts.kinds.${kind}.title`, { label: alert.codeLabel }),
    description: t(`alerts.kinds.${kind}.description`),
    icon: ICONS_BY_ALERT_KIND[kind],
    tone: kind === 'code_used' ? 'success' : SEVERITY_TONES[alert.severity],
  };
}
