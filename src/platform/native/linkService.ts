import { Linking } from 'react-native';
import type { LinkService } from '../system';

function isAppUrl(url: string | null | undefined): url is string {
  return url?.startsWith('epigraph://') ?? false;
}

export function createLinkService(): LinkService {
  // Linking returns the launch URL on every call, which would reopen it after a remount.
  let isInitialUrlConsumed = false;

  return {
    async getInitialUrl() {
      if (isInitialUrlConsumed) {
        return null;
      }
      isInitialUrlConsumed = true;
      const url = await Linking.getInitialURL();
      return isAppUrl(url) ? url : null;
    },

    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (isAppUrl(url)) {
          listener(url);
        }
      });
      return () => subscription.remove();
    },

    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
