import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useServices } from '../../context/ServicesContext';

export const SLIDE_DURATION_MS = 30_000;

/**
 * Calls `onExpire` once `slideId` has been in view for the duration of a slide. The timer stops in
 * the background, under another screen and for a null `slideId`, and then starts from zero.
 */
export function useSlideTimer(
  slideId: string | null,
  onExpire: () => void,
): void {
  const { appLifecycle } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    appLifecycle.subscribe,
    appLifecycle.isForeground,
  );
  const handleExpiry = useEffectEvent(onExpire);

  useEffect(() => {
    if (slideId === null || !isFocused || !isForeground) {
      return undefined;
    }
    const timer = setTimeout(() => handleExpiry(), SLIDE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [slideId, isFocused, isForeground]);
}
