import alertsEn from './sections/alerts.en.json';
import alertsFr from './sections/alerts.fr.json';
import authEn from './sections/auth.en.json';
import authFr from './sections/auth.fr.json';
import callsEn from './sections/calls.en.json';
import callsFr from './sections/calls.fr.json';
import codesEn from './sections/codes.en.json';
import codesFr from './sections/codes.fr.json';
import commonEn from './sections/common.en.json';
import commonFr from './sections/common.fr.json';
import errorsEn from './sections/errors.en.json';
import errorsFr from './sections/errors.fr.json';
import homeEn from './sections/home.en.json';
import homeFr from './sections/home.fr.json';
import kioskEn from './sections/kiosk.en.json';
import kioskFr from './sections/kiosk.fr.json';
import kioskManagerEn from './sections/kioskManager.en.json';
import kioskManagerFr from './sections/kioskManager.fr.json';
import managerEn from './sections/manager.en.json';
import managerFr from './sections/manager.fr.json';
import notificationsEn from './sections/notifications.en.json';
import notificationsFr from './sections/notifications.fr.json';
import settingsEn from './sections/settings.en.json';
import settingsFr from './sections/settings.fr.json';

export const en = {
  alerts: alertsEn,
  auth: authEn,
  calls: callsEn,
  codes: codesEn,
  common: commonEn,
  errors: errorsEn,
  home: homeEn,
  kiosk: kioskEn,
  kioskManager: kioskManagerEn,
  manager: managerEn,
  notifications: notificationsEn,
  settings: settingsEn,
};

export const fr = {
  alerts: alertsFr,
  auth: authFr,
  calls: callsFr,
  codes: codesFr,
  common: commonFr,
  errors: errorsFr,
  home: homeFr,
  kiosk: kioskFr,
  kioskManager: kioskManagerFr,
  manager: managerFr,
  notifications: notificationsFr,
  settings: settingsFr,
};
