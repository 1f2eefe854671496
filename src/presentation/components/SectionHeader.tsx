import { StyleSheet, View } from 'react-native';
import { SPACING, MIN_TOUCH_SIZE } from '../constants';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export const SECTION_HEADER_PADDING = {
  top: 18,
  bottom: SPACING.sm,
  horizontal: SPACING.xs,
};

interface SectionHeaderProps {
  title: string;
  variant?: 'overline' | 'headline';
  action?: { label: string; onPress(): void };
}

export function SectionHeader({
  title,
  variant = 'overline',
  action,
}: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant={variant}
        color={variant === 'overline' ? 'textSecondary' : 'text'}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="captionStrong" color="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SECTION_HEADER_PADDING.horizontal,
  },
  title: {
    flex: 1,
    paddingTop: SECTION_HEADER_PADDING.top,
    paddingBottom: SECTION_HEADER_PADDING.bottom,
  },
  action: {
    minHeight: MIN_TOUCH_SIZE.phone,
    minWidth: MIN_TOUCH_SIZE.phone,
    paddingTop: 10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
