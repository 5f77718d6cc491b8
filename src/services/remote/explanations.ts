import { ServiceError } from '../../api/serviceError';
import {
  replaceExplanation,
  selectExplanation,
} from '../../database/explanationRepository';
import type { Explanation, Quote } from '../../types/quote';
import { hashText } from '../../utils/hash';
import { createUuid } from '../../utils/uuid';
import type { ServiceContext } from '../context';
import { getAiClient } from './clients';

export function getExplanation(
  context: ServiceContext,
  quoteId: string,
): Promise<Explanation | null> {
  return selectExplanation(context.database, quoteId);
}

/** Requests an explanation and stores it. After a failure, the previous one stays. */
export async function generateExplanation(
  context: ServiceContext,
  quote: Quote,
  signal?: AbortSignal,
): Promise<Explanation> {
  const client = await getAiClient(context);
  if (!client) {
    throw new ServiceError('missingKey');
  }
  const { text, model } = await client.explain(
    quote.text,
    quote.author,
    quote.source,
    signal,
  );
  const explanation: Explanation = {
    id: createUuid(),
    quoteId: quote.id,
    text,
    model,
    textHash: hashText(quote.text),
    createdAt: context.clock.getTimestamp(),
  };
  await replaceExplanation(context.database, explanation);
  return explanation;
}

export function isExplanationOutdated(
  explanation: Explanation,
  quote: Quote,
): boolean {
  return explanation.textHash !== hashText(quote.text);
}
