import { Platform } from 'react-native';
import { getModel, getVersion } from 'react-native-device-info';
import { getLocales, getTimeZone } from 'react-native-localize';
import type { Device } from '../../domain/platform/device';

export function createNativeDevice(): Device {
  return {
    os: Platform.OS === 'ios' ? 'ios' : 'android',
    name: getModel(),
    appVersion: getVersion(),
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getTimeZone,
  };
}
