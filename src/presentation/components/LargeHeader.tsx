import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CONTENT_INSET,
  MAX_BAR_FONT_SCALE,
  SPACING,
  MIN_TOUCH_SIZE,
} from '../constants';
import { AppText } from './AppText';

interface LargeHeaderProps {
  title: string;
  /** Usually a compact Button. It wraps below the title when both do not fit. */
  action?: ReactNode;
}

export function LargeHeader({ title, action }: LargeHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <AppText
          role="heading"
          variant="largeTitle"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: CONTENT_INSET,
    paddingTop: SPACING.md,
    paddingBottom: 10,
  },
  title: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE.phone,
    justifyContent: 'center',
  },
});
