import * as timers from 'node:timers';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { runCleanups } from './cleanup';

jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The garbage collection timeout of an unused query would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  ...timers,
  setTimeout: (handler, delayMs) => timers.setTimeout(handler, delayMs).unref(),
});

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// Responses and socket events arrive over real connections, so they cannot be wrapped in act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  jest.useRealTimers();
  await runCleanups();
});
