import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Calling it again updates the running service. */
  startService(usesMicrophone: boolean): void;
}

// Null on iOS, where the audio background mode keeps the class running.
export default TurboModuleRegistry.get<Spec>('NativeLiveClassService');
