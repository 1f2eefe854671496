import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../components';
import { SPACING, MIN_TOUCH_SIZE } from '../../constants';
import { LanguageSwitch } from './LanguageSwitch';
import { useKioskLayout } from './useKioskLayout';

interface KioskHeaderProps extends PropsWithChildren {
  title?: string;
  onBack?(): void;
}

export function KioskHeader({ title, onBack, children }: KioskHeaderProps) {
  const { t } = useTranslation();
  const { inset, isCompact } = useKioskLayout();

  return (
    <View
      style={[
        styles.header,
        isCompact && styles.compactHeader,
        { paddingHorizontal: inset },
      ]}
    >
      {onBack && (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          variant="overlay"
          size={MIN_TOUCH_SIZE.kiosk}
          onPress={() => onBack()}
        />
      )}
      <View style={styles.content}>
        {title ? (
          <AppText role="heading" variant={isCompact ? 'title' : 'kioskTitle'}>
            {title}
          </AppText>
        ) : null}
        {children}
      </View>
      <LanguageSwitch />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.xl,
  },
  compactHeader: { paddingTop: SPACING.lg, paddingBottom: SPACING.lg },
  content: { flex: 1 },
});
