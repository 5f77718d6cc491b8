import { AppState } from 'react-native';
import type { AppLifecycle } from '../system';

/** iOS is `inactive` under Control Center and system dialogs, where the app is still visible. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isForeground,

  subscribe(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() !== wasForeground) {
        wasForeground = isForeground();
        listener(wasForeground);
      }
    });
    return () => subscription.remove();
  },
};
