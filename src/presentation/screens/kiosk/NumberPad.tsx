import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import {
  FIXED_COLORS,
  ICON_SIZE,
  CORNER_RADIUS,
  SPACING,
  MIN_TOUCH_SIZE,
} from '../../constants';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface NumberPadProps {
  value: string;
  isDisabled: boolean;
  onChange(value: string): void;
}

export function NumberPad({ value, isDisabled, onChange }: NumberPadProps) {
  const { t } = useTranslation();

  function renderDigitKey(digit: string) {
    return (
      <Touchable
        key={digit}
        disabled={isDisabled}
        onPress={() => onChange(value + digit)}
        style={[styles.key, styles.digitKey]}
      >
        <AppText variant="kioskKey">{digit}</AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.pad, isDisabled && styles.disabledPad]}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          disabled={isDisabled}
          onPress={() => onChange('')}
          style={styles.key}
        >
          <AppText variant="kioskCaption">{t('kiosk.keys.clear')}</AppText>
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('kiosk.keys.deleteDigit')}
          disabled={isDisabled}
          onPress={() => onChange(value.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace" size={ICON_SIZE.lg} color="text" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, maxHeight: 474, gap: SPACING.md },
  disabledPad: { opacity: 0.35 },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.md },
  key: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE.kiosk,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.sheet,
  },
  digitKey: { backgroundColor: FIXED_COLORS.overlaySubtle },
});
