import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';
import { IMAGE_WIDTH } from '../../../constants/imageOptions';
import type {
  ImageRect,
  ImageTemplateId,
  TextAlign,
} from '../../../types/image';
import { QuoteMark } from '../../quote/QuoteMark';
import { FLEX_ALIGNMENTS } from './canvasMetrics';

/** Lengths are in image pixels. Artwork stays outside `area`, which belongs to the text. */
interface ArtworkProps {
  area: ImageRect;
  imageHeight: number;
  scale: number;
  color: string;
  textAlign: TextAlign;
}

const ARTWORK: Partial<
  Record<ImageTemplateId, (props: ArtworkProps) => ReactElement>
> = {
  page: PageBorder,
  editorial: Masthead,
  sunrise: SunRings,
  typed: BinderMargin,
};

const MASTHEAD_COLOR = '#D9A441';
const SUN_COLOR = '#F0623C';
const MARGIN_LINE_COLOR = '#D9534A';

export function TemplateArtwork({
  templateId,
  ...artworkProps
}: ArtworkProps & { templateId: ImageTemplateId }): ReactElement | null {
  const Artwork = ARTWORK[templateId];
  return Artwork ? <Artwork {...artworkProps} /> : null;
}

function Drawing({
  imageHeight,
  scale,
  children,
}: ArtworkProps & { children: ReactElement }): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width={IMAGE_WIDTH * scale}
        height={imageHeight * scale}
        viewBox={`0 0 ${IMAGE_WIDTH} ${imageHeight}`}
      >
        {children}
      </Svg>
    </View>
  );
}

function PageBorder(props: ArtworkProps): ReactElement {
  const borders = [
    { inset: 56, strokeWidth: 4 },
    { inset: 68, strokeWidth: 1.5 },
  ];
  return (
    <Drawing {...props}>
      <G fill="none" stroke={props.color} strokeOpacity={0.55}>
        {borders.map(({ inset, strokeWidth }) => (
          <Rect
            key={inset}
            x={inset}
            y={inset}
            width={IMAGE_WIDTH - 2 * inset}
            height={props.imageHeight - 2 * inset}
            strokeWidth={strokeWidth}
          />
        ))}
      </G>
    </Drawing>
  );
}

function Masthead({ area, scale, textAlign }: ArtworkProps): ReactElement {
  const markWidth = Math.min(260, area.top * 0.66);
  return (
    <View
      style={[
        styles.masthead,
        {
          left: area.left * scale,
          width: area.width * scale,
          height: (area.top - markWidth * 0.22) * scale,
          alignItems: FLEX_ALIGNMENTS[textAlign],
        },
      ]}
    >
      <QuoteMark color={MASTHEAD_COLOR} width={markWidth * scale} opacity={1} />
    </View>
  );
}

function SunRings(props: ArtworkProps): ReactElement {
  const { area, imageHeight } = props;
  const outerRadius = imageHeight - area.top - area.height - 36;
  const rings = [
    { radiusScale: 1, opacity: 0.14 },
    { radiusScale: 0.8, opacity: 0.22 },
    { radiusScale: 0.6, opacity: 0.34 },
    { radiusScale: 0.4, opacity: 0.9 },
  ];
  return (
    <Drawing {...props}>
      <G fill={SUN_COLOR}>
        {rings.map(({ radiusScale, opacity }) => (
          <Circle
            key={radiusScale}
            cx={IMAGE_WIDTH / 2}
            cy={imageHeight}
            r={outerRadius * radiusScale}
            opacity={opacity}
          />
        ))}
      </G>
    </Drawing>
  );
}

function BinderMargin(props: ArtworkProps): ReactElement {
  const { area, imageHeight, color, textAlign } = props;
  const marginWidth = area.left * 0.72;
  const getX = (offset: number): number =>
    textAlign === 'right' ? IMAGE_WIDTH - offset : offset;
  return (
    <Drawing {...props}>
      <G>
        <Line
          x1={getX(marginWidth)}
          x2={getX(marginWidth)}
          y1={0}
          y2={imageHeight}
          stroke={MARGIN_LINE_COLOR}
          strokeWidth={3}
        />
        {[0.18, 0.5, 0.82].map(position => (
          <Circle
            key={position}
            cx={getX(marginWidth / 2)}
            cy={imageHeight * position}
            r={marginWidth * 0.18}
            fill={color}
            opacity={0.16}
          />
        ))}
      </G>
    </Drawing>
  );
}

const styles = StyleSheet.create({
  masthead: { position: 'absolute', top: 0, justifyContent: 'flex-end' },
});
