export { expect } from '@playwright/test';
export { MANAGER_PIN } from '../../dev/browser/deviceOptions';
export { POPULATED_BUILDING, type TestBuilding } from './buildings';
export { test } from './deviceFixtures';
export {
  readDeviceState,
  restartWithEmptyCache,
  setDeviceState,
} from './devices';
export { waitForEmail } from './emails';
