import fc from 'fast-check';
import { IMAGE_HEIGHTS } from '../../src/constants/imageOptions';
import {
  advanceFontSizeSearch,
  getFontSize,
  getVerseFontSize,
  listLongestWords,
  listVerseLines,
  startFontSizeSearch,
} from '../../src/services/image/fontSizeSearch';
import { createTemplateStyle } from '../../src/services/image/imageStyle';
import {
  createTextLayout,
  getTextAlign,
} from '../../src/services/image/textLayout';
import { IMAGE_RATIOS, IMAGE_TEMPLATE_IDS } from '../../src/types/image';

const SEED = 7;
const ARABIC_TEXT = 'على قدر أهل العزم تأتي العزائم';

function createLayout(text, styleFields = {}) {
  return createTextLayout(
    { text, author: null, source: null },
    { ...createTemplateStyle('classic', 'quote-id'), ...styleFields },
  );
}

/** Runs the search on a model of wrapped text whose characters are `characterEm` wide. */
function runSearch(layout, { characterEm, widestWordEm = 1 }) {
  function getFillRatio(fontSize) {
    const columnCount = Math.floor(layout.lineWidth / (fontSize * characterEm));
    const lineCount = Math.ceil(layout.text.length / columnCount);
    return (lineCount * fontSize * layout.lineHeightRatio) / layout.area.height;
  }
  let search = startFontSizeSearch(layout, widestWordEm);
  let stepCount = 0;
  for (; search.candidate !== null; stepCount += 1) {
    search = advanceFontSizeSearch(search, getFillRatio(search.candidate));
  }
  return { fontSize: search.lowerBound, stepCount, getFillRatio };
}

function assertForEverySearch(assertResult) {
  fc.assert(
    fc.property(
      fc.integer({ min: 40, max: 2000 }),
      fc.double({ min: 0.35, max: 1.3, noNaN: true }),
      fc.constantFrom(...IMAGE_RATIOS),
      (length, characterEm, ratio) => {
        const layout = createLayout('a'.repeat(length), { ratio });
        assertResult(runSearch(layout, { characterEm }));
      },
    ),
    { seed: SEED, numRuns: 500 },
  );
}

describe('font size search', () => {
  test('ends on a size that fits', () => {
    assertForEverySearch(({ fontSize, getFillRatio }) =>
      expect(getFillRatio(fontSize)).toBeLessThanOrEqual(1),
    );
  });

  test('ends within 4% of the largest size that fits, or at the size limit', () => {
    assertForEverySearch(({ fontSize, getFillRatio }) => {
      const largerSize = Math.ceil(fontSize * 1.04);
      expect(largerSize > 240 || getFillRatio(largerSize) > 1).toBe(true);
    });
  });

  test('takes at most 7 measurements', () => {
    assertForEverySearch(({ stepCount }) =>
      expect(stepCount).toBeLessThanOrEqual(7),
    );
  });

  test('keeps the widest word within one line', () => {
    const layout = createLayout('Incomprehensibilities');

    const { fontSize } = runSearch(layout, {
      characterEm: 0.5,
      widestWordEm: 10.5,
    });

    expect(fontSize * 10.5).toBeLessThanOrEqual(layout.lineWidth);
  });
});

describe('listLongestWords', () => {
  test('lists each word once, longest first', () => {
    expect(listLongestWords('to be or\nnot to be')).toEqual([
      'not',
      'to',
      'be',
      'or',
    ]);
  });

  test('omits scripts that wrap without spaces', () => {
    expect(listLongestWords('千里之行，始于足下。Laozi🌊🌙')).toEqual([
      'Laozi',
    ]);
  });

  test('omits a run that is too long to keep whole', () => {
    expect(listLongestWords(`see ${'w'.repeat(200)}`)).toEqual(['see']);
  });
});

describe('verse', () => {
  const layout = { lineWidth: 832, preferredFontSize: 80 };

  test('long paragraphs are not verse', () => {
    expect(listVerseLines(`${'word '.repeat(30)}\nThe end.`)).toEqual([]);
  });

  test('shrinks until the widest line does not wrap', () => {
    expect(getVerseFontSize(layout, 16)).toBeCloseTo(50);
  });

  test('wraps a line that would need a tiny size', () => {
    expect(getVerseFontSize(layout, 40)).toBe(80);
  });
});

describe('getFontSize', () => {
  test.each([
    { sizePercent: null, defaultFontSize: 80, expectedSize: 80 },
    { sizePercent: null, defaultFontSize: 150, expectedSize: 100 },
    { sizePercent: 50, defaultFontSize: 80, expectedSize: 50 },
    { sizePercent: 100, defaultFontSize: 80, expectedSize: 100 },
  ])(
    'is $expectedSize of at most 100 for $sizePercent percent and a default of $defaultFontSize',
    ({ sizePercent, defaultFontSize, expectedSize }) => {
      expect(
        getFontSize({
          style: { sizePercent },
          maxFontSize: 100,
          defaultFontSize,
        }),
      ).toBe(expectedSize);
    },
  );
});

describe('createTextLayout', () => {
  test('keeps the line breaks of a poem', () => {
    expect(createLayout('One\nTwo\n\nThree').text).toBe('One\nTwo\n\nThree');
  });

  test('collapses consecutive blank lines', () => {
    expect(createLayout('One\n\n\n\n\nTwo').text).toBe('One\n\nTwo');
  });

  test('joins more lines than the canvas can hold with slashes', () => {
    const text = Array(200).fill('Line').join('\n');

    expect(createLayout(text).text).toMatch(/^Line(\s\/ Line){199}$/);
  });

  test('breaks a short Chinese saying between its clauses', () => {
    expect(createLayout('千里之行，始于足下。').text).toBe(
      '千里之行，\n始于足下。',
    );
  });

  test('gives Arabic taller lines than a tight face has', () => {
    const getRatio = text =>
      createLayout(text, { fontId: 'poster' }).lineHeightRatio;

    expect(getRatio(ARABIC_TEXT)).toBeGreaterThan(getRatio('Latin'));
  });

  test('attributes a quote without an author to Unknown', () => {
    expect(createLayout('Be.').attribution.author).toBe('Unknown');
  });

  test.each(IMAGE_TEMPLATE_IDS)(
    'leaves room for the photo credit below the longest text in %s',
    templateId => {
      const { area } = createLayout('a'.repeat(2000), { templateId });

      expect(IMAGE_HEIGHTS['4:5'] - area.top - area.height).toBeGreaterThan(60);
    },
  );
});

test.each([
  ['start', 'Latin', 'left'],
  ['end', 'Latin', 'right'],
  ['start', ARABIC_TEXT, 'right'],
  ['end', ARABIC_TEXT, 'left'],
])('getTextAlign resolves %s for "%s" to %s', (alignment, text, expected) => {
  expect(getTextAlign(alignment, text)).toBe(expected);
});
