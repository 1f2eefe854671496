import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CONTENT_INSET,
  SPACING,
  MIN_TOUCH_SIZE,
  type ThemeColors,
} from '../constants';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { IsInsideSheetContext } from './useInputComponent';
import { useScrollOverflow } from './useScrollOverflow';

interface SheetContentProps extends PropsWithChildren {
  isVisible: boolean;
  /** True while a confirmation above the sheet needs the screen reader's focus. */
  isCovered: boolean;
  title: string;
  footer?: ReactNode;
  hasCloseButton: boolean;
  onCloseRequest(): void;
}

export function SheetContent({
  isVisible,
  isCovered,
  title,
  footer,
  hasCloseButton,
  onCloseRequest,
  children,
}: SheetContentProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const bottomInset = Math.max(useSafeAreaInsets().bottom, CONTENT_INSET);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const { isOverflowing, scrollProps } = useScrollOverflow();
  const [footerHeight, setFooterHeight] = useState(0);
  // The sheet takes the height of the scroll content, so that content reserves the footer's height.
  const paddingBottom = footer ? footerHeight + SPACING.sm : bottomInset;

  // A new title means new content, whose top the previous scroll offset would hide.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [title]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isVisible && !isCovered}
      aria-hidden={!isVisible}
      onAccessibilityEscape={onCloseRequest}
      style={[styles.dialog, !isVisible && styles.inert]}
    >
      <BottomSheetScrollView
        {...scrollProps}
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.content, { paddingBottom }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            {hasCloseButton && (
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onCloseRequest}
                style={styles.closeButton}
              />
            )}
          </View>
          <IsInsideSheetContext value={true}>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            isOverflowing && styles.footerDivider,
            { paddingBottom: bottomInset },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    dialog: { flex: 1 },
    inert: { pointerEvents: 'none' },
    content: { gap: SPACING.lg, paddingHorizontal: CONTENT_INSET },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: MIN_TOUCH_SIZE.phone,
      marginBottom: -SPACING.sm,
    },
    title: { flex: 1, paddingVertical: 6 },
    closeButton: { alignSelf: 'flex-start', marginRight: -10 },
    footer: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      left: 0,
      gap: SPACING.md,
      paddingTop: SPACING.md,
      paddingHorizontal: CONTENT_INSET,
      backgroundColor: colors.surface,
    },
    footerDivider: { boxShadow: `0 -1px 0 ${colors.border}` },
  });
