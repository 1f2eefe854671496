import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { AccessCodeDetail } from '../../../domain/api';
import {
  AppText,
  Icon,
  ListRow,
  ROW_CORNER_STYLES,
  Chip,
  Touchable,
  type RowPosition,
} from '../../components';
import {
  ICON_SIZE,
  MAX_BAR_FONT_SCALE,
  SPACING,
  type ThemeColors,
} from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { CATEGORY_ICONS, STATUS_TONES } from './codeAppearance';
import { describeTiming, describeUses } from './codeText';
import type { BuildingTime } from './useBuildingTime';
import { useCodeRevocation } from './useCodeRevocation';

type SwipeState = 'closed' | 'moving' | 'open';

interface CodeRowProps {
  accessCode: AccessCodeDetail;
  position: RowPosition;
  time: BuildingTime;
}

export function CodeRow({ accessCode, position, time }: CodeRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const revocation = useCodeRevocation(accessCode.id);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipeState, setSwipeState] = useState<SwipeState>('closed');
  const styles = useThemedStyles(createStyles);

  const isActive = accessCode.status === 'active';
  const canRevoke = isActive && !isOffline;
  const isSwiped = swipeState !== 'closed';
  const isActionShown = canRevoke && isSwiped;
  const errorMessage =
    isActive && revocation.error
      ? t('codes.revoke.failed', { reason: getErrorMessage(revocation.error) })
      : null;
  const summary = revocation.isPending
    ? t('codes.revoke.pending')
    : `${describeTiming(t, accessCode, time)} · ${describeUses(t, accessCode)}`;
  useAnnouncement(errorMessage);

  function revokeCode() {
    swipeableRef.current?.close();
    revocation.mutate();
  }

  function openDetail() {
    if (!isActionShown) {
      navigation.navigate('CodeDetail', { codeId: accessCode.id });
    }
  }

  function renderRevokeAction() {
    return (
      <Touchable
        aria-hidden={!isActionShown}
        disabled={!isActionShown}
        onPress={revokeCode}
        style={[styles.revokeAction, !isSwiped && styles.hiddenAction]}
      >
        <Icon name="block" size={ICON_SIZE.sm} color="white" />
        <AppText
          variant="captionStrong"
          color="white"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t('codes.revoke.action')}
        </AppText>
      </Touchable>
    );
  }

  const row = (
    <ListRow
      title={accessCode.label}
      subtitle={errorMessage ?? summary}
      subtitleColor={errorMessage ? 'error' : 'textSecondary'}
      icon={CATEGORY_ICONS[accessCode.category]}
      iconTone={isActive ? 'primary' : 'neutral'}
      trailing={
        <Chip
          label={t(`codes.status.${accessCode.status}`)}
          tone={STATUS_TONES[accessCode.status]}
        />
      }
      position={position}
      hasCorners={!isActive}
      onPress={openDetail}
      accessibilityActions={
        canRevoke ? [{ name: 'revoke', label: t('codes.revoke.action') }] : []
      }
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'revoke' && revokeCode()
      }
    />
  );

  if (!isActive) {
    return row;
  }
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={canRevoke}
      overshootRight={false}
      renderRightActions={renderRevokeAction}
      onSwipeableOpenStartDrag={() => setSwipeState('moving')}
      onSwipeableWillOpen={() => setSwipeState('open')}
      // With reduced motion this fires after onSwipeableClose.
      onSwipeableWillClose={() =>
        setSwipeState(state => (state === 'open' ? 'moving' : state))
      }
      onSwipeableClose={() => setSwipeState('closed')}
      childrenContainerStyle={swipeState === 'open' && styles.openRow}
      containerStyle={ROW_CORNER_STYLES[position]}
    >
      {row}
    </ReanimatedSwipeable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    // Keeps the label in view, so that the resident sees which code they are revoking.
    openRow: { paddingLeft: 26, backgroundColor: colors.surface },
    revokeAction: {
      minWidth: 84,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.md,
      backgroundColor: colors.danger,
    },
    // Behind a closed row, the red would show along the rounded corners.
    hiddenAction: { opacity: 0 },
  });
