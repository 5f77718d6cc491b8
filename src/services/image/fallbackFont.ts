/** Letters that the bundled fonts lack. */
const FALLBACK_SCRIPT =
  /[\u0530-\u1DFF\u2E80-\uD7FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The system's fallback fonts have taller lines than the bundled ones. */
export const FALLBACK_LINE_HEIGHT_RATIO = 1.6;

export function needsFallbackFont(text: string): boolean {
  return FALLBACK_SCRIPT.test(text);
}
