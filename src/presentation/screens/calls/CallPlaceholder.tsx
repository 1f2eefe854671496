import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  IncomingCallEndReason,
  IncomingCallState,
} from '../../../infrastructure/calls/incomingCall';
import { AppText, IconTile } from '../../components';
import { type IconName, SPACING, type Tone } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { PulseRings } from './PulseRings';

const TILE_SIZE = 96;

const OUTCOME_TILES = {
  ended: { icon: 'call-end', tone: 'neutral' },
  missed: { icon: 'phone-missed', tone: 'neutral' },
  answeredElsewhere: { icon: 'phone-in-talk', tone: 'success' },
  timeLimit: { icon: 'timer', tone: 'neutral' },
  connectionLost: { icon: 'wifi-off', tone: 'warning' },
  verificationFailed: { icon: 'gpp-bad', tone: 'error' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type Outcome = keyof typeof OUTCOME_TILES;

function getOutcome(
  reason: IncomingCallEndReason,
  wasConnected: boolean,
): Outcome {
  switch (reason) {
    case 'answered_elsewhere':
      return 'answeredElsewhere';
    case 'verification_failed':
      return 'verificationFailed';
    case 'time_limit':
      return 'timeLimit';
    case 'declined':
      return 'ended';
    case 'connection_lost':
      return wasConnected ? 'connectionLost' : 'missed';
    default:
      return wasConnected ? 'ended' : 'missed';
  }
}

/** What the call screen shows in place of the visitor's video. */
export function CallPlaceholder({ call }: { call: IncomingCallState }) {
  const { t } = useTranslation();
  const { endReason, media } = call;
  const isAnswered = call.connectedAtMs !== null;

  if (endReason) {
    return <OutcomeMessage outcome={getOutcome(endReason, isAnswered)} />;
  }
  if (media.connectionStatus === 'reconnecting') {
    return (
      <Message
        title={t('calls.video.paused')}
        message={t('calls.video.pausedHint')}
      >
        <IconTile icon="pause" tone="neutral" shape="circle" size={TILE_SIZE} />
      </Message>
    );
  }
  if (media.visitorVideo) {
    return null;
  }
  if (media.connectionStatus === 'connecting' && !media.hasOfferTimedOut) {
    return (
      <Message
        title={t('calls.visitorAt', { building: call.buildingName })}
        message={t('calls.video.connecting')}
      >
        <PulseRings>
          <IconTile icon="person" shape="circle" size={TILE_SIZE} />
        </PulseRings>
      </Message>
    );
  }
  return (
    <Message
      title={t('calls.video.unavailable')}
      message={t(
        isAnswered
          ? 'calls.video.unavailableConnected'
          : 'calls.video.unavailableRinging',
      )}
    >
      <IconTile
        icon="videocam-off"
        tone="neutral"
        shape="circle"
        size={TILE_SIZE}
      />
    </Message>
  );
}

function OutcomeMessage({ outcome }: { outcome: Outcome }) {
  const { t } = useTranslation();
  const title = t(`calls.outcomes.${outcome}.title`);
  useAnnouncement(title);

  return (
    <Message title={title} message={t(`calls.outcomes.${outcome}.message`)}>
      <IconTile {...OUTCOME_TILES[outcome]} shape="circle" size={TILE_SIZE} />
    </Message>
  );
}

function Message({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>) {
  return (
    <View style={styles.message}>
      {children}
      <AppText variant="subtitle" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  title: { marginTop: SPACING.lg },
});
