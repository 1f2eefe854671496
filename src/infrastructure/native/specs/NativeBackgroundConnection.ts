import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  startConnection(): Promise<void>;
  stopConnection(): Promise<void>;
  /** Resolves when the system prompt opens, before the user responds. */
  requestBatteryExemption(): Promise<void>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('PerronBackgroundConnection');
