import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AlertFilter } from '../../domain/alerts';
import type { AlertsParamList } from './routes/alerts.routes';
import type { CodesParamList } from './routes/codes.routes';
import type { KioskManagementParamList } from './routes/kioskManagement.routes';
import type { ManagerParamList } from './routes/manager.routes';
import type { NotificationsParamList } from './routes/notifications.routes';

export type TabParamList = {
  Home: undefined;
  Codes: undefined;
  Alerts: { filter: AlertFilter } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Devices: undefined;
} & AlertsParamList &
  CodesParamList &
  KioskManagementParamList &
  ManagerParamList &
  NotificationsParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

export const RootStack = createNativeStackNavigator<RootStackParamList>();
