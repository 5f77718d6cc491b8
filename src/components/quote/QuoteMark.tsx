import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

interface QuoteMarkProps {
  color: string;
  width?: number;
  opacity?: number;
}

const VIEW_WIDTH = 30;
const VIEW_HEIGHT = 23;
const COMMA_PATH =
  'c-6.4 1.9 -11 7.6 -11 14.3a6.5 6.5 0 1 0 5.4 -6.4c1.2 -2.3 3.4 -4.2 6.4 -5.4z';

/** A decorative opening quotation mark. */
export function QuoteMark({
  color,
  width = 30,
  opacity = 0.45,
}: QuoteMarkProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Path
        d={`M11.5 1${COMMA_PATH}M27.5 1${COMMA_PATH}`}
        fill={color}
        opacity={opacity}
      />
    </Svg>
  );
}
