import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Replaces the snapshot file atomically, then reloads the widgets. */
  writeSnapshot(snapshotJson: string): Promise<void>;
}

// Codegen requires the default export.
export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidgetStore');
