import fc from 'fast-check';
import { createSeededRandomSource } from '../../dev/fakes/clock';
import { deleteQuotes } from '../../src/services/deleteQuotes';
import { createQuoteInput } from '../../src/services/quoteInput';
import { saveQuote } from '../../src/services/saveQuote';
import { setQuotesFavorite } from '../../src/services/updateQuotes';
import { getWidgetOverview } from '../../src/services/widget/readWidget';
import { planRotation } from '../../src/services/widget/rotation';
import {
  refreshWidget,
  showAnotherQuote,
} from '../../src/services/widget/updateWidget';
import { addDaysToDate, countDaysBetween } from '../../src/utils/localDate';
import { openWidgetLibrary, readSnapshot } from '../support/widgetFixture';

const SEED = 2026;
const HOUR_MS = 3_600_000;
const YEAR_DAY_COUNT = 365;

const poolSizes = fc.oneof(
  fc.integer({ min: 1, max: 12 }),
  fc.integer({ min: 1, max: 200 }),
);
const randomSeeds = fc.integer({ min: 1, max: 10_000 });

function expectNoEarlyRepeat(quoteId, shownIds, poolSize) {
  const excludedCount = Math.min(7, poolSize - 1);
  expect(
    shownIds.slice(Math.max(0, shownIds.length - excludedCount)),
  ).not.toContain(quoteId);
}

/** Follows the library, and each quote that a native widget would show from the stored snapshot. */
async function openSimulation(quoteCount, randomSeed) {
  const { context, quoteIds } = await openWidgetLibrary(quoteCount, {
    randomSeed,
  });
  const simulation = {
    context,
    quoteIds,
    favoriteIds: new Set(),
    shownIds: [],
    latestDate: context.clock.getLocalDate(),
    snapshot: await readSnapshot(context),
  };
  simulation.shownIds.push(getEntry(simulation, simulation.latestDate).quoteId);
  return simulation;
}

function getEntry({ snapshot: { startDate, entries } }, date) {
  return entries[
    Math.max(0, countDaysBetween(startDate, date)) % entries.length
  ];
}

function listPoolIds({ quoteIds, favoriteIds }) {
  return favoriteIds.size >= 5 ? [...favoriteIds] : quoteIds;
}

/** Checks a new pick. The first entry returns when the plan cycles, even if it has left the pool. */
function recordPick(simulation, quoteId, { isCycleStart = false } = {}) {
  const poolIds = listPoolIds(simulation);
  if (!isCycleStart) {
    expect(poolIds).toContain(quoteId);
  }
  expectNoEarlyRepeat(quoteId, simulation.shownIds, poolIds.length);
  simulation.shownIds.push(quoteId);
}

/** Lets the widget run alone up to the clock's date, then opens the app. */
async function reopenApp(simulation) {
  const { context } = simulation;
  const localDate = context.clock.getLocalDate();
  while (simulation.latestDate < localDate) {
    simulation.latestDate = addDaysToDate(simulation.latestDate, 1);
    const entry = getEntry(simulation, simulation.latestDate);
    recordPick(simulation, entry.quoteId, {
      isCycleStart: entry === simulation.snapshot.entries[0],
    });
  }
  await refreshWidget(context);
}

async function recordReplacement(simulation) {
  const { quote } = await getWidgetOverview(simulation.context);
  recordPick(simulation, quote.id);
}

