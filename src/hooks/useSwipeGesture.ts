import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../constants/theme';

interface SwipeOptions {
  /** The position of the current card on the first render. */
  initialPosition: number;
  /** The distance between the centers of two cards. */
  stepWidth: number;
  /** Called as soon as the next position is known, before the cards have settled. */
  onMove: (position: number) => void;
}

interface Swipe {
  gesture: PanGesture;
  /** The fractional position that is in the center of the screen. */
  scrollPosition: SharedValue<number>;
  moveBy: (stepCount: number) => void;
}

const ACTIVATION_DISTANCE = 10;
/** A swipe moves on when its distance, plus this much of its velocity, exceeds `MIN_STEP_FRACTION`. */
const PROJECTION_SECONDS = 0.15;
const MIN_STEP_FRACTION = 0.3;
const SETTLE_CONFIG = {
  duration: MOTION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};

/** A horizontal swipe that follows the finger on the UI thread, and moves by one card at most. */
export function useSwipeGesture({
  initialPosition,
  stepWidth,
  onMove,
}: SwipeOptions): Swipe {
  const targetPosition = useSharedValue(initialPosition);
  const scrollPosition = useSharedValue(initialPosition);
  const startPosition = useSharedValue(initialPosition);

  function settleAt(position: number): void {
    'worklet';
    targetPosition.set(position);
    scrollPosition.set(withTiming(position, SETTLE_CONFIG));
  }

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onStart(() => {
      cancelAnimation(scrollPosition);
      startPosition.set(scrollPosition.get());
    })
    .onUpdate(({ translationX }) => {
      scrollPosition.set(
        clamp(
          startPosition.get() - translationX / stepWidth,
          targetPosition.get() - 1,
          targetPosition.get() + 1,
        ),
      );
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const fraction =
        -(translationX + velocityX * PROJECTION_SECONDS) / stepWidth;
      const isStep = isCompleted && Math.abs(fraction) > MIN_STEP_FRACTION;
      const position =
        targetPosition.get() + (isStep ? Math.sign(fraction) : 0);
      settleAt(position);
      scheduleOnRN(onMove, position);
    });

  function moveBy(stepCount: number): void {
    const position = targetPosition.get() + stepCount;
    settleAt(position);
    onMove(position);
  }

  return { gesture, scrollPosition, moveBy };
}
