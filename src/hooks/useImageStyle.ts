import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { showErrorToast } from '../context/toast';
import {
  createStoredStyle,
  IMAGE_STYLE_SETTING,
} from '../services/image/imageStyle';
import { writeSetting } from '../services/settings';
import type { ImageStyle } from '../types/image';

export type UpdateImageStyle = (
  update: (style: ImageStyle) => ImageStyle,
) => void;

/** The style in the builder. Each change is stored as the initial style of the next image. */
export function useImageStyle(
  initialStyle: ImageStyle,
  quoteId: string,
): [ImageStyle, UpdateImageStyle] {
  const context = useServices();
  const [style, updateStyle] = useState(initialStyle);
  const storedStyleRef = useRef(style);

  useEffect(() => {
    if (style !== storedStyleRef.current) {
      storedStyleRef.current = style;
      writeSetting(
        context,
        IMAGE_STYLE_SETTING,
        createStoredStyle(style, quoteId),
      ).catch(showErrorToast);
    }
  }, [context, quoteId, style]);

  return [style, updateStyle];
}
