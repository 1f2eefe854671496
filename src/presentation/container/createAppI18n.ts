import type { Device } from '../../domain/platform/device';
import { createI18n, resolveLanguage } from '../i18n';
import type { SettingsStore } from '../store/settings.store';

/** Creates the phone app's translations, in the chosen language or else the device's. */
export function createAppI18n(device: Device, settingsStore: SettingsStore) {
  function getLanguage() {
    const { language } = settingsStore.getState();
    return language === 'system'
      ? resolveLanguage(device.getLanguageTags())
      : language;
  }

  const i18n = createI18n(getLanguage());
  settingsStore.subscribe(() => {
    if (i18n.language !== getLanguage()) {
      void i18n.changeLanguage(getLanguage());
    }
  });
  return i18n;
}
