import { sql } from 'kysely';
import type { ServicePhoto } from '../types/remote';
import { insertRows } from './bulk';
import type { Database } from './schema';

export type CachedPhoto = Omit<ServicePhoto, 'downloadLocation'>;

/** Skips the photos that are already cached, so that they stay used. */
export function insertPhotos(
  database: Database,
  photos: CachedPhoto[],
  { serverAddress, fetchedAt }: { serverAddress: string; fetchedAt: number },
): Promise<void> {
  const rows = photos.map(photo => ({
    id: photo.id,
    url: photo.url,
    photographer: photo.photographer,
    photographer_link: photo.photographerLink,
    server_address: serverAddress,
    fetched_at: fetchedAt,
  }));
  return insertRows(database, 'photo_cache', rows, 'IGNORE');
}

export async function hasUnusedPhoto(database: Database): Promise<boolean> {
  const row = await database
    .selectFrom('photo_cache')
    .select('id')
    .where('use_order', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns an unused photo, or else the least recently used, and marks it as the most recent. */
export async function claimNextPhoto(
  database: Database,
): Promise<CachedPhoto | null> {
  const nextId = database
    .selectFrom('photo_cache')
    .select('id')
    .orderBy('use_order', order => order.asc().nullsFirst())
    .orderBy(sql`rowid`)
    .limit(1);
  const row = await database
    .updateTable('photo_cache')
    .set({
      use_order: sql`(SELECT coalesce(max(use_order), 0) + 1 FROM photo_cache)`,
    })
    .where('id', '=', nextId)
    .returning([
      'id',
      'url',
      'photographer',
      'photographer_link as photographerLink',
    ])
    .executeTakeFirst();
  return row ?? null;
}

export async function selectRecentlyUsedPhotoIds(
  database: Database,
  limit: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom('photo_cache')
    .select('id')
    .where('use_order', 'is not', null)
    .orderBy('use_order', 'desc')
    .limit(limit)
    .execute();
  return rows.map(row => row.id);
}

/** Keeps `keptCount` photos of `serverAddress`, the unused and the most recently used first. */
export async function deleteOtherPhotos(
  database: Database,
  serverAddress: string,
  keptCount: number,
): Promise<void> {
  const keptIds = database
    .selectFrom('photo_cache')
    .select('id')
    .where('server_address', '=', serverAddress)
    .orderBy('use_order', order => order.desc().nullsFirst())
    .limit(keptCount);
  await database
    .deleteFrom('photo_cache')
    .where('id', 'not in', keptIds)
    .execute();
}
