import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { KioskMediaState } from '../../../infrastructure/calls/kioskMedia';
import type { OutgoingCallState } from '../../../infrastructure/calls/outgoingCall';
import { AppText, Button } from '../../components';
import { FIXED_COLORS, CORNER_RADIUS, SPACING } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { KioskHeader } from '../kiosk/KioskHeader';
import { useKioskLayout } from '../kiosk/useKioskLayout';
import { CallBackdrop } from './CallBackdrop';
import { CallNotice } from './CallNotice';
import { KioskCallAvatar } from './KioskCallAvatar';
import { OwnVideo } from './OwnVideo';
import { ConnectionPill } from './StatusPill';

const OWN_VIDEO_WIDTH = 168;

function getDeniedDevices({
  isCameraDenied,
  isMicrophoneDenied,
}: KioskMediaState) {
  if (isCameraDenied) {
    return isMicrophoneDenied ? 'both' : 'camera';
  }
  return isMicrophoneDenied ? 'microphone' : null;
}

interface KioskCallViewProps {
  call: OutgoingCallState;
  title: string;
  onHangUp(): void;
}

export function KioskCallView({ call, title, onHangUp }: KioskCallViewProps) {
  const { t } = useTranslation();
  const { inset, isCompact, isLandscape } = useKioskLayout();
  // In landscape the visitor's own video is level with the text, and would cover a long name.
  const textInset = isLandscape ? inset + OWN_VIDEO_WIDTH + SPACING.lg : inset;
  const { connectedAtMs, residentName, media } = call;
  const isCalling = connectedAtMs === null;
  const deniedDevices = getDeniedDevices(media);
  const heading = isCalling
    ? t('calls.kiosk.calling', { name: title })
    : residentName ?? title;
  useAnnouncement(isCalling ? heading : t('calls.status.connected'));

  return (
    <View style={styles.screen}>
      <CallBackdrop
        video={media.residentVideo}
        videoLabel={t('calls.video.resident')}
      />
      <SafeAreaView style={styles.content}>
        <KioskHeader title={media.residentVideo ? heading : undefined} />
        <ScrollView
          contentContainerStyle={[
            styles.body,
            media.residentVideo && styles.bodyOverVideo,
            { paddingHorizontal: textInset },
          ]}
        >
          {!media.residentVideo && (
            <>
              <KioskCallAvatar isCalling={isCalling} name={residentName} />
              <AppText
                role="heading"
                variant={isCompact ? 'title' : 'kioskTitle'}
                color="white"
                align="center"
              >
                {heading}
              </AppText>
            </>
          )}
          {isCalling && !deniedDevices && (
            <AppText
              variant={isCompact ? 'kioskCaption' : 'kioskBody'}
              color="textSecondary"
              align="center"
            >
              {t('calls.kiosk.cameraHint')}
            </AppText>
          )}
          {!isCalling && (
            <ConnectionPill
              connectedAtMs={connectedAtMs}
              status={media.connectionStatus}
              isLarge
            />
          )}
          {deniedDevices && (
            <View style={styles.notice}>
              <CallNotice
                icon={media.isCameraDenied ? 'videocam-off' : 'mic-off'}
                title={t(`calls.kiosk.denied.${deniedDevices}.title`)}
                message={t(`calls.kiosk.denied.${deniedDevices}.message`)}
                isLarge
              />
            </View>
          )}
        </ScrollView>
        <View
          style={[
            styles.footer,
            { marginHorizontal: inset, marginBottom: inset },
          ]}
        >
          <Button
            label={t(isCalling ? 'common.cancel' : 'calls.kiosk.endCall')}
            icon="call-end"
            variant="danger"
            size="large"
            style={styles.hangUpButton}
            onPress={() => onHangUp()}
          />
          {media.ownVideo && (
            <OwnVideo
              stream={media.ownVideo}
              style={[styles.ownVideo, isCompact && styles.compactOwnVideo]}
            />
          )}
        </View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.callBackground },
  content: { flex: 1 },
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  bodyOverVideo: { justifyContent: 'flex-end' },
  notice: { width: '100%', maxWidth: 520 },
  footer: { alignItems: 'center' },
  hangUpButton: {
    minWidth: 240,
    minHeight: 72,
    borderRadius: CORNER_RADIUS.full,
  },
  ownVideo: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: OWN_VIDEO_WIDTH,
    height: 200,
  },
  compactOwnVideo: { width: 96, height: 120 },
});
