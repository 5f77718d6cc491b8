import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { FrameLayout } from '../../hooks/frame/useFrameLayout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Slide } from '../../types/frame';
import { FADE_DURATION_MS, SlideView } from './SlideView';

interface SlideStackProps {
  slide: Slide;
  layout: FrameLayout;
  onNext: () => void;
}

/** Cross-fades to each new `slide`. The whole screen is the button for the next one. */
export function SlideStack({
  slide,
  layout,
  onNext,
}: SlideStackProps): ReactElement {
  // The slides that have started to fade in, oldest first. Each stays until another covers it.
  const [visibleSlides, setVisibleSlides] = useState<Slide[]>([]);
  const coveredSlides = visibleSlides.filter(({ key }) => key !== slide.key);

  useEffect(() => {
    if (visibleSlides.length <= 1) {
      return undefined;
    }
    const timer = setTimeout(
      () => setVisibleSlides(slides => slides.slice(-1)),
      FADE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [visibleSlides]);

  // A screen reader's focus stays on the button while the slides change.
  useAnnouncement(slide.text);

  const hasNextPage = slide.pageIndex + 1 < slide.pageCount;
  return (
    <>
      <Pressable
        role="button"
        aria-label={hasNextPage ? 'Next part' : 'Next quote'}
        onPress={onNext}
        style={StyleSheet.absoluteFill}
      />
      {[...coveredSlides, slide].map(stackedSlide => (
        <SlideView
          key={stackedSlide.key}
          slide={stackedSlide}
          layout={layout}
          isCurrent={stackedSlide === slide}
          onFadeStart={() => setVisibleSlides([...coveredSlides, slide])}
        />
      ))}
    </>
  );
}
