import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Gradient } from '../../constants/gradients';

/** Fills its parent, behind the siblings that follow it. A rounded parent needs `overflow: 'hidden'`. */
export function GradientFill({
  gradient: [startColor, endColor],
}: {
  gradient: Gradient;
}): ReactElement {
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.fill,
        { backgroundColor: startColor },
      ]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { pointerEvents: 'none' },
});
