import { queryOptions } from '@tanstack/react-query';
import type { NotificationPreferencesUpdate } from '../../domain/api';
import type { NotificationTarget } from '../../domain/platform/notifications';
import { createDevicesService } from '../../infrastructure/services/devices.service';
import type { Core } from '../container/createCore';
import { createPermissionsStore } from '../store/permissions.store';
import { createTestRingModule } from './testRing.module';

function showServerNotifications({ platform, socket }: Core) {
  socket.on('notification:show', async ({ notification, isPushed }) => {
    const { buildingId, alertId, ...content } = notification;
    const hasInAppBanner =
      alertId !== null && content.category !== 'missedCalls';
    const isShownElsewhere = platform.appLifecycle.isForeground()
      ? hasInAppBanner
      : isPushed;
    if (!isShownElsewhere) {
      await platform.notifications.showNotification({
        ...content,
        target: { buildingId, alertId },
      });
    }
  });
}

function openPressedNotifications({ navigation, platform, session }: Core) {
  let pendingTarget: NotificationTarget | null = null;

  function openPendingTarget() {
    const { status } = session.store.getState();
    // Restoring the saved settings would overwrite a building that was selected earlier.
    if (!pendingTarget || status === 'restoring') {
      return;
    }
    const { buildingId, alertId } = pendingTarget;
    pendingTarget = null;
    if (status === 'signedOut') {
      return;
    }
    session.selectBuilding(buildingId);
    if (alertId) {
      navigation.navigate('AlertDetail', { buildingId, alertId });
    } else {
      navigation.navigate('Tabs', { screen: 'Alerts' });
    }
  }

  session.store.subscribe(openPendingTarget);
  platform.notifications.onPress(target => {
    pendingTarget = target;
    openPendingTarget();
  });
}

function holdBackgroundConnection({ platform, session, socket }: Core) {
  const { appLifecycle, backgroundConnection, pushGateway } = platform;

  async function applySessionStatus() {
    const { status } = session.store.getState();
    if (status === 'signedIn') {
      // Android can refuse a start from the background. The next foreground change repeats it.
      await backgroundConnection.startConnection().catch(() => {});
    } else if (status === 'signedOut') {
      await backgroundConnection.stopConnection();
    }
  }

  session.store.subscribe(applySessionStatus);
  appLifecycle.onForegroundChange(applySessionStatus);
  // A sleeping Android phone runs no timer, so its socket would reconnect only at the next alarm.
  socket.onStatusChange(async status => {
    if (status === 'connecting' || status === 'offline') {
      await applySessionStatus();
    }
  });
  // A push resumes a suspended iPhone, whose socket must be replaced before Answer needs it.
  pushGateway.onMessage(() => socket.checkConnection({ shouldResync: false }));
}

export function createNotificationsModule(core: Core) {
  const { client, platform, queryClient, session, socket } = core;
  const service = createDevicesService(client, platform);
  const permissionsStore = createPermissionsStore(platform.permissions);
  const { refreshStatuses } = permissionsStore.getState();
  const deviceQuery = queryOptions({
    queryKey: ['registeredDevice'],
    queryFn: service.registerDevice,
  });

  async function renewRegistration() {
    if (session.store.getState().status === 'signedIn') {
      await queryClient.prefetchQuery({ ...deviceQuery, staleTime: 0 });
    }
  }

  showServerNotifications(core);
  openPressedNotifications(core);
  holdBackgroundConnection(core);
  socket.onResync(renewRegistration);
  platform.appLifecycle.onForegroundChange(async isForeground => {
    if (isForeground) {
      await Promise.all([refreshStatuses(), renewRegistration()]);
    }
  });
  session.onSignIn(refreshStatuses);
  session.onSignOut(() => platform.notifications.clearNotifications());
  session.onSignOut(() => platform.pushGateway.unregister());

  return {
    deviceQuery,
    permissionsStore,
    testRingStore: createTestRingModule(core, service).store,
    isRingingEnabled: () =>
      queryClient.getQueryData(deviceQuery.queryKey)?.preferences.calls ?? true,
    async updatePreferences(changes: NotificationPreferencesUpdate) {
      const device = await service.updatePreferences(changes);
      // A registration that is in flight would return the previous preferences.
      await queryClient.cancelQueries(deviceQuery);
      queryClient.setQueryData(deviceQuery.queryKey, device);
    },
  };
}
