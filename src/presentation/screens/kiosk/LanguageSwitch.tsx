import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components';
import { FIXED_COLORS, RADIUS } from '../../constants';
import { LANGUAGE_NAMES } from '../../i18n';

export function LanguageSwitch() {
  const { i18n } = useTranslation();
  const otherLanguage = i18n.language === 'fr' ? 'en' : 'fr';
  return (
    <Button
      label={LANGUAGE_NAMES[otherLanguage]}
      accessibilityLanguage={otherLanguage}
      icon="language"
      variant="overlay"
      size="large"
      onPress={() => i18n.changeLanguage(otherLanguage)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADIUS.full,
    backgroundColor: FIXED_COLORS.overlaySubtle,
  },
});
