import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Measurement } from '../../../hooks/useTextFit';
import { QuoteBlock } from './QuoteBlock';

interface TextFitProbeProps {
  measurement: Measurement;
  scale: number;
}

const REFERENCE_FONT_SIZE = 20;
/** Wider than any line that is measured, so that none wraps. */
const LINE_AREA_WIDTH = 4000;

/**
 * Lays out invisible text and reports its size. Each measurement mounts a new view, because
 * `onLayout` does not fire again for an unchanged size.
 */
export function TextFitProbe({
  measurement,
  scale,
}: TextFitProbeProps): ReactElement {
  const { key, layout, onMeasure } = measurement;
  return (
    <View aria-hidden style={styles.container}>
      {measurement.kind === 'width' ? (
        <View key={key} style={styles.lineArea}>
          <Text
            testID="text-fit-probe"
            allowFontScaling={false}
            onLayout={({ nativeEvent }) =>
              onMeasure(nativeEvent.layout.width / REFERENCE_FONT_SIZE)
            }
            style={[styles.lines, { fontFamily: layout.fontFamily }]}
          >
            {/* The leading line gives the view a size when `lines` is empty. */}
            {['i', ...measurement.lines].join('\n')}
          </Text>
        </View>
      ) : (
        <View
          key={key}
          testID="text-fit-probe"
          onLayout={({ nativeEvent }) =>
            onMeasure(nativeEvent.layout.height / scale)
          }
          style={[styles.block, { width: layout.area.width * scale }]}
        >
          <QuoteBlock
            layout={layout}
            fontSize={measurement.fontSize}
            scale={scale}
            color="black"
            textAlign="left"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  lineArea: {
    position: 'absolute',
    width: LINE_AREA_WIDTH,
    alignItems: 'flex-start',
  },
  lines: { fontSize: REFERENCE_FONT_SIZE },
  block: { position: 'absolute' },
});
