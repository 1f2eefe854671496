import { useTranslation } from 'react-i18next';
import type { EntryPointSummary } from '../../../domain/api';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUnlockState } from '../../hooks/useUnlockState';

function getConnectivity({ online, hasController }: EntryPointSummary) {
  if (!hasController) {
    return 'notConnected';
  }
  return online ? 'online' : 'offline';
}

/** What the featured card and a row say about an entry point. It also announces each unlock's result. */
export function useEntryPointStatus(entryPoint: EntryPointSummary) {
  const { t } = useTranslation();
  const { name, kind } = entryPoint;
  const unlock = useUnlockState(entryPoint.id);
  const connectivity = useIsOffline() ? 'unknown' : getConnectivity(entryPoint);
  const seconds = useCountdown(
    unlock.status === 'open' ? unlock.locksAtMs : null,
  );

  function getStatusText() {
    switch (unlock.status) {
      case 'open':
        return t('home.unlock.countdown', { seconds: Math.max(seconds, 1) });
      case 'failed':
        return t(`home.unlock.failure.${unlock.failure}`);
      default:
        return `${t(`home.connectivity.${connectivity}`)} · ${t(
          `common.entryPointKind.${kind}`,
        )}`;
    }
  }

  const statusText = getStatusText();
  const hasFailed = unlock.status === 'failed';
  useAnnouncement(unlock.status === 'open' ? t('home.unlock.open') : null);
  useAnnouncement(hasFailed ? statusText : null);

  return {
    unlock,
    connectivity,
    statusText,
    buttonProps: {
      label: t(hasFailed ? 'common.retry' : 'home.unlock.action'),
      'aria-label': t(
        hasFailed ? 'home.unlock.retryLabel' : 'home.unlock.actionLabel',
        { name },
      ),
      isLoading: unlock.status === 'unlocking',
      isDisabled: connectivity !== 'online',
    },
  };
}
