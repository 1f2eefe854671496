import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, SPACING, MIN_TOUCH_SIZE } from '../constants';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface BackHeaderProps {
  title: string;
  onBack(): void;
  /** Usually an IconButton. */
  action?: ReactNode;
}

export function BackHeader({ title, onBack, action }: BackHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        onPress={() => onBack()}
      />
      <AppText
        role="heading"
        variant="headline"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE.phone },
});
