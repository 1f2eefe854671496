import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ResidentMediaState } from '../../../infrastructure/calls/residentMedia';
import { SPACING } from '../../constants';
import { useContainer } from '../../hooks/useContainer';
import { RoundButton, RoundToggle } from './RoundButton';

const RINGING_BUTTON_SIZE = 72;

export function RingingControls({ isAnswering }: { isAnswering: boolean }) {
  const { t } = useTranslation();
  const { getActiveCall } = useContainer().calls;

  return (
    <View style={styles.row}>
      <RoundButton
        label={t('calls.actions.decline')}
        icon="call-end"
        variant="danger"
        size={RINGING_BUTTON_SIZE}
        onPress={() => getActiveCall()?.leaveCall()}
      />
      <RoundButton
        label={t('calls.actions.answer')}
        icon="call"
        variant="answer"
        size={RINGING_BUTTON_SIZE}
        isLoading={isAnswering}
        onPress={() => getActiveCall()?.answerCall()}
      />
    </View>
  );
}

export function ConnectedControls({ media }: { media: ResidentMediaState }) {
  const { t } = useTranslation();
  const { calls, platform } = useContainer();
  const getMedia = () => calls.getActiveCall()?.media;
  const isMuted = media.microphoneStatus === 'muted';
  const isCameraOn = media.cameraStatus === 'on';

  return (
    <View style={styles.row}>
      {media.microphoneStatus === 'denied' ? (
        <RoundButton
          label={t('calls.actions.noMicrophone')}
          accessibilityHint={t('calls.notices.microphone.message')}
          icon="mic-off"
          variant="unavailable"
          onPress={() => platform.permissions.openSettings('microphone')}
        />
      ) : (
        <RoundToggle
          label={t(isMuted ? 'calls.actions.muted' : 'calls.actions.mute')}
          icon={isMuted ? 'mic-off' : 'mic'}
          isOn={isMuted}
          onPress={() => getMedia()?.setMuted(!isMuted)}
        />
      )}
      {media.cameraStatus === 'denied' ? (
        <RoundButton
          label={t('calls.actions.noCamera')}
          icon="videocam-off"
          variant="unavailable"
          onPress={() => platform.permissions.openSettings('camera')}
        />
      ) : (
        <RoundToggle
          label={t(
            isCameraOn ? 'calls.actions.cameraOn' : 'calls.actions.cameraOff',
          )}
          aria-label={t('calls.actions.camera')}
          icon={isCameraOn ? 'videocam' : 'videocam-off'}
          isOn={isCameraOn}
          onPress={() =>
            isCameraOn
              ? getMedia()?.disableCamera()
              : getMedia()?.enableCamera()
          }
        />
      )}
      <RoundToggle
        label={t('calls.actions.speaker')}
        icon={media.isSpeakerEnabled ? 'volume-up' : 'volume-down'}
        isOn={media.isSpeakerEnabled}
        onPress={() => getMedia()?.setSpeakerEnabled(!media.isSpeakerEnabled)}
      />
      <RoundButton
        label={t('calls.actions.end')}
        icon="call-end"
        variant="danger"
        onPress={() => calls.getActiveCall()?.leaveCall()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACING.sm,
  },
});
