import { serializeBundle } from '../formats/bundle';
import { formatQuoteAsText } from '../formats/plainText';
import type { OutgoingFile, TransferOutcome } from '../platform/transfer';
import type { Quote } from '../types/quote';
import type { ServiceContext } from './context';
import { createTemporaryPath } from './temporaryFiles';

/** `bundleFile` exists because some apps drop an attachment that comes with text. */
export type ShareForm = 'text' | 'bundle' | 'bundleFile';

/** The bundle includes the notes. The text never does. */
export async function shareQuote(
  context: ServiceContext,
  quote: Quote,
  form: ShareForm,
): Promise<TransferOutcome> {
  const text = formatQuoteAsText(quote);
  if (form === 'text') {
    return context.shareService.shareText(text);
  }
  return context.shareService.shareFile(
    await writeBundleFile(context, quote),
    form === 'bundle' ? text : undefined,
  );
}

async function writeBundleFile(
  context: ServiceContext,
  quote: Quote,
): Promise<OutgoingFile> {
  const path = await createTemporaryPath(
    context,
    `${quote.author ?? ''} quote`,
    'json',
  );
  await context.fileStore.writeText(
    path,
    serializeBundle(quote, context.clock.getTimestamp()),
  );
  return { path, mimeType: 'application/json' };
}
