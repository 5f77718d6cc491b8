import type { WidgetStore } from '../storage';
import NativeWidgetStore from './specs/NativeWidgetStore';

export const widgetStore: WidgetStore = {
  writeSnapshot: snapshotJson => NativeWidgetStore.writeSnapshot(snapshotJson),
};
