import { KioskDetailScreen } from '../../screens/manager/kiosks/KioskDetailScreen';
import { PairKioskScreen } from '../../screens/manager/kiosks/PairKioskScreen';
import { RootStack } from '../rootStack';

export type KioskManagementParamList = {
  KioskDetail: { kioskId: string };
  PairKiosk: undefined;
};

export const kioskManagementRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="KioskDetail" component={KioskDetailScreen} />
    <RootStack.Screen name="PairKiosk" component={PairKioskScreen} />
  </RootStack.Group>
);
