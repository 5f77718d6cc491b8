import { z } from 'zod';
import type { ParsedImport } from '../types/import';
import type { QuoteInput } from '../types/quote';
import { NewerVersionError, UnknownFormatError } from './importErrors';
import {
  formatTimestamp,
  optionalTextSchema,
  sourceSchema,
} from './jsonSchemas';
import { createRecordCollector } from './recordCollector';

const BUNDLE_VERSION = 1;

const bundleSchema = z.object({
  version: z.literal(BUNDLE_VERSION),
  quote: z.object({
    text: z.string().trim().min(1),
    author: optionalTextSchema,
    category: optionalTextSchema,
    notes: optionalTextSchema,
  }),
  source: sourceSchema.nullish(),
});

/** A later version can change any field, but many unrelated files also have a `version`. */
const newerBundleSchema = z
  .looseObject({ version: z.number().gt(BUNDLE_VERSION) })
  .refine(file => ['quote', 'quotes', 'exportedAt'].some(key => key in file));

export function serializeBundle(quote: QuoteInput, exportedAt: number): string {
  const { text, author, category, notes, source } = quote;
  const bundle = {
    version: BUNDLE_VERSION,
    quote: { text, author, category, notes },
    source: source && {
      type: source.type,
      title: source.title,
      detail: source.detail,
      url: source.url,
    },
    exportedAt: formatTimestamp(exportedAt),
  };
  return `${JSON.stringify(bundle, null, 2)}\n`;
}

export function parseBundle(json: unknown): ParsedImport {
  if (newerBundleSchema.safeParse(json).success) {
    throw new NewerVersionError();
  }
  const bundle = bundleSchema.safeParse(json).data;
  if (!bundle) {
    throw new UnknownFormatError();
  }
  const collector = createRecordCollector('bundle');
  collector.addRecord(1, { ...bundle.quote, source: bundle.source });
  return collector.buildResult();
}
