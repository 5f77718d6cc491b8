import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { QUERY_KEYS } from '../../context/queryClient';
import { useServices } from '../../context/ServicesContext';
import { getFrameQuote } from '../../services/frame/frameQuotes';
import { paginateText } from '../../services/frame/pagination';
import type { FrameSource, Slide, TextArea } from '../../types/frame';
import { useFramePhoto } from './useFramePhoto';
import { useSlideTimer } from './useSlideTimer';

interface Slideshow {
  /** Null while the first quote is loading, and for an empty library. */
  slide: Slide | null;
  isLibraryEmpty: boolean;
  error: Error | null;
  showNextSlide: () => void;
  reloadQuote: () => void;
}

/** `area` must be memoized. */
export function useSlideshow(source: FrameSource, area: TextArea): Slideshow {
  const context = useServices();
  const [requestedStepCount, setRequestedStepCount] = useState(0);
  const [openPage, setOpenPage] = useState({ stepCount: 0, index: 0 });
  const { data, error, refetch } = useQuery({
    queryKey: QUERY_KEYS.library('frameQuote', source, requestedStepCount),
    queryFn: async () => ({
      quote: await getFrameQuote(context, source, requestedStepCount),
      stepCount: requestedStepCount,
    }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  // The step of the loaded quote, so that the photo and the page change together with it.
  const { quote = null, stepCount = 0 } = data ?? {};
  const photo = useFramePhoto(quote ? stepCount : null);
  const pages = useMemo(
    () => (quote ? paginateText(quote.text, area) : []),
    [quote, area],
  );
  const pageIndex =
    openPage.stepCount === stepCount
      ? Math.min(openPage.index, pages.length - 1)
      : 0;
  const slideId = quote && `${stepCount}:${quote.id}:${pageIndex}`;

  function showNextSlide(): void {
    if (pageIndex + 1 < pages.length) {
      setOpenPage({ stepCount, index: pageIndex + 1 });
    } else {
      setRequestedStepCount(stepCount + 1);
    }
  }

  useSlideTimer(slideId, showNextSlide);

  return {
    slide: quote && {
      key: `${slideId}:${photo?.uri}`,
      quote,
      text: pages[pageIndex] ?? quote.text,
      pageIndex,
      pageCount: pages.length,
      photo,
    },
    isLibraryEmpty: data?.quote === null,
    error,
    showNextSlide,
    reloadQuote: refetch,
  };
}