/** Each step takes a random `value`, and keeps today's quote unless it records a new one. */
const STEPS = {
  async waitHours(simulation, value) {
    simulation.context.clock.advanceMilliseconds((1 + (value % 72)) * HOUR_MS);
    await reopenApp(simulation);
  },
  async waitBeyondPlan(simulation, value) {
    simulation.context.clock.advanceDays(85 + (value % 120));
    await reopenApp(simulation);
  },
  async changeTimeZone(simulation, value) {
    simulation.context.clock.timeZoneOffsetMinutes = ((value % 27) - 12) * 60;
    await reopenApp(simulation);
  },
  async shiftDaylightSaving(simulation, value) {
    const { clock } = simulation.context;
    const direction = clock.timeZoneOffsetMinutes > (value % 2) * 60 ? -1 : 1;
    clock.timeZoneOffsetMinutes += direction * 60;
    await reopenApp(simulation);
  },
  async addQuote({ context, quoteIds }, value) {
    quoteIds.push(
      await saveQuote(context, createQuoteInput({ text: `Added ${value}` })),
    );
  },
  async editQuote({ context, quoteIds, favoriteIds }, value) {
    const quoteId = quoteIds[value % quoteIds.length];
    const input = createQuoteInput({
      text: `Edited ${value}`,
      isFavorite: favoriteIds.has(quoteId),
    });
    await saveQuote(context, input, quoteId);
  },
  async toggleFavorite({ context, quoteIds, favoriteIds }, value) {
    const quoteId = quoteIds[value % quoteIds.length];
    const isFavorite = !favoriteIds.delete(quoteId);
    if (isFavorite) {
      favoriteIds.add(quoteId);
    }
    await setQuotesFavorite(context, [quoteId], isFavorite);
  },
  async deleteQuote(simulation, value) {
    const { context, quoteIds, favoriteIds, shownIds } = simulation;
    if (quoteIds.length === 1) {
      return;
    }
    const index =
      value % 3 === 0
        ? quoteIds.indexOf(shownIds.at(-1))
        : value % quoteIds.length;
    const [quoteId] = quoteIds.splice(index, 1);
    favoriteIds.delete(quoteId);
    await deleteQuotes(context, [quoteId]);
    if (quoteId === shownIds.at(-1)) {
      await recordReplacement(simulation);
    }
  },
  async showAnotherQuote(simulation) {
    await showAnotherQuote(simulation.context);
    await recordReplacement(simulation);
  },
};

const steps = fc.record({
  name: fc.oneof(
    { weight: 12, arbitrary: fc.constant('waitHours') },
    {
      weight: 12,
      arbitrary: fc.constantFrom(
        ...Object.keys(STEPS).filter(name => !name.startsWith('wait')),
      ),
    },
    { weight: 1, arbitrary: fc.constant('waitBeyondPlan') },
  ),
  value: fc.nat(100_000),
});

test('a plan has no early repeat, also when it cycles', () => {
  fc.assert(
    fc.property(poolSizes, randomSeeds, (poolSize, randomSeed) => {
      const queuedQuoteIds = Array.from(
        { length: poolSize },
        (_, index) => `id-${index}`,
      );
      const plan = planRotation(
        'id-0',
        { queuedQuoteIds, recentQuoteIds: ['id-0'] },
        createSeededRandomSource(randomSeed),
      );

      expect(plan.length).toBeGreaterThanOrEqual(90);
      const shownIds = [...plan, ...plan.slice(0, 8)];
      shownIds.forEach((id, index) =>
        expectNoEarlyRepeat(id, shownIds.slice(0, index), poolSize),
      );
    }),
    { seed: SEED, numRuns: 100 },
  );
});

test('through a year of edits, travel and absence, Today matches the widget and no quote repeats early', async () => {
  await fc.assert(
    fc.asyncProperty(
      poolSizes,
      randomSeeds,
      fc.infiniteStream(steps),
      async (poolSize, randomSeed, stepStream) => {
        const simulation = await openSimulation(poolSize, randomSeed);
        const { context } = simulation;
        const endDate = addDaysToDate(simulation.latestDate, YEAR_DAY_COUNT);

        while (simulation.latestDate < endDate) {
          const { name, value } = stepStream.next().value;
          await STEPS[name](simulation, value);

          simulation.snapshot = await readSnapshot(context);
          const entry = getEntry(simulation, context.clock.getLocalDate());
          const { quote } = await getWidgetOverview(context);
          expect(entry.quoteId).toBe(simulation.shownIds.at(-1));
          expect([quote.id, quote.text]).toEqual([entry.quoteId, entry.text]);
        }
        await context.database.destroy();
      },
    ),
    { seed: SEED, numRuns: 20 },
  );
});
