import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IMAGE_HEIGHTS, IMAGE_WIDTH } from '../../../constants/imageOptions';
import { QuoteCanvas } from './QuoteCanvas';

interface ScaledCanvasProps extends ComponentProps<typeof QuoteCanvas> {
  displayWidth: number;
  borderRadius: number;
}

/** Shows a canvas at `displayWidth` with a transform, which keeps its line breaks. */
export function ScaledCanvas({
  displayWidth,
  borderRadius,
  ...canvasProps
}: ScaledCanvasProps): ReactElement {
  const { image, scale } = canvasProps;
  const displayScale = displayWidth / IMAGE_WIDTH;
  const imageHeight = IMAGE_HEIGHTS[image.style.ratio];
  return (
    <View
      aria-hidden
      style={[
        styles.viewport,
        {
          width: displayWidth,
          height: imageHeight * displayScale,
          borderRadius,
        },
      ]}
    >
      <View
        style={[
          styles.content,
          {
            width: IMAGE_WIDTH * scale,
            height: imageHeight * scale,
            transform: [{ scale: displayScale / scale }],
          },
        ]}
      >
        <QuoteCanvas {...canvasProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', pointerEvents: 'none' },
  content: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'left top',
  },
});
