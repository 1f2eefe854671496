import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { useUnreadAlertCount } from '../screens/alerts/useUnreadAlertCount';
import { CodesScreen } from '../screens/codes/CodesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { OfflineListLoader } from './OfflineListLoader';
import type { TabParamList } from './rootStack';
import { createTabOptions, renderTabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  const unreadCount = useUnreadAlertCount();
  const unreadOptions = unreadCount > 0 && {
    tabBarBadge: unreadCount > 99 ? '99+' : unreadCount,
    tabBarAccessibilityLabel: t('home.tabs.unreadAlerts', {
      count: unreadCount,
    }),
  };

  return (
    <>
      <OfflineListLoader />
      <Tab.Navigator tabBar={renderTabBar}>
        <Tab.Screen
          name="Home"
          component={HomeScreen}
          options={createTabOptions(t('home.tabs.home'), 'home')}
        />
        <Tab.Screen
          name="Codes"
          component={CodesScreen}
          options={createTabOptions(t('home.tabs.codes'), 'pin')}
        />
        <Tab.Screen
          name="Alerts"
          component={AlertsScreen}
          options={{
            ...createTabOptions(t('home.tabs.alerts'), 'notifications'),
            ...unreadOptions,
          }}
        />
        <Tab.Screen
          name="Settings"
          component={SettingsScreen}
          options={createTabOptions(t('home.tabs.settings'), 'settings')}
        />
      </Tab.Navigator>
    </>
  );
}
