import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useHasOpenOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../context/toast';
import { parseDeepLink, type DeepLink } from '../services/widget/deepLink';
import type { RootNavigationRef } from './navigationRef';

const PENDING_LINK_MESSAGES = {
  Detail: 'Your quote opens when you finish here.',
  Editor: 'A new quote opens when you finish here.',
};

/**
 * Opens the links of the widget above the current screen, so a draft or an import preview stays
 * mounted. A link waits for an open sheet or dialog, which includes the progress of an import.
 */
export function useDeepLinks(navigationRef: RootNavigationRef): void {
  const { linkService } = useServices();
  const hasOpenOverlay = useHasOpenOverlay();
  const pendingLink = useRef<DeepLink | null>(null);

  const receiveUrl = useEffectEvent((url: string | null): void => {
    const link = parseDeepLink(url);
    if (link === null) {
      return;
    }
    if (!hasOpenOverlay) {
      openLink(navigationRef, link);
    } else if (!isLinkOpen(navigationRef, link)) {
      pendingLink.current = link;
      showToast(PENDING_LINK_MESSAGES[link.routeName]);
    }
  });

  useEffect(() => {
    // Without the launch URL the app opens on the Library.
    linkService.getInitialUrl().then(receiveUrl, () => undefined);
    return linkService.subscribe(url => receiveUrl(url));
  }, [linkService]);

  useEffect(() => {
    const link = pendingLink.current;
    if (link !== null && !hasOpenOverlay) {
      pendingLink.current = null;
      openLink(navigationRef, link);
    }
  }, [navigationRef, hasOpenOverlay]);
}

function openLink(navigationRef: RootNavigationRef, link: DeepLink): void {
  // The frame controls the orientation while it is in the stack.
  if (navigationRef.getCurrentRoute()?.name === 'Frame') {
    navigationRef.goBack();
  }
  if (!isLinkOpen(navigationRef, link)) {
    navigationRef.dispatch(
      StackActions.push(link.routeName, { quoteId: link.quoteId }),
    );
  }
}

function isLinkOpen(navigationRef: RootNavigationRef, link: DeepLink): boolean {
  const route = navigationRef.getCurrentRoute();
  const params = route?.params as { quoteId?: string } | undefined;
  return route?.name === link.routeName && params?.quoteId === link.quoteId;
}
