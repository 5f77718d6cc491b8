import { createEmitter } from '../../src/utils/emitter';
import {
  createContext,
  type ReactNode,
  type Ref,
  useContext,
  useMemo,
  useSyncExternalStore,
} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

const DEFAULT_FONT_SIZE = 14;

type ScalingProps = Pick<
  TextProps,
  'allowFontScaling' | 'maxFontSizeMultiplier'
>;

/** react-native-web builds Text and TextInput with `forwardRef`. */
interface ForwardRefComponent {
  render(props: TextProps, ref: Ref<unknown>): ReactNode;
}

/** A nested Text inherits its parent's scaling props. Null outside any Text. */
const ParentScalingContext = createContext<ScalingProps | null>(null);
const listeners = createEmitter();
let fontScale = 1;

function getMultiplier({
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: ScalingProps): number {
  return allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
    : 1;
}

function scaleStyle(
  props: TextProps,
  multiplier: number,
  isNested: boolean,
): TextStyle {
  const { fontSize = isNested ? undefined : DEFAULT_FONT_SIZE, lineHeight } =
    StyleSheet.flatten(props.style) ?? {};
  return {
    ...(fontSize && { fontSize: fontSize * multiplier }),
    ...(lineHeight && { lineHeight: lineHeight * multiplier }),
  };
}

function addFontScaling(component: ForwardRefComponent): void {
  const renderUnscaled = component.render;
  component.render = function ScaledText(props, ref) {
    useSyncExternalStore(listeners.subscribe, () => fontScale);
    const parent = useContext(ParentScalingContext);
    const {
      allowFontScaling = parent?.allowFontScaling,
      maxFontSizeMultiplier = parent?.maxFontSizeMultiplier,
    } = props;
    const scaling = useMemo(
      () => ({ allowFontScaling, maxFontSizeMultiplier }),
      [allowFontScaling, maxFontSizeMultiplier],
    );
    const multiplier = getMultiplier(scaling);
    const style =
      multiplier === 1
        ? props.style
        : [props.style, scaleStyle(props, multiplier, parent !== null)];
    return (
      <ParentScalingContext value={scaling}>
        {renderUnscaled({ ...props, style }, ref)}
      </ParentScalingContext>
    );
  };
}

/** Emulates the phone's text size setting, which react-native-web lacks. Call before the first render. */
export function installFontScaling(): void {
  addFontScaling(Text as unknown as ForwardRefComponent);
  addFontScaling(TextInput as unknown as ForwardRefComponent);
  // As the first listener, this corrects the value before `useWindowDimensions` reads it.
  Dimensions.addEventListener('change', ({ window, screen }) => {
    window.fontScale = fontScale;
    screen.fontScale = fontScale;
  });
}

export function setFontScale(scale: number): void {
  fontScale = scale;
  listeners.emit();
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
