import type { RegisteredDevice } from './api';
import type { PermissionName, PermissionStatus } from './platform/permissions';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

const CALL_PERMISSIONS = [
  'notifications',
  'fullScreenAlerts',
  'batteryExemption',
  'microphone',
] as const;

type CallPermission = (typeof CALL_PERMISSIONS)[number];

export type ReadinessProblem =
  | CallPermission
  | 'callsOff'
  | 'offline'
  | 'noRelay'
  | 'notRegistered';

interface ReadinessCheck {
  name: CallPermission | 'calls' | 'delivery';
  problem: ReadinessProblem | null;
}

interface PhoneState {
  statuses: PermissionStatuses;
  /** Undefined when registration has failed. */
  device: RegisteredDevice | undefined;
  isOffline: boolean;
}

function findDeliveryProblem({
  device,
  isOffline,
}: PhoneState): ReadinessProblem | null {
  if (isOffline) {
    return 'offline';
  }
  if (device?.deliveryStatus === 'no_relay') {
    return 'noRelay';
  }
  return device?.deliveryStatus === 'ready' ? null : 'notRegistered';
}

/** Lists everything that a call on this phone depends on. */
export function listReadinessChecks(state: PhoneState): ReadinessCheck[] {
  const { statuses, device } = state;
  const permissionChecks = CALL_PERMISSIONS.filter(
    name => statuses[name] !== 'notApplicable',
  ).map(name => ({
    name,
    problem: statuses[name] === 'granted' ? null : name,
  }));

  return [
    {
      name: 'calls',
      problem: device?.preferences.calls === false ? 'callsOff' : null,
    },
    { name: 'delivery', problem: findDeliveryProblem(state) },
    ...permissionChecks,
  ];
}
