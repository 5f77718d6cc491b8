import fc from 'fast-check';
import { createExcerpt } from '../../src/utils/excerpt';

function markMatch(before, match, after) {
  return {
    text: before + match + after,
    highlights: [{ start: before.length, end: before.length + match.length }],
  };
}

test('a short text stays whole', () => {
  const source = markMatch('Have ', 'patience', ' now.');
  expect(createExcerpt(source, 40)).toEqual(source);
});

test('a long text is cut between words, with an ellipsis at each cut', () => {
  const source = markMatch(
    'alpha beta gamma delta ',
    'match',
    ' epsilon zeta theta iota kappa',
  );
  expect(createExcerpt(source, 28).text).toBe('…delta match epsilon zeta…');
});

test('line breaks become spaces', () => {
  expect(createExcerpt(markMatch('one\n', 'two', '\nthree'), 40).text).toBe(
    'one two three',
  );
});

test('highlights beyond the excerpt are dropped', () => {
  const text = `match ${'word '.repeat(20)}match`;
  const highlights = [
    { start: 0, end: 5 },
    { start: text.length - 5, end: text.length },
  ];
  expect(createExcerpt({ text, highlights }, 20).highlights).toEqual([
    highlights[0],
  ]);
});

describe('for any text', () => {
  const anyText = fc.string({
    unit: fc.constantFrom('a', 'word', ' ', '\n', '道', '😀'),
    maxLength: 200,
    size: 'max',
  });

  function checkExcerpts(check) {
    fc.assert(
      fc.property(anyText, anyText, (before, after) =>
        check(createExcerpt(markMatch(before, 'MATCH', after), 40)),
      ),
      { seed: 1 },
    );
  }

  test('the highlight stays on the match', () => {
    checkExcerpts(({ text, highlights: [range] }) => {
      expect(text.slice(range.start, range.end)).toBe('MATCH');
    });
  });

  test('no surrogate pair is split', () => {
    checkExcerpts(({ text }) => {
      expect(text).not.toMatch(/\p{Surrogate}/u);
    });
  });
});
