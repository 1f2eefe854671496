import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { IncomingCallState } from '../../../infrastructure/calls/incomingCall';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ConnectionPill, StatusPill } from './StatusPill';

function getAnnouncement(
  t: TFunction,
  { phase, media, kioskName }: IncomingCallState,
) {
  if (phase === 'connected') {
    return t(
      media.videoStatus === 'reconnecting'
        ? 'calls.status.reconnecting'
        : 'calls.status.connected',
    );
  }
  return phase === 'ringing' ? t('calls.callFrom', { kiosk: kioskName }) : null;
}

export function CallStatus({ call }: { call: IncomingCallState }) {
  const { t } = useTranslation();
  const { phase, connectedAtMs, media } = call;
  const isReconnecting = media.videoStatus === 'reconnecting';
  useAnnouncement(getAnnouncement(t, call));

  if (phase === 'ended') {
    return <StatusPill icon="apartment" label={call.buildingName} />;
  }
  if (connectedAtMs !== null) {
    return (
      <ConnectionPill
        connectedAtMs={connectedAtMs}
        isReconnecting={isReconnecting}
      />
    );
  }
  if (phase === 'answering' || isReconnecting) {
    return <StatusPill icon="sync" label={t('calls.status.connecting')} />;
  }
  return media.videoStatus === 'live' ? (
    <StatusPill label={t('calls.status.live')} />
  ) : (
    <StatusPill icon="visibility-off" label={t('calls.status.private')} />
  );
}
