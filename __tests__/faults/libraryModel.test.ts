import fc from 'fast-check';
import { importFile } from '../../dev/importFile';
import { serializeBundle } from '../../src/formats/bundle';
import {
  deleteQuotes,
  purgeDeletedQuotes,
  undoDeletion,
} from '../../src/services/deleteQuotes';
import { renameFacet } from '../../src/services/editFacets';
import { PinLimitError, setQuotePinned } from '../../src/services/pinQuote';
import { createQuoteInput } from '../../src/services/quoteInput';
import { findFacet } from '../../src/services/readFacets';
import { saveQuote } from '../../src/services/saveQuote';
import { setQuotesFavorite } from '../../src/services/updateQuotes';
import { expectConsistentDatabase } from '../support/consistency';
import {
  createSource,
  listQuotes,
  listTexts,
  openTestContext,
} from '../support/testContext';

/* The model is a plain array of quotes, oldest first. Each step changes it and the real library alike. */

const NAMES = ['Alpha', 'Beta', 'Gamma'];
const WORDS = ['river', 'stone', 'cloud'];

const nameArbitrary = fc.constantFrom(...NAMES);
const inputArbitrary = fc
  .record({
    text: fc
      .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 2 })
      .map(words => words.join(' ')),
    author: fc.option(nameArbitrary),
    category: fc.option(nameArbitrary),
    source: fc.option(nameArbitrary.map(title => createSource({ title }))),
    isPinned: fc.integer({ min: 0, max: 9 }).map(value => value > 0),
  })
  .map(createQuoteInput);

function listLiveQuotes(model) {
  return model.quotes.filter(quote => !quote.isDeleted);
}

function pickLiveQuote(model, index) {
  const quotes = listLiveQuotes(model);
  return quotes[index % quotes.length];
}

function canPin(model, quote?) {
  return (
    quote?.isPinned ||
    listLiveQuotes(model).filter(({ isPinned }) => isPinned).length < 10
  );
}

/** Expects `write` to be refused when `isAllowed` is false. Otherwise passes its result to `updateModel`. */
async function applyWithinPinLimit(isAllowed, write, updateModel) {
  if (isAllowed) {
    updateModel(await write());
  } else {
    await expect(write()).rejects.toBeInstanceOf(PinLimitError);
  }
}

const STEPS = {
  add: (context, model, { input }) =>
    applyWithinPinLimit(
      !input.isPinned || canPin(model),
      () => saveQuote(context, input),
      id => model.quotes.push({ ...input, id }),
    ),

  edit: (context, model, { input }, quote) =>
    quote &&
    applyWithinPinLimit(
      !input.isPinned || canPin(model, quote),
      () => saveQuote(context, input, quote.id),
      () => Object.assign(quote, input),
    ),

  pin: (context, model, _arguments, quote) =>
    quote &&
    applyWithinPinLimit(
      canPin(model, quote),
      () => setQuotePinned(context, quote.id, !quote.isPinned),
      () => Object.assign(quote, { isPinned: !quote.isPinned }),
    ),

  async favorite(context, _model, _arguments, quote) {
    if (quote) {
      quote.isFavorite = !quote.isFavorite;
      await setQuotesFavorite(context, [quote.id], quote.isFavorite);
    }
  },

  async delete(context, model, _arguments, quote) {
    if (quote) {
      quote.isDeleted = true;
      model.deletions.push({
        quote,
        deletion: await deleteQuotes(context, [quote.id]),
      });
    }
  },

  async undo(context, model) {
    const { quote, deletion } = model.deletions.pop() ?? {};
    if (quote) {
      Object.assign(quote, {
        isPinned: quote.isPinned && canPin(model),
        isDeleted: false,
      });
      await undoDeletion(context, deletion);
    }
  },

  async purge(context, model) {
    model.deletions = [];
    await purgeDeletedQuotes(context);
  },

  async rename(context, model, { kind, oldName, newName }) {
    const facet = await findFacet(context, {
      kind,
      name: oldName,
      author: null,
    });
    if (facet) {
      model.quotes
        .filter(quote => quote[kind] === oldName)
        .forEach(quote => Object.assign(quote, { [kind]: newName }));
      await renameFacet(context, facet, newName);
    }
  },

  async import(context, model, { input }) {
    const isDuplicate = listLiveQuotes(model).some(
      quote => quote.text === input.text && quote.author === input.author,
    );
    const { quoteIds } = await importFile(context, serializeBundle(input, 0));
    expect(quoteIds).toHaveLength(isDuplicate ? 0 : 1);
    model.quotes.push(
      ...quoteIds.map(id => ({ ...input, id, isPinned: false })),
    );
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom('add', 'add', 'add', ...Object.keys(STEPS)),
  index: fc.nat(),
  input: inputArbitrary,
  kind: fc.constantFrom('author', 'category'),
  oldName: nameArbitrary,
  newName: nameArbitrary,
});

async function expectLibraryToMatch(context, model) {
  const expectedQuotes = listLiveQuotes(model).map(
    ({ isDeleted: _isDeleted, ...fields }) => fields,
  );
  expect(await listQuotes(context, { sort: 'oldest' })).toMatchObject(
    expectedQuotes,
  );
  expect(
    await listTexts(context, { sort: 'oldest', searchText: 'riv' }),
  ).toEqual(
    expectedQuotes
      .map(quote => quote.text)
      .filter(text => text.includes('river')),
  );
}

it('matches a model of the rules through random sequences of actions', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 40, maxLength: 120, size: 'max' }),
      async steps => {
        const context = await openTestContext();
        const model = { quotes: [], deletions: [] };
        for (const step of steps) {
          context.clock.advanceMilliseconds(1000);
          await STEPS[step.name](
            context,
            model,
            step,
            pickLiveQuote(model, step.index),
          );
          await expectLibraryToMatch(context, model);
        }
        await expectConsistentDatabase(context);
      },
    ),
    { seed: 1, numRuns: 20, endOnFailure: true },
  );
});
