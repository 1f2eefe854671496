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
  StatusChip,
  Touchable,
  type RowPosition,
} from '../../components';
import { FIXED_COLORS, ICON_SIZE, SPACING } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { CATEGORY_ICONS, STATUS_TONES } from './codeAppearance';
import { describeTiming, describeUses } from './codeText';
import type { BuildingTime } from './useBuildingTime';
import { useCodeRevocation } from './useCodeRevocation';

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
  const [isSwiped, setIsSwiped] = useState(false);

  const isActive = accessCode.status === 'active';
  const canRevoke = isActive && !isOffline;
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
        <AppText variant="captionStrong" color="white">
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
        <StatusChip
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
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={ROW_CORNER_STYLES[position]}
    >
      {row}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  revokeAction: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: FIXED_COLORS.danger,
  },
  // Behind a closed row, the red would show along the rounded corners.
  hiddenAction: { opacity: 0 },
});
