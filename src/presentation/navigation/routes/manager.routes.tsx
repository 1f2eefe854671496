import type { NavigatorScreenParams } from '@react-navigation/native';
import { EntryPointDetailScreen } from '../../screens/manager/entryPoints/EntryPointDetailScreen';
import { ResidentImportScreen } from '../../screens/manager/residentImport/ResidentImportScreen';
import { ResidentDetailScreen } from '../../screens/manager/residents/ResidentDetailScreen';
import { BuildingSettingsScreen } from '../../screens/manager/settings/BuildingSettingsScreen';
import { ManagerNavigator } from '../ManagerNavigator';
import { RootStack } from '../rootStack';

export type ManagerTabParamList = {
  EntryPoints: undefined;
  Directory: undefined;
  Residents: undefined;
  /** `around` is a timestamp with the building's UTC offset. */
  AccessLog: { around: string; entryPointId?: string } | undefined;
  Kiosks: undefined;
};

export type ManagerParamList = {
  Manager: NavigatorScreenParams<ManagerTabParamList> | undefined;
  EntryPointDetail: { entryPointId: string };
  ResidentDetail: { residentId: string };
  ResidentImport: undefined;
  BuildingSettings: undefined;
};

export const managerRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="Manager" component={ManagerNavigator} />
    <RootStack.Screen
      name="EntryPointDetail"
      component={EntryPointDetailScreen}
    />
    <RootStack.Screen name="ResidentDetail" component={ResidentDetailScreen} />
    <RootStack.Screen name="ResidentImport" component={ResidentImportScreen} />
    <RootStack.Screen
      name="BuildingSettings"
      component={BuildingSettingsScreen}
    />
  </RootStack.Group>
);
