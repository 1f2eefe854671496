import { StyleSheet, View } from 'react-native';
import { AppText, Button, Icon } from '../../components';
import {
  FIXED_COLORS,
  ICON_SIZE,
  type IconName,
  CORNER_RADIUS,
  SPACING,
} from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface CallNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
  isLarge?: boolean;
}

/** A warning that stays readable over video. */
export function CallNotice({
  icon,
  title,
  message,
  action,
  isLarge = false,
}: CallNoticeProps) {
  useAnnouncement(`${title}. ${message}`);

  return (
    <View role="alert" style={[styles.notice, isLarge && styles.largeNotice]}>
      <Icon
        name={icon}
        size={isLarge ? ICON_SIZE.lg : ICON_SIZE.md}
        color="warning"
      />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant={isLarge ? 'subtitle' : 'bodyStrong'} color="white">
            {title}
          </AppText>
          <AppText
            variant={isLarge ? 'bodyLarge' : 'caption'}
            color="textSecondary"
          >
            {message}
          </AppText>
        </View>
        {action && (
          <Button
            label={action.label}
            variant="link"
            size="compact"
            style={styles.action}
            onPress={action.onPress}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: CORNER_RADIUS.card,
    borderWidth: 1,
    borderColor: FIXED_COLORS.overlay,
    backgroundColor: FIXED_COLORS.scrimStrong,
  },
  largeNotice: { gap: SPACING.lg, padding: SPACING.lg },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  // Yoga ignores the flexBasis of a lone child that both grows and shrinks, so the row would not wrap.
  text: { flexGrow: 1, flexBasis: 128 },
  action: { paddingHorizontal: 0 },
});
