import fc from 'fast-check';
import { addQuotes } from '../../src/services/addQuotes';
import { createQuoteInput } from '../../src/services/quoteInput';
import { searchQuotes } from '../../src/services/readQuotes';
import { saveQuote } from '../../src/services/saveQuote';
import { findHighlights } from '../../src/utils/highlight';
import { parseSearchTerms } from '../../src/utils/searchQuery';
import {
  addQuote,
  createQuery,
  createSource,
  listTexts,
  openTestContext,
} from '../support/testContext';

function listHighlights(text, searchText) {
  return findHighlights(text, parseSearchTerms(searchText)).map(
    ({ start, end }) => text.slice(start, end),
  );
}

async function isFound(text, searchText) {
  const context = await openTestContext();
  await addQuote(context, { text });
  return (await listTexts(context, { searchText })).length === 1;
}

describe.each([
  ['case', 'Well begun is half done', 'HALF', ['half']],
  [
    'the starts of words, in any order',
    'Well begun is half done',
    'do be',
    ['be', 'do'],
  ],
  ['accents', 'Le cœur a ses raisons, même là', 'meme coeur', ['cœur', 'même']],
  ['decomposed accents', 'Cafe\u0301 society', 'café', ['Cafe\u0301']],
  ['sharp s', 'Maß halten', 'mass', ['Maß']],
  [
    'stroked letters',
    'Łódź og Tromsø, Đà',
    'lodz tromso da',
    ['Łódź', 'Tromsø', 'Đà'],
  ],
  [
    'dotless and dotted i',
    'İstanbul ışığı',
    'istanbul isigi',
    ['İstanbul', 'ışığı'],
  ],
  ['final sigma', 'Ο ΛΟΓΟΣ', 'λόγος', ['ΛΟΓΟΣ']],
  ['Cyrillic', 'Ещё раз', 'ЕЩЕ', ['Ещё']],
  ['ligatures', 'The ﬁnal word', 'final', ['ﬁnal']],
  ['a curly apostrophe', 'It isn’t late', "isn't", ['isn’t']],
  ['a modifier apostrophe', 'It isnʼt late', 'isn’t', ['isnʼt']],
  ['the word after an apostrophe', 'Vive l’amour', 'amour', ['amour']],
  ['a phrase with an apostrophe', 'Vive l’amour', "l'amour", ['l’amour']],
  ['a soft hyphen', 'A beau\u00ADtiful day', 'beautiful', ['beau\u00ADtiful']],
  ['a word after an emoji', '❤️courage', 'courage', ['courage']],
  [
    'query operators as text',
    'Now or never, not near',
    'NOT (or* "NEAR',
    ['or', 'not', 'near'],
  ],
  ['Chinese anywhere', '学而时习之', '时习', ['时习']],
  ['one Han character', '学而时习之', '习', ['习']],
  ['Hangul anywhere', '시작이 반이다', '반이', ['반이']],
  ['decomposed Hangul', '시작'.normalize('NFD'), '작', ['작'.normalize('NFD')]],
  ['Thai anywhere', 'ความรักคือ', 'รัก', ['รัก']],
  ['Arabic vowel marks', 'طلب عِلْم', 'علم', ['عِلْم']],
  ['Arabic alef forms', 'أمل جديد', 'امل', ['أمل']],
  ['an Arabic word without its article', 'نور العلم', 'علم', ['علم']],
  ['an Arabic word with an added article', 'طلب علم', 'العلم', ['علم']],
  ['Hebrew vowel marks', 'שָׁלוֹם', 'שלום', ['שָׁלוֹם']],
])('search across %s', (_name, text, searchText, expectedHighlights) => {
  it('finds the quote', async () => {
    expect(await isFound(text, searchText)).toBe(true);
  });

  it('highlights the original characters', () => {
    expect(listHighlights(text, searchText)).toEqual(expectedHighlights);
  });
});

it.each([
  ['the middle of a word', 'A stitch in time', 'itch'],
  ['only some of the terms', 'A stitch in time', 'stitch nine'],
  ['only punctuation', 'A stitch in time', '%*'],
  ['Han characters in another order', '学而时习之', '习时'],
  ['another Indic vowel', 'मिल', 'माल'],
  ['another Thai tone', 'ไม้', 'ไม่'],
  ['other Japanese voicing', 'ぶた', 'ふた'],
  ['part of a Hangul syllable', '강물', '가'],
])('does not match %s', async (_name, text, searchText) => {
  expect(await isFound(text, searchText)).toBe(false);
});

it.each([
  ['author', { author: 'Seneca' }],
  ['category', { category: 'Seneca' }],
  ['source title', { source: createSource({ title: 'Seneca' }) }],
  ['notes', { notes: 'From Seneca' }],
])('matches the %s', async (_name, fields) => {
  const context = await openTestContext();
  await addQuote(context, { text: 'Match', ...fields });
  await addQuote(context, { text: 'Other' });
  expect(await listTexts(context, { searchText: 'sene' })).toEqual(['Match']);
});

it('matches terms in different fields', async () => {
  const context = await openTestContext();
  await addQuote(context, { text: 'Begin at once', author: 'Seneca' });
  expect(await listTexts(context, { searchText: 'seneca begin' })).toEqual([
    'Begin at once',
  ]);
});

it('does not search for one Latin letter', async () => {
  expect(await isFound('Begin at once', 'z')).toBe(true);
});

it('stops matching the old text after an edit', async () => {
  const context = await openTestContext();
  const quoteId = await addQuote(context, { text: 'Before' });
  await saveQuote(context, createQuoteInput({ text: 'After' }), quoteId);
  expect(await listTexts(context, { searchText: 'before' })).toEqual([]);
});

it.each([
  ['spread through the library', index => index % 2 === 0],
  ['all among the oldest quotes', index => index < 1200],
])('pages through many matches that are %s', async (_name, isMatch) => {
  const context = await openTestContext();
  const texts = Array.from(
    { length: 2400 },
    (_, index) => `${isMatch(index) ? 'common' : 'other'} ${index}`,
  );
  await addQuotes(
    context,
    texts.map(text => createQuoteInput({ text })),
  );
  const page = await searchQuotes(
    context,
    createQuery({ searchText: 'common' }),
    { offset: 50, limit: 50 },
  );
  const expectedTexts = texts.filter((_, index) => isMatch(index)).reverse();
  expect(page.quotes.map(quote => quote.text)).toEqual(
    expectedTexts.slice(50, 100),
  );
});

it('accepts any text as a query', async () => {
  const context = await openTestContext();
  await addQuote(context, { text: 'Begin at once' });
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
      async searchText => {
        expect(
          (await listTexts(context, { searchText })).length,
        ).toBeLessThanOrEqual(1);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

it('highlights every text that a search for that text finds', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 8 }),
      text => {
        fc.pre(parseSearchTerms(text).length > 0);
        expect(listHighlights(text, text)).not.toEqual([]);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
