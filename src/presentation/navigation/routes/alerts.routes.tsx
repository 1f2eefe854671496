import type { AlertReference } from '../../../domain/alerts';
import { AlertDetailScreen } from '../../screens/alerts/AlertDetailScreen';
import { RootStack } from '../rootStack';

export type AlertsParamList = { AlertDetail: AlertReference };

export const alertsRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="AlertDetail" component={AlertDetailScreen} />
  </RootStack.Group>
);
