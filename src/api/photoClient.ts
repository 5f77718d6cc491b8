import { z } from 'zod';
import type { PixelSize } from '../platform/media';
import type { PhotoOrientation, ServicePhoto } from '../types/remote';
import { requestBytes, requestJson, type ServiceConnection } from './request';
import { isSameOrigin, isSecureUrl, parseHttpUrl } from './serverAddress';
import { ServiceError } from './serviceError';

interface PhotoRequestOptions {
  orientation?: PhotoOrientation;
  signal?: AbortSignal;
}

export interface PhotoClient {
  random(options?: PhotoRequestOptions): Promise<ServicePhoto>;
  /** Returns 1 to `count` photos from one request. `count` is at most `MAX_PHOTO_BATCH_SIZE`. */
  fetchBatch(
    count: number,
    options?: PhotoRequestOptions,
  ): Promise<[ServicePhoto, ...ServicePhoto[]]>;
  /** Reports that the user chose `photo`. Sends nothing when its endpoint is on another origin. */
  trackDownload(photo: Pick<ServicePhoto, 'downloadLocation'>): Promise<void>;
}

export const MAX_PHOTO_BATCH_SIZE = 30;

const REFERRAL_PARAMETERS = { utm_source: 'epigraph', utm_medium: 'referral' };

const photoSchema = z.object({
  id: z.string().min(1),
  urls: z.object({ raw: z.string() }),
  links: z.object({ download_location: z.string().nullish() }).nullish(),
  user: z.object({
    name: z.string().trim().min(1),
    links: z.object({ html: z.string() }),
  }),
});

/** Creates a client for the Unsplash-compatible `/photos/random` endpoint. */
export function createPhotoClient(connection: ServiceConnection): PhotoClient {
  const headers = {
    Authorization: `Client-ID ${connection.key}`,
    'Accept-Version': 'v1',
  };

  const fetchBatch: PhotoClient['fetchBatch'] = async (
    count,
    { orientation, signal } = {},
  ) => {
    const reply = await requestJson(
      connection,
      {
        url: `${connection.address}/photos/random`,
        headers,
        query: { count, orientation, content_filter: 'high' },
        signal,
      },
      z.unknown(),
    );
    // The reply is one photo or an array.
    const [firstPhoto, ...otherPhotos] = [reply]
      .flat()
      .flatMap(entry => parsePhoto(entry) ?? []);
    if (!firstPhoto) {
      throw new ServiceError('invalidReply');
    }
    return [firstPhoto, ...otherPhotos];
  };

  return {
    fetchBatch,
    async random(options) {
      const [photo] = await fetchBatch(1, options);
      return photo;
    },
    async trackDownload({ downloadLocation: url }) {
      if (url && isSameOrigin(url, connection.address)) {
        await requestBytes(connection, { url, headers });
      }
    },
  };
}

/** Returns the URL of `photoUrl` cropped to `size`, as a JPEG. */
export function getSizedPhotoUrl(photoUrl: string, size: PixelSize): string {
  return addQueryParameters(new URL(photoUrl), {
    w: String(Math.round(size.width)),
    h: String(Math.round(size.height)),
    fit: 'crop',
    q: '80',
    fm: 'jpg',
  });
}

/** Returns null for an entry that lacks a credit, or has a URL that the app must not open. */
function parsePhoto(entry: unknown): ServicePhoto | null {
  const { data: photo } = photoSchema.safeParse(entry);
  if (!photo) {
    return null;
  }
  const imageUrl = parseHttpUrl(photo.urls.raw);
  const profileUrl = parseHttpUrl(photo.user.links.html);
  if (!imageUrl || !isSecureUrl(imageUrl) || !profileUrl) {
    return null;
  }
  return {
    id: photo.id,
    url: imageUrl.href,
    photographer: photo.user.name,
    photographerLink: addQueryParameters(profileUrl, REFERRAL_PARAMETERS),
    downloadLocation: photo.links?.download_location ?? null,
  };
}

function addQueryParameters(
  url: URL,
  parameters: Record<string, string>,
): string {
  for (const [name, value] of Object.entries(parameters)) {
    url.searchParams.set(name, value);
  }
  return url.href;
}
