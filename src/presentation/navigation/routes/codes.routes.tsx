import { CodeDetailScreen } from '../../screens/codes/CodeDetailScreen';
import { RootStack } from '../rootStack';

export type CodesParamList = {
  CodeDetail: { codeId: string };
};

export const codesRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="CodeDetail" component={CodeDetailScreen} />
  </RootStack.Group>
);
