import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ICON_SIZE, SPACING, MIN_TOUCH_SIZE } from '../constants';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends Omit<InputBoxProps, 'leading' | 'trailing'> {
  /** Accessible name and placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const isLarge = inputProps.size === 'large';
  const clearButton = inputProps.value !== '' && (
    <IconButton
      icon="cancel"
      label={t('common.clearSearch')}
      size={isLarge ? MIN_TOUCH_SIZE.kiosk : MIN_TOUCH_SIZE.phone}
      onPress={() => inputProps.onChangeText('')}
      style={styles.clearButton}
    />
  );

  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <Icon
          name="search"
          size={isLarge ? ICON_SIZE.lg : ICON_SIZE.md}
          color="textSecondary"
        />
      }
      trailing={clearButton}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.md },
});
