import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  MAX_INLINE_FONT_SCALE,
  CORNER_RADIUS,
  SPACING,
  TONE_COLORS,
  MIN_TOUCH_SIZE,
  type IconName,
  type Tone,
} from '../constants';
import { useTheme } from '../providers/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** A text button at the end of the banner. */
  action?: { label: string; onPress(): void };
  /** Makes the whole banner a button, with a chevron. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  onPress,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;

  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={foreground}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        ) : null}
      </View>
    </>
  );

  return (
    <View
      style={[
        styles.banner,
        !isStacked && styles.inlineBanner,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
          <Icon name="chevron-right" color={foreground} />
        </Touchable>
      ) : (
        <View accessible role="alert" style={styles.content}>
          {content}
        </View>
      )}
      {action && (
        <Touchable
          onPress={action.onPress}
          style={[styles.action, !isStacked && styles.inlineAction]}
        >
          <AppText
            variant="bodyStrong"
            color={foreground}
            align="right"
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: CORNER_RADIUS.control },
  inlineBanner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE.phone,
    minWidth: MIN_TOUCH_SIZE.phone,
    justifyContent: 'center',
  },
  inlineAction: { maxWidth: '35%' },
  actionLabel: { textDecorationLine: 'underline' },
});
