import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityProps,
  type ScaledSize,
} from 'react-native';
import {
  isNarrowWindow,
  MAX_INLINE_FONT_SCALE,
  MAX_SHORT_TITLE_LENGTH,
  SPACING,
  TEXT_VARIANTS,
  type ColorName,
  type IconName,
  type ThemeColors,
  type Tone,
} from '../constants';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { insertNoBreakSpaces } from '../i18n/lineBreaks';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ICON_TILE_SIZE, IconTile } from './IconTile';
import { ROW_CORNER_STYLES, type RowPosition } from './rowPosition';
import { StatusDot } from './StatusDot';
import { Touchable } from './Touchable';

export const ROW_PADDING = { horizontal: 14, vertical: 11 };

/** In a narrow window, a chip or value beside both lines of text would wrap most of them. */
function getAccessoryPlacement(
  windowSize: ScaledSize,
  title: string,
  subtitle?: string,
) {
  if (windowSize.fontScale > MAX_INLINE_FONT_SCALE) {
    return 'belowText';
  }
  if (!isNarrowWindow(windowSize)) {
    return 'besideText';
  }
  return subtitle && title.length > MAX_SHORT_TITLE_LENGTH
    ? 'besideSubtitle'
    : 'besideTitle';
}

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Colour of a dot before the subtitle. */
  dotColor?: ColorName;
  icon?: IconName;
  iconTone?: Tone;
  /** A 44-point picture, in place of `icon`. */
  leading?: ReactNode;
  /** Secondary text at the end of the row, such as a time. */
  value?: string;
  /** Non-interactive content, read as part of the row. */
  trailing?: ReactNode;
  /** An Icon, which stays at the end of the row at every text size. */
  indicator?: ReactNode;
  /** A button or toggle. It is a sibling of the pressable area, so screen readers reach both. */
  control?: ReactNode;
  hasChevron?: boolean;
  /** Needed in a FlashList; omit it inside a ListGroup. */
  position?: RowPosition;
  /** Pass false when a parent clips the row's corners. */
  hasCorners?: boolean;
  onPress?(): void;
  onLongPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  dotColor,
  icon,
  iconTone,
  leading,
  value,
  trailing,
  indicator,
  control,
  hasChevron = false,
  position = 'middle',
  hasCorners = true,
  onPress,
  onLongPress,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useThemedStyles(createStyles);
  const leadingContent =
    leading ?? (icon && <IconTile icon={icon} tone={iconTone} />);
  const windowSize = useWindowDimensions();
  const placement = getAccessoryPlacement(windowSize, title, subtitle);
  const isNarrow = isNarrowWindow(windowSize);
  const isStacked = placement === 'belowText';
  const subtitleLineHeight =
    TEXT_VARIANTS.caption.lineHeight * windowSize.fontScale;
  const hasSeparator = position === 'middle' || position === 'last';
  const hasShadow = position === 'only' || position === 'last';

  const accessories = (
    <>
      {value ? (
        <AppText
          variant="caption"
          color="textSecondary"
          align="right"
          style={!isStacked && styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );

  const content = (
    <>
      {leadingContent}
      <View style={[styles.text, isNarrow && styles.narrowText]}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" style={styles.text}>
            {insertNoBreakSpaces(title, windowSize)}
          </AppText>
          {placement === 'besideTitle' && accessories}
        </View>
        {subtitle ? (
          <View style={styles.subtitleLine}>
            <View style={styles.subtitleContent}>
              {dotColor && (
                <View style={[styles.dot, { height: subtitleLineHeight }]}>
                  <StatusDot color={dotColor} />
                </View>
              )}
              <AppText
                variant="caption"
                color={subtitleColor}
                style={styles.subtitle}
              >
                {insertNoBreakSpaces(subtitle, windowSize)}
              </AppText>
            </View>
            {placement === 'besideSubtitle' && accessories}
          </View>
        ) : null}
        {isStacked && (
          <View style={styles.stackedAccessories}>{accessories}</View>
        )}
      </View>
      {placement === 'besideText' && accessories}
      {indicator}
      {hasChevron && <Icon name="chevron-right" color="offline" />}
    </>
  );

  return (
    <View
      style={[
        styles.row,
        hasCorners && ROW_CORNER_STYLES[position],
        hasShadow && styles.shadow,
        isNarrow && styles.narrowRow,
        isStacked && styles.stackedRow,
      ]}
    >
      {hasSeparator && (
        <View
          style={[styles.separator, !!leadingContent && styles.insetSeparator]}
        />
      )}
      {onPress || onLongPress ? (
        <Touchable
          onPress={onPress}
          onLongPress={onLongPress}
          style={styles.content}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content} {...accessibilityProps}>
          {content}
        </View>
      )}
      {control ? (
        <View style={isStacked ? styles.stackedControl : styles.control}>
          {control}
        </View>
      ) : null}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: ROW_PADDING.horizontal,
      backgroundColor: colors.surface,
    },
    narrowRow: { gap: SPACING.xs },
    stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
    stackedAccessories: { alignItems: 'flex-start' },
    stackedControl: { alignItems: 'flex-end', paddingBottom: SPACING.sm },
    control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    shadow: { boxShadow: `0 2px 2px -1px ${colors.shadow}` },
    separator: {
      position: 'absolute',
      top: 0,
      left: ROW_PADDING.horizontal,
      right: 0,
      height: 1,
      backgroundColor: colors.border,
    },
    insetSeparator: {
      left: ROW_PADDING.horizontal + ICON_TILE_SIZE + SPACING.md,
    },
    content: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: 56,
      paddingVertical: ROW_PADDING.vertical,
    },
    text: { flex: 1, minWidth: 0 },
    narrowText: { gap: 2 },
    titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    subtitleLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.sm,
      rowGap: SPACING.xs,
    },
    subtitleContent: { flexShrink: 1, flexDirection: 'row', gap: 5 },
    dot: { justifyContent: 'center' },
    subtitle: { flexShrink: 1, minWidth: 0 },
    value: { maxWidth: '40%' },
  });
