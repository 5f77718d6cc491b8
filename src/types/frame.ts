import type { FrameParams } from './navigation';
import type { Quote } from './quote';

export type FrameSource = Pick<FrameParams, 'query' | 'quoteId'>;

export interface FramePhoto {
  /** A downloaded file that `Image` can load. */
  uri: string;
  photographer: string;
  photographerLink: string;
}

export interface Slide {
  /** Changes with the quote, the page and the photo. Each change is a cross-fade. */
  key: string;
  quote: Quote;
  /** The whole quote, or one page of a quote that is too long to be legible at once. */
  text: string;
  pageIndex: number;
  pageCount: number;
  /** Null for the gradient of `quote`. */
  photo: FramePhoto | null;
}

/** The space for a quote and its attribution, in points. */
export interface TextArea {
  width: number;
  height: number;
  /** The phone's text size setting. */
  fontScale: number;
}
