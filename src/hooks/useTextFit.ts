import { useMemo, useState } from 'react';
import {
  advanceFontSizeSearch,
  getVerseFontSize,
  listLongestWords,
  listVerseLines,
  startFontSizeSearch,
  type FontSizeSearch,
} from '../services/image/fontSizeSearch';
import {
  createTextLayout,
  type ImageQuote,
} from '../services/image/textLayout';
import type { FittedImage, ImageStyle, TextLayout } from '../types/image';

type MeasurementRequest =
  | { kind: 'width'; lines: string[]; onMeasure: (widestEm: number) => void }
  | { kind: 'height'; fontSize: number; onMeasure: (height: number) => void };

/** What a `TextFitProbe` must lay out and report next. */
export type Measurement = MeasurementRequest & {
  key: string;
  layout: TextLayout;
};

interface FitProgress {
  stepCount: number;
  verseFontSize?: number;
  search?: FontSizeSearch;
}

interface TextFit {
  /** While `measurement` is pending, this is the previous result, so that the text does not jump. */
  image: FittedImage | null;
  /** Null once `image` matches the arguments. */
  measurement: Measurement | null;
}

const INITIAL_PROGRESS: FitProgress = { stepCount: 0 };

/** The steps are: the widest word, the widest line of a poem, then the height at each candidate size. */
function getNextRequest(
  layout: TextLayout,
  { search, verseFontSize }: FitProgress,
  onProgress: (changes: Partial<FitProgress>) => void,
): MeasurementRequest | null {
  if (search === undefined) {
    return {
      kind: 'width',
      lines: listLongestWords(layout.text),
      onMeasure: widestEm =>
        onProgress({ search: startFontSizeSearch(layout, widestEm) }),
    };
  }
  const verseLines = listVerseLines(layout.text);
  if (verseLines.length > 0 && verseFontSize === undefined) {
    return {
      kind: 'width',
      lines: verseLines,
      onMeasure: widestEm =>
        onProgress({ verseFontSize: getVerseFontSize(layout, widestEm) }),
    };
  }
  if (search.candidate !== null) {
    return {
      kind: 'height',
      fontSize: search.candidate,
      onMeasure: height =>
        onProgress({
          search: advanceFontSizeSearch(search, height / layout.area.height),
        }),
    };
  }
  return null;
}

/** Finds the largest font size at which `quote` fits, from real layouts. Both arguments must be memoized. */
export function useTextFit(quote: ImageQuote, style: ImageStyle): TextFit {
  const layout = useMemo(() => createTextLayout(quote, style), [quote, style]);
  const layoutKey = JSON.stringify(layout);
  // Colors and the size slider leave the key unchanged, so they need no measurement.
  const [progressByKey, setProgressByKey] = useState<
    Record<string, FitProgress>
  >({});
  const [image, setImage] = useState<FittedImage | null>(null);
  const progress = progressByKey[layoutKey] ?? INITIAL_PROGRESS;
  const { stepCount, search, verseFontSize } = progress;

  const request = getNextRequest(layout, progress, changes =>
    setProgressByKey(previous => ({
      ...previous,
      [layoutKey]: { ...progress, ...changes, stepCount: stepCount + 1 },
    })),
  );
  if (request) {
    const key = `${stepCount}:${layoutKey}`;
    return { image, measurement: { ...request, key, layout } };
  }
  if (!search || image?.layout === layout) {
    return { image, measurement: null };
  }
  const fittedImage = {
    style,
    layout,
    maxFontSize: search.lowerBound,
    defaultFontSize: verseFontSize ?? layout.preferredFontSize,
  };
  setImage(fittedImage);
  return { image: fittedImage, measurement: null };
}
