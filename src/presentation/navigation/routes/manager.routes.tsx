import { ManagerNavigator } from '../ManagerNavigator';
import { RootStack } from '../rootStack';

export type ManagerParamList = { Manager: undefined };

export const managerRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="Manager" component={ManagerNavigator} />
  </RootStack.Group>
);
