import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { Dimensions } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { PixelSize } from '../../platform/media';
import { loadNextPhoto } from '../../services/photos/framePhotos';
import type { FramePhoto } from '../../types/frame';

/** Android decodes a larger image at half of its resolution. */
const MAX_PHOTO_WIDTH = 2048;

/**
 * Returns the photo for `stepCount`, and preloads the following one. While a photo is downloading
 * the previous one stays. A null `stepCount` loads nothing.
 */
export function useFramePhoto(stepCount: number | null): FramePhoto | null {
  const frameId = useId();
  const photo = usePhotoQuery(frameId, stepCount);
  usePhotoQuery(frameId, stepCount === null ? null : stepCount + 1);
  return photo;
}

function usePhotoQuery(
  frameId: string,
  stepCount: number | null,
): FramePhoto | null {
  const context = useServices();
  const { data } = useQuery({
    queryKey: ['framePhoto', frameId, stepCount],
    queryFn: ({ signal }) => loadNextPhoto(context, getPhotoSize(), signal),
    enabled: stepCount !== null,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? null;
}

/** The window in landscape, which it may not be yet when the frame opens from a menu. */
function getPhotoSize(): PixelSize {
  const { width, height, scale } = Dimensions.get('window');
  const longSide = Math.max(width, height);
  const photoScale = Math.min(scale, MAX_PHOTO_WIDTH / longSide);
  return {
    width: longSide * photoScale,
    height: Math.min(width, height) * photoScale,
  };
}
