import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  requestTokens(): Promise<{ token: string; voipToken: string }>;
  revokeNotificationToken(): void;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('PerronPushTokens');
