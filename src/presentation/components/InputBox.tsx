import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CONTROL_HEIGHT,
  getMaxFontScale,
  CORNER_RADIUS,
  SPACING,
  TEXT_VARIANTS,
  type ThemeColors,
} from '../constants';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { useTheme } from '../providers/ThemeProvider';
import { useInputComponent, type InputProps } from './useInputComponent';

export interface InputBoxProps extends Omit<InputProps, 'style'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  size?: 'regular' | 'large';
  hasError?: boolean;
}

/** The outlined input shared by TextField and SearchField. */
export function InputBox({
  leading,
  trailing,
  size = 'regular',
  hasError = false,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const { colors, isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const Input = useInputComponent();
  const [isFocused, setIsFocused] = useState(false);
  const isLarge = size === 'large';

  return (
    <View
      style={[
        styles.box,
        isLarge && styles.largeBox,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {leading}
      <Input
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        style={[styles.input, isLarge && styles.largeInput]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: 14,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: CORNER_RADIUS.control,
      backgroundColor: colors.surface,
    },
    largeBox: {
      gap: SPACING.md,
      minHeight: 76,
      paddingHorizontal: SPACING.xl,
      borderRadius: CORNER_RADIUS.card,
    },
    focused: {
      borderColor: colors.primary,
      boxShadow: `inset 0 0 0 1px ${colors.primary}`,
    },
    invalid: {
      borderColor: colors.error,
      boxShadow: `inset 0 0 0 1px ${colors.error}`,
    },
    // The box draws the focus indicator, so the input's own outline is off.
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: 0,
      paddingVertical: SPACING.sm,
      fontSize: TEXT_VARIANTS.body.fontSize,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    largeInput: { fontSize: TEXT_VARIANTS.kioskBody.fontSize },
  });
