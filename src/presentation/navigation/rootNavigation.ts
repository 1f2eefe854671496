import {
  CommonActions,
  createNavigationContainerRef,
} from '@react-navigation/native';
import type { RootStackParamList } from './rootStack';

/** Navigation for code outside React, such as the handler of a pressed notification. */
export function createRootNavigation() {
  const ref = createNavigationContainerRef<RootStackParamList>();
  let pendingAction: CommonActions.Action | null = null;

  function dispatchPendingAction() {
    if (pendingAction && ref.isReady()) {
      ref.dispatch(pendingAction);
      pendingAction = null;
    }
  }

  return {
    ref,
    dispatchPendingAction,
    /** On a cold start the request is held until the navigator is mounted. */
    navigate<Name extends keyof RootStackParamList>(
      name: Name,
      params?: RootStackParamList[Name],
    ) {
      pendingAction = CommonActions.navigate(name, params, { pop: true });
      dispatchPendingAction();
    },
  };
}
