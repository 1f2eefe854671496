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
    return t(`calls.status.${media.connectionStatus}`);
  }
  return phase === 'ringing' ? t('calls.callFrom', { kiosk: kioskName }) : null;
}

export function CallStatus({ call }: { call: IncomingCallState }) {
  const { t } = useTranslation();
  const { phase, connectedAtMs, media } = call;
  useAnnouncement(getAnnouncement(t, call));

  if (phase === 'ended') {
    return <StatusPill icon="apartment" label={call.buildingName} />;
  }
  if (connectedAtMs !== null) {
    return (
      <ConnectionPill
        connectedAtMs={connectedAtMs}
        status={media.connectionStatus}
      />
    );
  }
  if (phase === 'answering') {
    return <StatusPill icon="sync" label={t('calls.status.connecting')} />;
  }
  return media.visitorVideo && media.connectionStatus === 'connected' ? (
    <StatusPill label={t('calls.status.live')} />
  ) : (
    <StatusPill icon="visibility-off" label={t('calls.status.private')} />
  );
}
