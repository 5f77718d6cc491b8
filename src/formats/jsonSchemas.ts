import { z } from 'zod';
import { SOURCE_TYPES } from '../types/quote';

/** A missing key is null. */
export const optionalTextSchema = z.string().nullable().default(null);

export const sourceSchema = z.object({
  type: z
    .enum(SOURCE_TYPES)
    .nullish()
    .transform(type => type ?? 'other'),
  title: optionalTextSchema,
  detail: optionalTextSchema,
  url: optionalTextSchema,
});

/** Converts an ISO 8601 string to milliseconds since the Unix epoch. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform(value => Date.parse(value));

export function formatTimestamp(timestamp: number): string {
  return new Date(timestamp).toISOString();
}
