import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CONTENT_INSET,
  MAX_CONTENT_WIDTH,
  CORNER_RADIUS,
  SPACING,
  type IconName,
  type ThemeColors,
} from '../constants';
import { useLastVisibleValue } from '../hooks/useLastVisibleValue';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { insertNoBreakSpaces } from '../i18n/lineBreaks';
import { useTheme } from '../providers/ThemeProvider';
import { AppText } from './AppText';
import { Button } from './Button';
import { FieldError } from './Field';
import { IconTile } from './IconTile';
import { SheetHandle } from './SheetHandle';

/** Provide true during a call: a native modal would otherwise cover the call screen. */
export const AreConfirmationsHiddenContext = createContext(false);

interface ConfirmationProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  onConfirm(): void;
  onCancel(): void;
}

export function Confirmation({
  isVisible,
  onConfirm,
  onCancel,
  ...content
}: ConfirmationProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const windowSize = useWindowDimensions();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  const isHidden = useContext(AreConfirmationsHiddenContext);
  // react-native-animatable treats a duration of 0 as its default of one second.
  const durationMs = useReducedMotion() ? 1 : 200;
  const {
    icon,
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive,
    isLoading,
    error,
  } = useLastVisibleValue(content, isVisible);

  return (
    <Modal
      isVisible={isVisible && !isHidden}
      aria-label={title}
      onBackdropPress={onCancel}
      onBackButtonPress={onCancel}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      deviceWidth={windowSize.width}
      deviceHeight={windowSize.height}
      statusBarTranslucent
      style={styles.modal}
    >
      {/* Inert while it animates out, so that a double tap cannot confirm twice. */}
      <View
        aria-hidden={!isVisible}
        onAccessibilityEscape={onCancel}
        style={[styles.panel, !isVisible && styles.inert]}
      >
        <SheetHandle />
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <IconTile
            icon={icon}
            tone={isDestructive ? 'error' : 'primary'}
            shape="circle"
            size={72}
            style={styles.icon}
          />
          <AppText role="heading" variant="title" align="center">
            {insertNoBreakSpaces(title, windowSize)}
          </AppText>
          {message ? (
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          ) : null}
          <View style={styles.error}>
            <FieldError message={error} />
          </View>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="plain"
            onPress={() => onCancel()}
          />
        </ScrollView>
      </View>
    </Modal>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    modal: { margin: 0, justifyContent: 'flex-end' },
    panel: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      maxHeight: '90%',
      alignSelf: 'center',
      borderTopLeftRadius: CORNER_RADIUS.sheet,
      borderTopRightRadius: CORNER_RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    inert: { pointerEvents: 'none' },
    content: {
      gap: SPACING.sm,
      paddingHorizontal: CONTENT_INSET,
      paddingTop: SPACING.lg,
    },
    icon: { alignSelf: 'center', marginBottom: SPACING.xs },
    error: { alignItems: 'center', marginBottom: SPACING.xs },
  });
