export const SERVICE_KINDS = ['ai', 'speech', 'photo'] as const;

/** One of the optional outside services. */
export type ServiceKind = (typeof SERVICE_KINDS)[number];

export type PhotoOrientation = 'landscape' | 'portrait' | 'squarish';

export interface ServicePhoto {
  id: string;
  /** The image at its original size. `getSizedPhotoUrl` returns a cropped variant. */
  url: string;
  photographer: string;
  /** An http(s) link to the photographer's page, with referral parameters. */
  photographerLink: string;
  /** The endpoint that `PhotoClient.trackDownload` calls, or null when the reply names none. */
  downloadLocation: string | null;
}
