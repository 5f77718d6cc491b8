import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useHasOpenOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { showErrorToast, showToast } from '../context/toast';
import type { IncomingShare } from '../platform/transfer';
import type { RootStackParamList } from '../types/navigation';
import type { RootNavigationRef } from './navigationRef';

interface StackRoute {
  name: string;
  params?: object;
}

/**
 * Opens the text and files that other apps send, one at a time and oldest first. Each is opened
 * once a launch, so one that the user closes without a decision returns at the next launch.
 */
export function useIncomingShares(navigationRef: RootNavigationRef): void {
  const { incomingShareQueue, appLifecycle } = useServices();
  const hasOpenOverlay = useHasOpenOverlay();
  const seenIds = useRef(new Set<string>());
  const pendingShares = useRef<IncomingShare[]>([]);

  /** Returns whether a share was opened. */
  const openNextShare = useEffectEvent((): boolean => {
    const [share] = pendingShares.current;
    if (share === undefined) {
      return false;
    }
    const routes = navigationRef.getRootState()?.routes ?? [];
    // The user who follows the Import screen's instructions returns with a file while it is open.
    const replacesTopRoute = isIdleImport(routes.at(-1));
    if (routes.some(hasUnsavedWork) || (hasOpenOverlay && !replacesTopRoute)) {
      return false;
    }
    pendingShares.current.shift();
    const createAction = replacesTopRoute
      ? StackActions.replace
      : StackActions.push;
    const { name, params } = createShareRoute(share);
    navigationRef.dispatch(createAction(name, params));
    return true;
  });

  const receiveShares = useEffectEvent((shares: IncomingShare[]): void => {
    const newShares = shares.filter(share => !seenIds.current.has(share.id));
    newShares.forEach(share => seenIds.current.add(share.id));
    pendingShares.current.push(...newShares);
    if (newShares.length > 0 && !openNextShare()) {
      showToast('Received. It opens when you finish here.');
    }
  });

  useEffect(() => {
    function readQueue(): void {
      incomingShareQueue.listShares().then(receiveShares, showErrorToast);
    }
    readQueue();
    const subscriptions = [
      incomingShareQueue.subscribe(readQueue),
      appLifecycle.subscribe(isForeground => isForeground && readQueue()),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [incomingShareQueue, appLifecycle]);

  useEffect(() => {
    openNextShare();
    return navigationRef.addListener('state', () => openNextShare());
  }, [navigationRef, hasOpenOverlay]);
}

function createShareRoute(share: IncomingShare): StackRoute {
  if (share.kind === 'file') {
    return { name: 'Import', params: { incomingShareId: share.id } };
  }
  const { id, text } = share;
  return { name: 'Editor', params: { incomingShare: { id, text } } };
}

function isIdleImport(route: StackRoute | undefined): boolean {
  const params = route?.params as RootStackParamList['Import'];
  return route?.name === 'Import' && params?.isIdle === true;
}

function hasUnsavedWork(route: StackRoute): boolean {
  return (
    route.name === 'Editor' || (route.name === 'Import' && !isIdleImport(route))
  );
}
