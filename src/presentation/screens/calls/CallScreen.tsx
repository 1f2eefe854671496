import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { IncomingCallState } from '../../../infrastructure/calls/incomingCall';
import { AppText, Button } from '../../components';
import { FIXED_COLORS, MAX_CONTENT_WIDTH, SPACING } from '../../constants';
import { useBackButton } from '../../hooks/useBackButton';
import { useContainer } from '../../hooks/useContainer';
import { CallBackdrop } from './CallBackdrop';
import { ConnectedControls, RingingControls } from './CallControls';
import { CallNotices } from './CallNotices';
import { CallPlaceholder } from './CallPlaceholder';
import { CallStatus } from './CallStatus';
import { CallUnlockButton } from './CallUnlockButton';
import { OwnVideo } from './OwnVideo';

export function CallScreen({ call }: { call: IncomingCallState }) {
  const { t } = useTranslation();
  const { calls } = useContainer();
  const { callId, phase, media } = call;
  const isEnded = phase === 'ended';
  // A frozen frame is hidden, because someone else may be at the door by now.
  const isLive = !isEnded && media.connectionStatus === 'connected';

  // An open keyboard would cover Answer.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  // Back would change the screen under the call.
  useBackButton(() => {});

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('calls.callFrom', { kiosk: call.kioskName })}
      style={styles.screen}
    >
      <StatusBar barStyle="light-content" />
      <CallBackdrop
        video={isLive ? media.visitorVideo : null}
        videoLabel={t('calls.video.visitor')}
      />
      <SafeAreaView style={styles.content}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="largeTitle"
            color="white"
            align="center"
            numberOfLines={2}
          >
            {call.kioskName}
          </AppText>
          <CallStatus call={call} />
        </View>
        <ScrollView bounces={false} contentContainerStyle={styles.body}>
          <CallPlaceholder call={call} />
          {isLive && media.ownVideo && (
            <OwnVideo stream={media.ownVideo} style={styles.ownVideo} />
          )}
          {!isEnded && <CallNotices call={call} />}
        </ScrollView>
        <View style={styles.footer}>
          {(phase === 'ringing' || phase === 'answering') && (
            <RingingControls isAnswering={phase === 'answering'} />
          )}
          {phase === 'connected' && (
            <>
              {/* Above the row of controls, so that a double tap on Answer cannot open the door. */}
              <CallUnlockButton callId={callId} />
              <ConnectedControls media={media} />
            </>
          )}
          {isEnded && (
            <Button
              label={t('common.close')}
              variant="overlay"
              style={styles.closeButton}
              onPress={() => calls.store.getState().dismissCall(callId)}
            />
          )}
        </View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    inset: 0,
    backgroundColor: FIXED_COLORS.callBackground,
  },
  content: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  header: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  body: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
  ownVideo: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.lg,
    width: 88,
    height: 120,
  },
  footer: {
    gap: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  closeButton: { marginHorizontal: SPACING.xl },
});
