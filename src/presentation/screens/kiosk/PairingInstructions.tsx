import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { CORNER_RADIUS, SPACING, type ThemeColors } from '../../constants';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useKioskLayout } from './useKioskLayout';

const STEPS = ['open', 'choose', 'enter'] as const;

/** Lays out the manager's steps beside `children`, the pairing code. */
export function PairingInstructions({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { inset, isCompact, isLandscape } = useKioskLayout();
  const columnStyle = [styles.column, isLandscape && styles.fill];

  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        isLandscape && styles.landscapeContent,
        { paddingHorizontal: inset, gap: inset },
      ]}
    >
      <View style={columnStyle}>{children}</View>
      <View style={columnStyle}>
        {STEPS.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={styles.stepNumber}>
              <AppText
                variant="subtitle"
                color="primary"
                allowFontScaling={false}
              >
                {index + 1}
              </AppText>
            </View>
            <AppText
              variant={isCompact ? 'kioskCaption' : 'kioskBody'}
              style={styles.fill}
            >
              {t(`kiosk.pairing.steps.${step}`)}
            </AppText>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingBottom: 2 * SPACING.xxl,
    },
    landscapeContent: { flexDirection: 'row' },
    column: { width: '100%', maxWidth: 560, gap: SPACING.xxl },
    step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
    stepNumber: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CORNER_RADIUS.full,
      backgroundColor: colors.primarySurface,
    },
  });
