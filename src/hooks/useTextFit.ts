import { useState } from 'react';
import {
  advanceFontSizeSearch,
  startFontSizeSearch,
  type FontSizeSearch,
} from '../services/image/fontSizeSearch';
import {
  createTextLayout,
  type ImageQuote,
} from '../services/image/textLayout';
import type { FittedImage, ImageStyle, TextLayout } from '../types/image';

/** What a `TextFitProbe` must lay out and report next. */
export type Measurement = { key: string; layout: TextLayout } & (
  | { kind: 'words'; onMeasure: (widestWordEm: number) => void }
  | { kind: 'block'; fontSize: number; onMeasure: (height: number) => void }
);

interface TextFit {
  /** While `measurement` is pending, this is the previous result, so that the text does not jump. */
  image: FittedImage | null;
  /** Null once `image` matches the arguments. */
  measurement: Measurement | null;
}

/** Finds the largest font size at which `quote` fits, from real layouts. `style` must be memoized. */
export function useTextFit(quote: ImageQuote, style: ImageStyle): TextFit {
  const layout = createTextLayout(quote, style);
  const layoutKey = JSON.stringify(layout);
  const [searches, setSearches] = useState<Record<string, FontSizeSearch>>({});
  const [lastResult, setLastResult] = useState<{
    layoutKey: string;
    image: FittedImage;
  } | null>(null);
  const search = searches[layoutKey];

  function storeSearch(nextSearch: FontSizeSearch): void {
    setSearches(previous => ({ ...previous, [layoutKey]: nextSearch }));
  }

  const image = lastResult?.image ?? null;
  if (search === undefined) {
    return {
      image,
      measurement: {
        kind: 'words',
        key: layoutKey,
        layout,
        onMeasure: widestWordEm =>
          storeSearch(startFontSizeSearch(layout, widestWordEm)),
      },
    };
  }
  if (search.candidate !== null) {
    return {
      image,
      measurement: {
        kind: 'block',
        key: `${search.candidate}:${layoutKey}`,
        layout,
        fontSize: search.candidate,
        onMeasure: height =>
          storeSearch(
            advanceFontSizeSearch(search, height / layout.area.height),
          ),
      },
    };
  }
  if (lastResult?.layoutKey === layoutKey && image?.style === style) {
    return { image, measurement: null };
  }
  const fittedImage = { style, layout, maxFontSize: search.lowerBound };
  setLastResult({ layoutKey, image: fittedImage });
  return { image: fittedImage, measurement: null };
}
