import { useQuery } from '@tanstack/react-query';
import { listReadinessChecks } from '../../../../domain/callReadiness';
import { useContainer } from '../../../hooks/useContainer';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePermissions } from './usePermissions';

const APPEARANCES = {
  checking: { status: 'checking', icon: 'hourglass-empty', tone: 'neutral' },
  ready: { status: 'ready', icon: 'verified', tone: 'success' },
  notReady: { status: 'notReady', icon: 'phone-missed', tone: 'warning' },
} as const;

export function useCallReadiness() {
  const { statuses } = usePermissions();
  const { data: device, isLoading } = useQuery(
    useContainer().notifications.deviceQuery,
  );
  const isOffline = useIsOffline();

  if (!statuses || isLoading) {
    return { ...APPEARANCES.checking, checks: [], problemCount: 0 };
  }
  const checks = listReadinessChecks({ statuses, device, isOffline });
  const problemCount = checks.filter(check => check.problem).length;
  return {
    ...APPEARANCES[problemCount === 0 ? 'ready' : 'notReady'],
    checks,
    problemCount,
  };
}
