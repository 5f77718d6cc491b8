import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import {
  IMAGE_TEMPLATES,
  SIDE_BAR_INDENT,
} from '../../../constants/imageTemplates';
import type { TextAlign, TextLayout } from '../../../types/image';
import { isRightToLeft } from '../../../utils/text';
import { QuoteMark } from '../../quote/QuoteMark';
import { Attribution } from './Attribution';
import { FLEX_ALIGNMENTS } from './canvasMetrics';

interface QuoteBlockProps {
  layout: TextLayout;
  /** In image pixels. */
  fontSize: number;
  /** Layout units for each image pixel. */
  scale: number;
  color: string;
  textAlign: TextAlign;
}

const MAX_QUOTE_MARK_WIDTH = 96;
/** Phones clip glyphs at the bounds of their text view, and italic strokes overhang the line. */
const OVERHANG_EM = 0.15;
const SIDE_BAR_WIDTH = 10;
const TAPE = { width: 250, height: 64 };

/** The quote with its ornament and attribution. `color` and `textAlign` do not affect its height. */
export function QuoteBlock({
  layout,
  fontSize,
  scale,
  color,
  textAlign,
}: QuoteBlockProps): ReactElement {
  const { ornament, panel, anchor, attribution } =
    IMAGE_TEMPLATES[layout.templateId];
  const em = fontSize * scale;
  const markWidth = Math.min(MAX_QUOTE_MARK_WIDTH, 20 + fontSize * 0.8) * scale;
  const panelStyle: ViewStyle | undefined = panel && {
    padding: layout.panelPadding * scale,
    borderRadius: panel.radius * scale,
    backgroundColor: panel.color,
    transform: [{ rotate: panel.rotation }],
  };

  return (
    <View style={[anchor === 'spread' && styles.spread, panelStyle]}>
      {ornament === 'tape' && (
        <View
          style={[
            styles.tape,
            {
              top: (-TAPE.height / 2) * scale,
              left: ((layout.area.width - TAPE.width) / 2) * scale,
              width: TAPE.width * scale,
              height: TAPE.height * scale,
            },
          ]}
        />
      )}
      {ornament === 'quoteMark' && (
        <View
          style={{
            alignItems: FLEX_ALIGNMENTS[textAlign],
            paddingBottom: markWidth * 0.45,
          }}
        >
          <QuoteMark color={color} width={markWidth} />
        </View>
      )}
      <View style={textAlign === 'right' ? styles.reversedRow : styles.row}>
        {ornament === 'sideBar' && (
          <View
            style={[
              textAlign === 'right' ? styles.reversedRow : styles.row,
              { width: SIDE_BAR_INDENT * scale },
            ]}
          >
            <View
              style={{ width: SIDE_BAR_WIDTH * scale, backgroundColor: color }}
            />
          </View>
        )}
        <View style={{ width: layout.lineWidth * scale }}>
          <Text
            allowFontScaling={false}
            style={[
              isRightToLeft(layout.text) && styles.rightToLeft,
              {
                fontFamily: layout.fontFamily,
                fontSize: em,
                lineHeight: em * layout.lineHeightRatio,
                padding: em * OVERHANG_EM,
                margin: -em * OVERHANG_EM,
                color,
                textAlign,
              },
            ]}
          >
            {layout.text}
          </Text>
        </View>
      </View>
      {layout.attribution && (
        <Attribution
          attribution={layout.attribution}
          appearance={attribution}
          quoteFontSize={fontSize}
          scale={scale}
          color={color}
          textAlign={textAlign}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spread: { flexGrow: 1, justifyContent: 'space-between' },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  rightToLeft: { writingDirection: 'rtl' },
  tape: {
    position: 'absolute',
    backgroundColor: 'rgba(232, 150, 122, 0.82)',
    transform: [{ rotate: '3deg' }],
  },
});
