import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { CORNER_RADIUS, SPACING, type ThemeColors } from '../../../constants';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { PAIRING_STEPS, type PairingStep } from './usePairingForm';

export function PairingStepHeader({ step }: { step: PairingStep }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const stepIndex = PAIRING_STEPS.indexOf(step);
  const title = t(`kioskManager.pairing.${step}.title`);
  useAnnouncement(title);

  return (
    <View style={styles.header}>
      <View aria-hidden style={styles.progress}>
        {PAIRING_STEPS.map((key, index) => (
          <View
            key={key}
            style={[
              styles.segment,
              index <= stepIndex && styles.reachedSegment,
            ]}
          />
        ))}
      </View>
      <AppText variant="overline" color="primary">
        {t('kioskManager.pairing.step', {
          number: stepIndex + 1,
          total: PAIRING_STEPS.length,
        })}
      </AppText>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">
        {t(`kioskManager.pairing.${step}.message`, {
          link: t('auth.setUpKiosk'),
        })}
      </AppText>
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    header: {
      gap: SPACING.sm,
      marginBottom: SPACING.sm,
      paddingHorizontal: SPACING.xs,
    },
    progress: {
      flexDirection: 'row',
      gap: SPACING.sm,
      marginBottom: SPACING.lg,
    },
    segment: {
      flex: 1,
      height: 4,
      borderRadius: CORNER_RADIUS.full,
      backgroundColor: colors.borderStrong,
    },
    reachedSegment: { backgroundColor: colors.primary },
  });
