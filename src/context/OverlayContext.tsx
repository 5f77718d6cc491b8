import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

/* Tracks the open sheets and dialogs, the topmost last. */

const OverlayIdsContext = createContext<string[]>([]);
const SetOverlayIdsContext = createContext<Dispatch<
  SetStateAction<string[]>
> | null>(null);

export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <SetOverlayIdsContext.Provider value={setOverlayIds}>
      <OverlayIdsContext.Provider value={overlayIds}>
        {children}
      </OverlayIdsContext.Provider>
    </SetOverlayIdsContext.Provider>
  );
}

export function useHasOpenOverlay(): boolean {
  return useContext(OverlayIdsContext).length > 0;
}

/** Counts the calling component as an overlay while `isOpen`. Returns whether it is the topmost. */
export function useOverlayRegistration(isOpen: boolean): boolean {
  const id = useId();
  const setOverlayIds = useContext(SetOverlayIdsContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOverlayIds?.(ids => [...ids, id]);
    return () => setOverlayIds?.(ids => ids.filter(otherId => otherId !== id));
  }, [id, isOpen, setOverlayIds]);
  return useContext(OverlayIdsContext).at(-1) === id;
}
