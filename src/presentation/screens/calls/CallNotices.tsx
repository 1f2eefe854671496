import { useTranslation } from 'react-i18next';
import type { IncomingCallState } from '../../../infrastructure/calls/incomingCall';
import { usePlatform } from '../../hooks/usePlatform';
import { useUnlockState } from '../../hooks/useUnlockState';
import { CallNotice } from './CallNotice';

export function CallNotices({ call }: { call: IncomingCallState }) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const unlock = useUnlockState(call.callId);

  return (
    <>
      {unlock.status === 'failed' && (
        <CallNotice
          icon="error"
          title={t(`home.unlock.failure.${unlock.failure}`)}
          message={t('calls.unlock.failureHint')}
        />
      )}
      {call.hasKioskKeyChanged && (
        <CallNotice
          icon="gpp-maybe"
          title={t('calls.notices.keyChanged.title')}
          message={t('calls.notices.keyChanged.message')}
        />
      )}
      {call.hasAnswerFailed && (
        <CallNotice
          icon="wifi-off"
          title={t('calls.notices.answerFailed.title')}
          message={t('calls.notices.answerFailed.message')}
        />
      )}
      {call.phase === 'connected' &&
        call.media.microphoneStatus === 'denied' && (
          <CallNotice
            icon="mic-off"
            title={t('calls.notices.microphone.title')}
            message={t('calls.notices.microphone.message')}
            action={{
              label: t('calls.actions.settings'),
              onPress: () => permissions.openSettings('microphone'),
            }}
          />
        )}
    </>
  );
}
