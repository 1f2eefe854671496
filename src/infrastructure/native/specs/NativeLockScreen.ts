import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** On Android, the app is visible above the lock screen only while this is true. */
  setCallActive(isActive: boolean): void;
  requestDeviceUnlock(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PerronLockScreen');
