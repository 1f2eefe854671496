import { StyleSheet, View } from 'react-native';
import {
  CodeField,
  type RenderCellOptions,
} from 'react-native-confirmation-code-field';
import { DIGIT_CODE_LENGTH, normalizeDigitCode } from '../../domain/digitCode';
import { CORNER_RADIUS, SPACING, type ThemeColors } from '../constants';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppText } from './AppText';
import { useInputComponent, type InputProps } from './useInputComponent';

interface DigitCodeFieldProps extends Omit<InputProps, 'style'> {
  /** Accessible name; it is not displayed. */
  label: string;
  value: string;
  /** Receives at most six digits, with everything else removed. */
  onChangeText(code: string): void;
  size?: 'regular' | 'large';
  hasError?: boolean;
  isMasked?: boolean;
  /** Keeps the system keyboard closed and the next cell highlighted. */
  hasExternalKeypad?: boolean;
}

export function DigitCodeField({
  label,
  value,
  onChangeText,
  size = 'regular',
  hasError = false,
  isMasked = false,
  hasExternalKeypad = false,
  ...inputProps
}: DigitCodeFieldProps) {
  const styles = useThemedStyles(createStyles);
  const Input = useInputComponent();
  const isLarge = size === 'large';

  function renderCell({ index, symbol, isFocused }: RenderCellOptions) {
    const isActive = hasExternalKeypad ? index === value.length : isFocused;
    return (
      <View
        key={index}
        aria-hidden
        style={[
          styles.cell,
          isLarge && styles.largeCell,
          isActive && styles.activeCell,
          hasError && styles.invalidCell,
        ]}
      >
        {isMasked && symbol ? (
          <View style={[styles.mask, isLarge && styles.largeMask]} />
        ) : (
          <AppText variant={isLarge ? 'kioskTitle' : 'kioskBodyStrong'}>
            {symbol}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <CodeField
      InputComponent={Input}
      aria-label={label}
      value={value}
      onChangeText={(text: string) => onChangeText(normalizeDigitCode(text))}
      cellCount={DIGIT_CODE_LENGTH}
      // The library's default of six characters would cut the last digit from a pasted `004 217`.
      maxLength={undefined}
      inputMode={hasExternalKeypad ? 'none' : 'numeric'}
      autoComplete={isMasked ? 'off' : 'one-time-code'}
      secureTextEntry={isMasked}
      rootStyle={isLarge ? styles.largeCells : styles.cells}
      renderCell={renderCell}
      {...inputProps}
    />
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    cells: { gap: SPACING.sm },
    largeCells: { gap: SPACING.md },
    cell: {
      flex: 1,
      minHeight: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: CORNER_RADIUS.control,
      backgroundColor: colors.surface,
    },
    largeCell: { minHeight: 92, borderRadius: CORNER_RADIUS.card },
    activeCell: {
      borderColor: colors.primary,
      boxShadow: `inset 0 0 0 1px ${colors.primary}`,
      backgroundColor: colors.primarySurface,
    },
    invalidCell: {
      borderColor: colors.error,
      boxShadow: `inset 0 0 0 1px ${colors.error}`,
    },
    mask: {
      width: 14,
      height: 14,
      borderRadius: CORNER_RADIUS.full,
      backgroundColor: colors.text,
    },
    largeMask: { width: 22, height: 22 },
  });
