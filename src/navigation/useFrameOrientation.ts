import { useEffect, useEffectEvent, useRef } from 'react';
import { useHasOpenOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import type { Orientation } from '../platform/system';
import {
  decideOrientation,
  type OrientationDecision,
} from '../services/frame/orientation';
import type { FrameParams } from '../types/navigation';
import type { RootNavigationRef } from './navigationRef';

/** Sets which way the interface can turn, and opens and closes the frame as it does. */
export function useFrameOrientation(navigationRef: RootNavigationRef): void {
  const { orientationController: controller } = useServices();
  const hasOpenOverlay = useHasOpenOverlay();
  const deviceOrientation = useRef<Orientation>('portrait');
  const lastDecision = useRef<OrientationDecision>(null);

  const updateOrientation = useEffectEvent((): void => {
    const route = navigationRef.getCurrentRoute();
    const routes = navigationRef.getRootState()?.routes ?? [];
    const previousDecision = lastDecision.current;
    const decision = decideOrientation({
      isTablet: controller.isTablet,
      screenName: route?.name,
      frameTrigger:
        route?.name === 'Frame' ? (route.params as FrameParams).trigger : null,
      hasEditorInStack: routes.some(({ name }) => name === 'Editor'),
      hasOpenOverlay,
      interfaceOrientation: controller.getInterfaceOrientation(),
      deviceOrientation: deviceOrientation.current,
      isRotationSuspended: previousDecision?.isRotationSuspended ?? false,
    });
    lastDecision.current = decision;
    if (decision.action === 'openFrame') {
      navigationRef.navigate('Frame', { trigger: 'rotation' });
    } else if (decision.action === 'closeFrame') {
      navigationRef.goBack();
    }
    if (decision.mode !== previousDecision?.mode) {
      controller.setMode(decision.mode);
    }
  });

  useEffect(() => {
    const subscriptions = [
      navigationRef.addListener('state', () => updateOrientation()),
      controller.subscribeToDeviceOrientation(orientation => {
        deviceOrientation.current = orientation;
        updateOrientation();
      }),
      controller.subscribeToInterfaceOrientation(orientation => {
        // Android reports the device only within 5° of an axis, so it can miss this turn.
        if (lastDecision.current?.mode === 'system') {
          deviceOrientation.current = orientation;
        }
        updateOrientation();
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [navigationRef, controller]);

  useEffect(() => updateOrientation(), [hasOpenOverlay]);
}
