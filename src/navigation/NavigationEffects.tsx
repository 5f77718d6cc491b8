import { useWidgetRefresh } from '../hooks/useWidgetRefresh';
import type { RootNavigationRef } from './navigationRef';
import { useDeepLinks } from './useDeepLinks';
import { useDraftRecovery } from './useDraftRecovery';
import { useFrameOrientation } from './useFrameOrientation';
import { useIncomingShares } from './useIncomingShares';

/** Responds to events from outside the interface. Mounts once the navigator is ready. */
export function NavigationEffects({
  navigationRef,
}: {
  navigationRef: RootNavigationRef;
}): null {
  useWidgetRefresh();
  useDraftRecovery(navigationRef);
  useDeepLinks(navigationRef);
  useIncomingShares(navigationRef);
  useFrameOrientation(navigationRef);
  return null;
}
