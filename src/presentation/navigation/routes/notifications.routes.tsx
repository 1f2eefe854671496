import { CallReadinessScreen } from '../../screens/settings/notifications/CallReadinessScreen';
import { DoNotDisturbScreen } from '../../screens/settings/notifications/DoNotDisturbScreen';
import { RootStack } from '../rootStack';

export type NotificationsParamList = {
  CallReadiness: undefined;
  DoNotDisturb: undefined;
};

export const notificationsRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="CallReadiness" component={CallReadinessScreen} />
    <RootStack.Screen name="DoNotDisturb" component={DoNotDisturbScreen} />
  </RootStack.Group>
);
