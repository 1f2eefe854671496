import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { zAccessCodeCreate } from '../../../domain/api';
import { AppText, IconButton } from '../../components';

const maxUsesSchema = zAccessCodeCreate.shape.maxUses;

const isAllowedCount = (count: number) =>
  maxUsesSchema.safeParse(count).success;

interface UseCountStepperProps {
  value: number;
  onChange(count: number): void;
}

export function UseCountStepper({ value, onChange }: UseCountStepperProps) {
  const { t } = useTranslation();

  function changeCount(count: number) {
    onChange(count);
    AccessibilityInfo.announceForAccessibility(t('codes.useCount', { count }));
  }

  return (
    <View style={styles.stepper}>
      <View accessible style={styles.label}>
        <AppText variant="bodyStrong">{t('codes.form.maxUses')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('codes.form.maxUsesRange', {
            minimum: maxUsesSchema.minValue,
            maximum: maxUsesSchema.maxValue,
          })}
        </AppText>
      </View>
      <IconButton
        icon="remove"
        label={t('codes.form.fewerUses')}
        variant="tonal"
        shape="square"
        isDisabled={!isAllowedCount(value - 1)}
        onPress={() => changeCount(value - 1)}
      />
      <AppText variant="headline" align="center" style={styles.count}>
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={t('codes.form.moreUses')}
        variant="tonal"
        shape="square"
        isDisabled={!isAllowedCount(value + 1)}
        onPress={() => changeCount(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  count: { minWidth: 40, fontVariant: ['tabular-nums'] },
});
