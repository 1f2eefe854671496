import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackHeader, IconButton } from '../components';
import { MAX_CONTENT_WIDTH, SPACING } from '../constants';
import { useCurrentBuilding } from '../hooks/useCurrentBuilding';
import { AccessLogScreen } from '../screens/manager/accessLog/AccessLogScreen';
import { DirectoryScreen } from '../screens/manager/directory/DirectoryScreen';
import { EntryPointsScreen } from '../screens/manager/entryPoints/EntryPointsScreen';
import { KiosksScreen } from '../screens/manager/kiosks/KiosksScreen';
import { ResidentsScreen } from '../screens/manager/residents/ResidentsScreen';
import type { RootScreenProps } from './rootStack';
import type { ManagerTabParamList } from './routes/manager.routes';
import { createTabOptions, renderTabBar } from './TabBar';

const Tab = createBottomTabNavigator<ManagerTabParamList>();

export function ManagerNavigator({ navigation }: RootScreenProps<'Manager'>) {
  const { t } = useTranslation();
  const { name } = useCurrentBuilding();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <BackHeader
          title={t('manager.title', { name })}
          onBack={navigation.pop}
          action={
            <IconButton
              icon="settings"
              label={t('manager.settings.title')}
              onPress={() => navigation.navigate('BuildingSettings')}
            />
          }
        />
      </View>
      <Tab.Navigator tabBar={renderTabBar} backBehavior="none">
        <Tab.Screen
          name="EntryPoints"
          component={EntryPointsScreen}
          options={createTabOptions(
            t('manager.tabs.entryPoints'),
            'meeting-room',
          )}
        />
        <Tab.Screen
          name="Directory"
          component={DirectoryScreen}
          options={createTabOptions(t('manager.tabs.directory'), 'apartment')}
        />
        <Tab.Screen
          name="Residents"
          component={ResidentsScreen}
          options={createTabOptions(t('manager.tabs.residents'), 'people-alt')}
        />
        <Tab.Screen
          name="AccessLog"
          component={AccessLogScreen}
          options={createTabOptions(t('manager.tabs.accessLog'), 'history')}
        />
        <Tab.Screen
          name="Kiosks"
          component={KiosksScreen}
          options={createTabOptions(t('manager.tabs.kiosks'), 'tablet-mac')}
        />
      </Tab.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    marginBottom: -SPACING.sm,
  },
});
