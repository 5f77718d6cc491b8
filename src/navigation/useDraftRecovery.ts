import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { listRecoverableDrafts, type Draft } from '../services/editor/drafts';
import type { RootNavigationRef } from './navigationRef';

/** Reopens, at launch, an Editor for each draft that was neither saved nor discarded. */
export function useDraftRecovery(navigationRef: RootNavigationRef): void {
  const context = useServices();
  useEffect(() => {
    listRecoverableDrafts(context).then(
      drafts => insertEditors(navigationRef, drafts),
      // The drafts stay stored, and the next launch tries again.
      () => undefined,
    );
  }, [context, navigationRef]);
}

/** Inserts directly above the tabs, so a screen opened by the launching link or share stays on top. */
function insertEditors(
  navigationRef: RootNavigationRef,
  drafts: Draft[],
): void {
  const state = navigationRef.getRootState();
  if (drafts.length === 0 || state === undefined) {
    return;
  }
  // An Editor finds its draft by its route key.
  const editorRoutes = drafts
    .filter(draft => !state.routes.some(route => route.key === draft.id))
    .map(({ id, quoteId }) => ({
      key: id,
      name: 'Editor',
      params: { quoteId },
    }));
  const routes = [...state.routes];
  routes.splice(1, 0, ...editorRoutes);
  navigationRef.resetRoot({ ...state, routes, index: routes.length - 1 });
}
