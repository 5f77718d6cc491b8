import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../constants/theme';
import type { FrameLayout } from '../../hooks/frame/useFrameLayout';
import type { Slide } from '../../types/frame';
import { getQuoteGradient } from '../../utils/gradient';
import { AppText } from '../common/AppText';
import { GradientFill } from '../common/GradientFill';
import { FittedQuote } from './FittedQuote';
import { PhotoCredit } from './PhotoCredit';

interface SlideViewProps {
  slide: Slide;
  layout: FrameLayout;
  /** False while a newer slide fades in above this one. */
  isCurrent: boolean;
  onFadeStart: () => void;
}

export const FADE_DURATION_MS = 700;
/** White text keeps a contrast of 4.5 even over a white photo. */
const SCRIM_COLOR = 'rgba(0, 0, 0, 0.55)';

/** Fades in once its text fits and its photo is decoded. Only the credit receives touches. */
export function SlideView({
  slide,
  layout: { area, margins, controlInsets },
  isCurrent,
  onFadeStart,
}: SlideViewProps): ReactElement {
  const [isTextFitted, setIsTextFitted] = useState(false);
  const [photoStatus, setPhotoStatus] = useState<
    'loading' | 'loaded' | 'failed'
  >('loading');
  const photo = photoStatus === 'failed' ? null : slide.photo;
  const isReady = isTextFitted && (!photo || photoStatus === 'loaded');

  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const reportFadeStart = useEffectEvent(onFadeStart);
  useEffect(() => {
    if (isReady) {
      // With the reduce-motion setting, `withTiming` ends at once.
      opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
      reportFadeStart();
    }
  }, [isReady, opacity]);

  return (
    <Animated.View
      testID="frame-slide"
      aria-hidden={!isCurrent}
      // Android would otherwise fade the photo and its scrim separately.
      needsOffscreenAlphaCompositing
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <View style={styles.content}>
        {photo ? (
          <View testID="frame-photo" aria-hidden style={styles.content}>
            <Image
              source={{ uri: photo.uri }}
              resizeMode="cover"
              fadeDuration={0}
              onLoad={() => setPhotoStatus('loaded')}
              onError={() => setPhotoStatus('failed')}
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.scrim} />
          </View>
        ) : (
          <View testID="frame-gradient" style={styles.content}>
            <GradientFill gradient={getQuoteGradient(slide.quote.id)} />
          </View>
        )}
        <View style={[styles.textArea, margins]}>
          <FittedQuote
            key={JSON.stringify([area, slide.text])}
            slide={slide}
            area={area}
            onFit={() => setIsTextFitted(true)}
          />
        </View>
      </View>
      <View
        style={[
          styles.footer,
          {
            left: controlInsets.left,
            right: controlInsets.right,
            bottom: controlInsets.bottom,
          },
        ]}
      >
        {slide.pageCount > 1 && (
          <AppText
            variant="small"
            color="onGradient"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.pageNumber}
          >
            Part {slide.pageIndex + 1} of {slide.pageCount}
          </AppText>
        )}
        {photo && <PhotoCredit photo={photo} />}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: SCRIM_COLOR },
  textArea: { position: 'absolute' },
  footer: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    pointerEvents: 'box-none',
  },
  pageNumber: { paddingHorizontal: SPACING.sm, pointerEvents: 'none' },
});
