import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type {
  AttributionStyle,
  TextAlign,
  TextLayout,
} from '../../../types/image';
import { isRightToLeft } from '../../../utils/text';
import { FLEX_ALIGNMENTS } from './canvasMetrics';

interface AttributionProps {
  attribution: NonNullable<TextLayout['attribution']>;
  appearance: AttributionStyle;
  /** In image pixels. */
  quoteFontSize: number;
  scale: number;
  color: string;
  textAlign: TextAlign;
}

const MAX_FONT_SIZE = 40;
/** A longer author and title are set smaller, so that they do not outweigh the quote. */
const LONG_ATTRIBUTION_LENGTH = 110;
const MAX_LONG_FONT_SIZE = 26;
const TITLE_SCALE = 0.88;
const LINE_HEIGHT_RATIO = 1.4;
const UPPERCASE_SPACING_EM = 0.1;

export function Attribution({
  attribution: { author, sourceTitle },
  appearance,
  quoteFontSize,
  scale,
  color,
  textAlign,
}: AttributionProps): ReactElement {
  const { authorPrefix = '', sizeScale = 1 } = appearance;
  const isLong =
    author.length + (sourceTitle?.length ?? 0) > LONG_ATTRIBUTION_LENGTH;
  const baseSize = Math.min(
    isLong ? MAX_LONG_FONT_SIZE : MAX_FONT_SIZE,
    14 + quoteFontSize * 0.32,
  );
  const em = baseSize * scale;
  // Letter spacing would disconnect the letters of Arabic.
  const isUppercase =
    appearance.isAuthorUppercase && !isLong && !isRightToLeft(author);

  function createTextStyle(fontFamily: string, fontSize: number): TextStyle {
    const lineHeight = fontSize * LINE_HEIGHT_RATIO;
    return { fontFamily, fontSize, lineHeight, color, textAlign };
  }

  return (
    <View style={{ paddingTop: em * 1.2 }}>
      {appearance.separator !== 'none' && (
        <View
          style={{
            alignItems: FLEX_ALIGNMENTS[textAlign],
            paddingBottom: em * (appearance.separator === 'fullRule' ? 0.6 : 1),
          }}
        >
          <Separator kind={appearance.separator} em={em} color={color} />
        </View>
      )}
      <Text
        allowFontScaling={false}
        style={[
          createTextStyle(appearance.authorFamily, em * sizeScale),
          isUppercase && { letterSpacing: em * UPPERCASE_SPACING_EM },
        ]}
      >
        {authorPrefix + (isUppercase ? author.toUpperCase() : author)}
      </Text>
      {sourceTitle !== null && (
        <Text
          allowFontScaling={false}
          style={[
            createTextStyle(
              appearance.titleFamily,
              em * sizeScale * TITLE_SCALE,
            ),
            { marginTop: em * 0.12 },
          ]}
        >
          {sourceTitle}
        </Text>
      )}
    </View>
  );
}

interface SeparatorProps {
  kind: Exclude<AttributionStyle['separator'], 'none'>;
  em: number;
  color: string;
}

function Separator({ kind, em, color }: SeparatorProps): ReactElement {
  switch (kind) {
    case 'rule':
      return (
        <View
          style={[
            styles.faint,
            { width: em * 2.4, height: em * 0.1, backgroundColor: color },
          ]}
        />
      );
    case 'fullRule':
      return (
        <View
          style={[styles.full, { height: em * 0.25, backgroundColor: color }]}
        />
      );
    case 'diamond':
      return (
        <Svg width={em * 6} height={em * 0.5} viewBox="0 0 120 10">
          <Path
            d="M0 4.5h48v1H0zM72 4.5h48v1H72zM60 0l5 5-5 5-5-5z"
            fill={color}
            opacity={0.6}
          />
        </Svg>
      );
  }
}

const styles = StyleSheet.create({
  faint: { opacity: 0.55 },
  full: { alignSelf: 'stretch' },
});
