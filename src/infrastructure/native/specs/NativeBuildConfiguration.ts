import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** The value of PERRON_SERVER_URL at build time. It can be empty only in a debug build. */
  getServerUrl(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>(
  'PerronBuildConfiguration',
);
