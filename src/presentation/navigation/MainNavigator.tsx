import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useContainer } from '../hooks/useContainer';
import { useCurrentBuilding } from '../hooks/useCurrentBuilding';
import { useTheme } from '../providers/ThemeProvider';
import { AlertBanner } from '../screens/alerts/AlertBanner';
import { DevicesScreen } from '../screens/settings/DevicesScreen';
import { RootStack } from './rootStack';
import { alertsRoutes } from './routes/alerts.routes';
import { codesRoutes } from './routes/codes.routes';
import { kioskManagementRoutes } from './routes/kioskManagement.routes';
import { managerRoutes } from './routes/manager.routes';
import { notificationsRoutes } from './routes/notifications.routes';
import { TabNavigator } from './TabNavigator';

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  const theme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...theme,
    colors: { ...theme.colors, background: colors.background },
  };
}

export function MainNavigator() {
  const { navigation } = useContainer();
  const building = useCurrentBuilding();
  const theme = useNavigationTheme();

  return (
    <NavigationContainer
      ref={navigation.ref}
      theme={theme}
      onReady={navigation.dispatchPendingAction}
    >
      <BottomSheetModalProvider>
        <RootStack.Navigator screenOptions={{ headerShown: false }}>
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          <RootStack.Screen name="Devices" component={DevicesScreen} />
          {alertsRoutes}
          {codesRoutes}
          {notificationsRoutes}
          {building.isManager && (
            // The key closes the console when the current building changes.
            <RootStack.Group navigationKey={building.id}>
              {managerRoutes}
              {kioskManagementRoutes}
            </RootStack.Group>
          )}
        </RootStack.Navigator>
      </BottomSheetModalProvider>
      <AlertBanner />
    </NavigationContainer>
  );
}
