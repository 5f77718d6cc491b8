import { createFakeDependencies } from '../../dev/fakes/createFakeDependencies';
import { openServiceContext } from '../../src/services/context';
import { createQuoteInput } from '../../src/services/quoteInput';
import {
  ALL_QUOTES_QUERY,
  EMPTY_FILTER,
  searchQuotes,
} from '../../src/services/readQuotes';
import { saveQuote } from '../../src/services/saveQuote';

/** Opens the services on fake devices and a real, empty SQLite database. */
export function openTestContext(options?) {
  return openServiceContext(createFakeDependencies(options));
}

/** Saves a quote one second after the previous one, and returns its id. */
export function addQuote(context, fields) {
  context.clock.advanceMilliseconds(1000);
  return saveQuote(context, createQuoteInput(fields));
}

export function createSource(fields) {
  return {
    type: 'book',
    title: null,
    detail: null,
    url: null,
    externalRef: null,
    ...fields,
  };
}

export function createQuery({ filter = {}, ...fields } = {}) {
  return {
    ...ALL_QUOTES_QUERY,
    ...fields,
    filter: { ...EMPTY_FILTER, ...filter },
  };
}

export async function listQuotes(context, queryFields?) {
  const page = await searchQuotes(context, createQuery(queryFields), {
    offset: 0,
    limit: 100000,
  });
  return page.quotes;
}

export async function listTexts(context, queryFields?) {
  return (await listQuotes(context, queryFields)).map(quote => quote.text);
}
