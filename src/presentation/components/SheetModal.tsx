import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CONTENT_INSET,
  MAX_CONTENT_WIDTH,
  RADIUS,
  SPACING,
  type ThemeColors,
} from '../constants';
import { useLastVisibleValue } from '../hooks/useLastVisibleValue';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { ThemeProvider, useTheme } from '../providers/ThemeProvider';
import { AppText } from './AppText';
import { Confirmation } from './Confirmation';
import { IconButton } from './IconButton';
import { SheetHandle } from './SheetHandle';
import { useCloseRequest } from './useCloseRequest';
import { IsInsideSheetContext } from './useInputComponent';

const ANIMATION_CONFIG = { duration: 250 };

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  /** Asks before the backdrop, Close or Back discards the content, and disables drag to close. */
  hasUnsavedInput?: boolean;
  /** Pass false so that only the content's own buttons close the sheet. */
  isDismissible?: boolean;
  onClose(): void;
}

/** One presentation of a Sheet, from opening to the end of its closing animation. */
export function SheetModal({
  isVisible,
  hasUnsavedInput = false,
  isDismissible = true,
  onClose,
  onDismissed,
  ...content
}: SheetProps & { onDismissed(): void }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(
    0,
    (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2,
  );
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const modalRef = useRef<BottomSheetModal>(null);
  const { title, children } = useLastVisibleValue(content, isVisible);
  const { requestClose, isConfirming, cancelClose } = useCloseRequest({
    isVisible,
    isDismissible,
    hasUnsavedInput,
    onClose,
  });

  useEffect(() => {
    if (isVisible) {
      modalRef.current?.present();
    } else {
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
  }, [isVisible]);

  // A new title means new content, whose top the previous scroll offset would hide.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [title]);

  function handleDismiss() {
    if (isVisible) {
      onClose();
    }
    onDismissed();
  }

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      // pressBehavior 0 keeps the sheet at its snap point, so that requestClose decides.
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={0}
        onPress={requestClose}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={[props.style, styles.backdrop]}
      />
    ),
    [requestClose, styles],
  );

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        // The default merges the whole sheet into one element for screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        stackBehavior="push"
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose={isDismissible && !hasUnsavedInput}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACING.sm}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        backgroundStyle={styles.background}
        handleComponent={SheetHandle}
        style={{ marginHorizontal }}
        onDismiss={handleDismiss}
      >
        <BottomSheetScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
        >
          <ThemeProvider preference={isDark ? 'dark' : 'light'}>
            <View
              role="dialog"
              aria-label={title}
              aria-modal={isVisible}
              aria-hidden={!isVisible}
              onAccessibilityEscape={requestClose}
              style={[
                styles.content,
                !isVisible && styles.inert,
                { paddingBottom: Math.max(insets.bottom, CONTENT_INSET) },
              ]}
            >
              <View style={styles.header}>
                <AppText role="heading" variant="title" style={styles.title}>
                  {title}
                </AppText>
                {isDismissible && (
                  <IconButton
                    icon="close"
                    label={t('common.close')}
                    onPress={requestClose}
                    style={styles.closeButton}
                  />
                )}
              </View>
              <IsInsideSheetContext value={true}>
                {children}
              </IsInsideSheetContext>
            </View>
          </ThemeProvider>
        </BottomSheetScrollView>
      </BottomSheetModal>
      <Confirmation
        isVisible={isConfirming}
        isDestructive
        icon="edit-off"
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={onClose}
        onCancel={cancelClose}
      />
    </>
  );
}

/** Replaces the library's background, which screen readers announce in English. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} />;
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    background: {
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    content: { gap: SPACING.lg, paddingHorizontal: CONTENT_INSET },
    inert: { pointerEvents: 'none' },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 44,
      marginBottom: -SPACING.sm,
    },
    title: { flex: 1 },
    closeButton: { marginRight: -10 },
  });
