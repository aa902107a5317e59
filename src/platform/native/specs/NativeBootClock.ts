import { TurboModuleRegistry, type TurboModule } from 'react-native';

// performance.now() stops while the device sleeps, and Date.now() follows the user's clock.
export interface Spec extends TurboModule {
  getElapsedMs(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBootClock');
