import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  startLock(): Promise<void>;
  stopLock(): Promise<void>;
  getLockState(): Promise<'locked' | 'pinned' | 'unlocked'>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PerronKioskLock');
