import {
  getFocusedRouteNameFromRoute,
  useRoute,
  type Route,
} from '@react-navigation/native';
import { useEffect } from 'react';
import type { FrameSource } from '../types/frame';

/** Getters by route name. They are read when the frame opens, so a change renders nothing. */
const sourceGetters = new Map<string, () => FrameSource>();

/** Declares what the frame shows when it opens over the calling screen, or over its Detail. */
export function useFrameSource(getSource: () => FrameSource): void {
  const routeName = useRoute().name;
  useEffect(() => {
    sourceGetters.set(routeName, getSource);
    return () => {
      sourceGetters.delete(routeName);
    };
  }, [routeName, getSource]);
}

/** Returns the source of the last of `routes`. Detail keeps the query of the screen that opened it. */
export function getFrameSource(routes: Route<string>[]): FrameSource {
  const route = routes.at(-1);
  if (route === undefined) {
    return {};
  }
  if (route.name === 'Detail') {
    const { quoteId } = route.params as FrameSource;
    return { ...getFrameSource(routes.slice(0, -1)), quoteId };
  }
  // The tab navigator has no state in `route` until the user first changes tabs.
  const screenName =
    route.name === 'Tabs'
      ? getFocusedRouteNameFromRoute(route) ?? 'Library'
      : route.name;
  return sourceGetters.get(screenName)?.() ?? {};
}
