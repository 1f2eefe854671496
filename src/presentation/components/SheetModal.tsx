import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MAX_CONTENT_WIDTH,
  CORNER_RADIUS,
  SPACING,
  type ThemeColors,
} from '../constants';
import { useLastVisibleValue } from '../hooks/useLastVisibleValue';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { ThemeProvider, useTheme } from '../providers/ThemeProvider';
import { Confirmation } from './Confirmation';
import { SheetContent } from './SheetContent';
import { SheetHandle } from './SheetHandle';
import { useCloseRequest } from './useCloseRequest';

const ANIMATION_CONFIG = { duration: 250 };

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  /** Stays in view below content that scrolls. */
  footer?: ReactNode;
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
  const modalRef = useRef<BottomSheetModal>(null);
  const visibleContent = useLastVisibleValue(content, isVisible);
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
        <ThemeProvider preference={isDark ? 'dark' : 'light'}>
          <SheetContent
            {...visibleContent}
            isVisible={isVisible}
            isCovered={isConfirming}
            hasCloseButton={isDismissible}
            onCloseRequest={requestClose}
          />
        </ThemeProvider>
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
      borderTopLeftRadius: CORNER_RADIUS.sheet,
      borderTopRightRadius: CORNER_RADIUS.sheet,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
  });
