import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { EntryPointSummary } from '../../../domain/api';
import type { UnlockState } from '../../../domain/unlock';
import {
  AppText,
  Button,
  Card,
  GradientSurface,
  Icon,
  SkeletonLines,
  StatusDot,
  Touchable,
} from '../../components';
import {
  CONTROL_HEIGHT,
  ENTRY_POINT_ICONS,
  type GradientName,
  type IconName,
  isNarrowWindow,
  MAX_SHORT_TITLE_LENGTH,
  CORNER_RADIUS,
  SPACING,
  type ThemeColors,
} from '../../constants';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { DoorOpenBar } from './DoorOpenBar';
import { useEntryPointStatus } from './useEntryPointStatus';

const APPEARANCES: Record<
  UnlockState['status'],
  { gradient: GradientName; icon?: IconName }
> = {
  ready: { gradient: 'featured' },
  unlocking: { gradient: 'featured' },
  open: { gradient: 'success', icon: 'meeting-room' },
  failed: { gradient: 'failure', icon: 'error-outline' },
};

interface FeaturedEntryPointProps {
  entryPoint: EntryPointSummary;
  onUnlockPress(): void;
  /** Omitted when there is no other entry point to feature. */
  onChoosePress?(): void;
}

export function FeaturedEntryPoint({
  entryPoint,
  onUnlockPress,
  onChoosePress,
}: FeaturedEntryPointProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { unlock, connectivity, statusText, buttonProps } =
    useEntryPointStatus(entryPoint);
  const { gradient, icon: resultIcon } = APPEARANCES[unlock.status];
  const isOnline = connectivity === 'online';
  const hasGradient = isOnline || resultIcon !== undefined;
  const color = hasGradient ? 'white' : 'text';
  const isNarrow = isNarrowWindow(useWindowDimensions());
  const hasLongName = entryPoint.name.length > MAX_SHORT_TITLE_LENGTH;
  const hasTile = !(isNarrow && hasLongName);

  const content = (
    <>
      <View style={styles.summary}>
        <View style={styles.text}>
          <View style={styles.line}>
            <AppText
              role="heading"
              variant={hasLongName ? 'subtitle' : 'title'}
              color={color}
              style={styles.shrinkable}
            >
              {entryPoint.name}
            </AppText>
            {onChoosePress && (
              <Touchable
                aria-label={t('home.featured.choose')}
                onPress={onChoosePress}
                style={styles.chooseButton}
              >
                <Icon name="expand-more" color={color} />
              </Touchable>
            )}
          </View>
          <View style={styles.line}>
            {!resultIcon && connectivity !== 'unknown' && (
              <StatusDot color={isOnline ? 'onlineOnGradient' : 'offline'} />
            )}
            <AppText
              variant={unlock.status === 'failed' ? 'bodyStrong' : 'caption'}
              color={color}
              style={styles.shrinkable}
            >
              {statusText}
            </AppText>
          </View>
        </View>
        {hasTile && (
          <View style={[styles.tile, hasGradient && styles.tileOnGradient]}>
            <Icon
              name={resultIcon ?? ENTRY_POINT_ICONS[entryPoint.kind]}
              size={28}
              color={color}
            />
          </View>
        )}
      </View>
      {unlock.status === 'open' ? (
        <DoorOpenBar
          locksAtMs={unlock.locksAtMs}
          openDurationMs={unlock.openDurationMs}
        />
      ) : (
        <Button
          {...buttonProps}
          label={
            buttonProps.isLoading
              ? t('home.unlock.unlocking')
              : buttonProps.label
          }
          icon={getButtonIcon(unlock, isOnline)}
          variant="inverse"
          onPress={onUnlockPress}
          onLongPress={onUnlockPress}
        />
      )}
    </>
  );

  return hasGradient ? (
    <GradientSurface gradient={gradient} style={styles.card}>
      {content}
    </GradientSurface>
  ) : (
    <Card style={styles.card}>{content}</Card>
  );
}

export function FeaturedEntryPointSkeleton() {
  const styles = useThemedStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <SkeletonLines />
        <View style={styles.tile} />
      </View>
      <View style={styles.buttonSkeleton} />
    </Card>
  );
}

function getButtonIcon(unlock: UnlockState, isOnline: boolean): IconName {
  if (unlock.status === 'failed') {
    return 'refresh';
  }
  return isOnline ? 'lock-open' : 'lock';
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: { gap: SPACING.lg, padding: 18, borderRadius: CORNER_RADIUS.sheet },
    summary: { flexDirection: 'row', gap: SPACING.md },
    text: { flex: 1, gap: 2 },
    line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
    shrinkable: { flexShrink: 1 },
    // A 44-point target that adds nothing to the height of the title.
    chooseButton: { padding: 10, margin: -10 },
    tile: {
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CORNER_RADIUS.card,
      backgroundColor: colors.neutralSurface,
    },
    tileOnGradient: { backgroundColor: colors.overlay },
    buttonSkeleton: {
      height: CONTROL_HEIGHT,
      borderRadius: CORNER_RADIUS.control,
      backgroundColor: colors.neutralSurface,
    },
  });
