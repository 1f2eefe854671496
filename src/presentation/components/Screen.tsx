import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../constants';
import { useTheme } from '../providers/ThemeProvider';
import { useScrollOverflow } from './useScrollOverflow';

interface ScreenProps extends PropsWithChildren {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, and above the keyboard when it is open. */
  footer?: ReactNode;
  /** Pass false when the content is a list, which scrolls and pads itself. */
  isScrollable?: boolean;
  /** Pass false below a header that already clears the status bar. */
  hasTopInset?: boolean;
  background?: 'background' | 'surface';
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTopInset = true,
  background = 'background',
  contentStyle,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const backgroundColor = colors[background];
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const { isOverflowing, scrollProps } = useScrollOverflow();
  const safeAreaPadding = {
    paddingTop: hasTopInset ? insets.top : 0,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, safeAreaPadding, { backgroundColor }]}>
      <View style={styles.column}>
        {header}
        {isScrollable ? (
          <KeyboardAwareScrollView
            {...scrollProps}
            bottomOffset={footerHeight + SPACING.xxxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <KeyboardStickyView
            offset={{ opened: safeAreaPadding.paddingBottom }}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { backgroundColor },
              isScrollable &&
                isOverflowing && { boxShadow: `0 -1px 0 ${colors.border}` },
            ]}
          >
            {footer}
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  scrollContent: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
