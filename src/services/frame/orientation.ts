import type { Orientation, OrientationMode } from '../../platform/system';
import type { FrameParams } from '../../types/navigation';

export interface OrientationState {
  isTablet: boolean;
  /** The focused screen; inside the tab navigator, the tab. */
  screenName: string | undefined;
  /** What opened the frame, while it is the focused screen. */
  frameTrigger: FrameParams['trigger'] | null;
  hasEditorInStack: boolean;
  hasOpenOverlay: boolean;
  interfaceOrientation: Orientation;
  deviceOrientation: Orientation;
  /** From the previous decision. */
  isRotationSuspended: boolean;
}

export interface OrientationDecision {
  mode: OrientationMode;
  action: 'openFrame' | 'closeFrame' | null;
  /**
   * True from the moment that a sideways phone shows anything that cannot open the frame, the frame
   * included, until it is upright again. So only a turn opens the frame, never a closing screen.
   */
  isRotationSuspended: boolean;
}

const FRAME_SOURCE_SCREENS = new Set<string | undefined>(['Library', 'Detail']);

export function decideOrientation(
  state: OrientationState,
): OrientationDecision {
  if (state.isTablet) {
    return { mode: 'system', action: null, isRotationSuspended: false };
  }
  const isLandscape = state.interfaceOrientation === 'landscape';
  const isUpright = !isLandscape && state.deviceOrientation === 'portrait';
  const canOpenFrame =
    FRAME_SOURCE_SCREENS.has(state.screenName) &&
    !state.hasEditorInStack &&
    !state.hasOpenOverlay;
  const isRotationSuspended =
    !isUpright && (state.isRotationSuspended || !canOpenFrame);

  if (state.frameTrigger === 'menu') {
    return { mode: 'landscape', action: null, isRotationSuspended };
  }
  if (state.frameTrigger === 'rotation') {
    // At launch, a recovered draft can enter the stack below the frame.
    return isLandscape && !state.hasEditorInStack
      ? { mode: 'system', action: null, isRotationSuspended }
      : { mode: 'portrait', action: 'closeFrame', isRotationSuspended };
  }
  if (!canOpenFrame || isRotationSuspended) {
    return { mode: 'portrait', action: null, isRotationSuspended };
  }
  const action = isLandscape ? 'openFrame' : null;
  return { mode: 'system', action, isRotationSuspended };
}
