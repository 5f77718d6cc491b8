import { z } from 'zod';

export type DeepLink =
  | { routeName: 'Detail'; quoteId: string }
  | { routeName: 'Editor'; quoteId?: undefined };

const QUOTE_URL_PREFIX = 'epigraph://quote/';

const deepLinkSchema = z.union([
  z
    .literal('epigraph://new')
    .transform((): DeepLink => ({ routeName: 'Editor' })),
  z
    .string()
    .startsWith(QUOTE_URL_PREFIX)
    .transform(url => url.slice(QUOTE_URL_PREFIX.length))
    // A quote from a library file keeps its id, which need not be a UUID.
    .pipe(z.string().regex(/^[^/?#]+$/))
    .transform((quoteId): DeepLink => ({ routeName: 'Detail', quoteId })),
]);

/** Returns null for a URL that names no screen. Any app can send one. */
export function parseDeepLink(url: string | null): DeepLink | null {
  return deepLinkSchema.safeParse(url).data ?? null;
}
