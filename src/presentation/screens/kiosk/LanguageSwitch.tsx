import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components';
import { FIXED_COLORS, CORNER_RADIUS, MIN_TOUCH_SIZE } from '../../constants';
import { LANGUAGE_NAMES } from '../../i18n';
import { useKioskLayout } from './useKioskLayout';

export function LanguageSwitch() {
  const { i18n } = useTranslation();
  const { isPhoneWidth } = useKioskLayout();
  const otherLanguage = i18n.language === 'fr' ? 'en' : 'fr';
  const buttonProps = {
    label: LANGUAGE_NAMES[otherLanguage],
    accessibilityLanguage: otherLanguage,
    icon: 'language',
    variant: 'overlay',
    onPress: () => i18n.changeLanguage(otherLanguage),
    style: styles.button,
  } as const;

  return isPhoneWidth ? (
    <IconButton {...buttonProps} size={MIN_TOUCH_SIZE.kiosk} />
  ) : (
    <Button {...buttonProps} size="large" />
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: FIXED_COLORS.overlaySubtle,
  },
});
