import { splitAttribution } from '../../src/formats/attribution';

describe('a credit after a dash', () => {
  test.each([
    '“Life speeds by.” — Seneca',
    '"Life speeds by." - Seneca',
    '"Life speeds by."-Seneca',
    '«Life speeds by.» – Seneca',
    'Life speeds by. —Seneca',
    'Life speeds by. ~ Seneca',
    'Life speeds by. -- Seneca',
    'Life speeds by.--Seneca',
    'Life speeds by.\r\n\t-- Seneca\r\n',
    '“Life speeds by.”\n\n― Seneca',
  ])('%j is split', text => {
    expect(splitAttribution(text)).toEqual({
      text: 'Life speeds by.',
      author: 'Seneca',
      source: null,
    });
  });

  test.each([
    ['Jean-Paul Sartre', 'Jean-Paul Sartre', null, null],
    ['Simone de Beauvoir.', 'Simone de Beauvoir', null, null],
    ['Chinese proverb', 'Chinese proverb', null, null],
    [
      'Martin Luther King, Jr., Strength to Love',
      'Martin Luther King, Jr.',
      'Strength to Love',
      null,
    ],
    [
      'Daniel Kahneman, Thinking, Fast and Slow',
      'Daniel Kahneman',
      'Thinking, Fast and Slow',
      null,
    ],
    ['Thoreau, “Walking”, p. 12', 'Thoreau', 'Walking', 'p. 12'],
    [
      'Thoreau, Walden — Life in the Woods',
      'Thoreau',
      'Walden — Life in the Woods',
      null,
    ],
    ['Thoreau (Walden)', 'Thoreau', 'Walden', null],
    ['Thoreau (1817–1862)', 'Thoreau', null, '1817–1862'],
    ['Walden by Henry Thoreau', 'Henry Thoreau', 'Walden', null],
    ['孔子《论语》', '孔子', '论语', null],
  ])(
    '"%s" gives the author, title and detail',
    (credit, author, title, detail) => {
      const attribution = splitAttribution(`“Text.” — ${credit}`);

      expect([
        attribution?.author,
        attribution?.source?.title ?? null,
        attribution?.source?.detail ?? null,
      ]).toEqual([author, title, detail]);
    },
  );

  test('dashes and line breaks inside the quote are kept', () => {
    expect(
      splitAttribution(
        '“Hope — the thing\nwith feathers — Yes” — Emily Dickinson',
      )?.text,
    ).toBe('Hope — the thing\nwith feathers — Yes');
  });

  test('quotation marks that enclose only parts are kept', () => {
    expect(splitAttribution('“Yes,” he said, “go.” — Jane Austen')?.text).toBe(
      '“Yes,” he said, “go.”',
    );
  });
});

test.each([
  'Life speeds by.',
  '“Life speeds by.”',
  'He loved one city — New York',
  'It was late — too late to go.',
  'She had one rival—Mary Smith.',
  'A well-known Anglo-Saxon',
  'The war lasted from 1914 - 1918',
  '“Where to?” — he asked.',
  '“Where to?” — Tom asked.',
  'Who came? — Nobody.',
  '“Where to?” Tom asked',
  '“Where to?” said Tom Sawyer',
  'He said “go” to Tom Sawyer',
  '— Who is there?\n— Anna',
  '— Who is there? — Anna',
  'Buy these:\n- Milk',
  'I dwell in Possibility –\nA fairer House than Prose –',
  '他说——我不知道',
  'Read more at https://example.org',
  'https://example.org',
  '— Seneca',
  '',
])('%j stays whole', text => {
  expect(splitAttribution(text)).toBeNull();
});

test.each([
  '“Text.” Mark Twain',
  '“Text.”\nMark Twain',
  '“Text.” (Mark Twain)',
  '"Text." by Mark Twain',
])('the full name after the quotation in %j is its author', text => {
  expect(splitAttribution(text)).toEqual({
    text: 'Text.',
    author: 'Mark Twain',
    source: null,
  });
});

describe('a block that a reading app appends', () => {
  test.each([
    [
      'Thoreau, Henry David. Walden (p. 61). Penguin. Kindle Edition. ',
      'Henry David Thoreau',
      'Walden',
      'p. 61',
    ],
    [
      'Wells, H. G.. The Time Machine (pp. 3-4). Kindle Edition.',
      'H. G. Wells',
      'The Time Machine',
      'pp. 3-4',
    ],
    [
      'Du Bois, W. E. B. Darkwater (p. 3). (Function). Kindle Edition.',
      'W. E. B. Du Bois',
      'Darkwater',
      'p. 3',
    ],
    [
      'H. G. Wells. Mr. Britling (Kindle Locations 70-71). Kindle Edition.',
      'H. G. Wells',
      'Mr. Britling',
      'Locations 70-71',
    ],
    [
      'Lamb, Charles; Lamb, Mary (2005-06-24). Tales (p. 5). Kindle Edition.',
      'Charles Lamb, Mary Lamb',
      'Tales',
      'p. 5',
    ],
    [
      'Austen, Jane. Emma . Penguin Books. Kindle Edition.',
      'Jane Austen',
      'Emma',
      null,
    ],
    [
      'Kafka, Franz. Der Process (S.7). Kindle-Version.',
      'Franz Kafka',
      'Der Process',
      'S.7',
    ],
    ['(from "Emma" by Jane Austen)', 'Jane Austen', 'Emma', null],
    [
      'Excerpt From\nEmma\nJane Austen\nThis material may be protected by copyright.',
      'Jane Austen',
      'Emma',
      null,
    ],
    [
      'Excerpt From\nBeowulf\nThis material may be protected by copyright.',
      null,
      'Beowulf',
      null,
    ],
    [
      'Excerpt From: Austen, Jane. “Emma.” iBooks. ',
      'Jane Austen',
      'Emma',
      null,
    ],
  ])('%j gives the book', (citation, author, title, detail) => {
    expect(splitAttribution(`“Life speeds by.”\n\n${citation}`)).toMatchObject({
      text: 'Life speeds by.',
      author,
      source: { type: 'book', title, detail },
    });
  });

  test('the store link of Apple Books is the URL', () => {
    const text =
      '“Text.”\n\nExcerpt From\nEmma\nJane Austen\nhttps://example.org/emma\nThis material may be protected by copyright.';

    expect(splitAttribution(text)?.source?.url).toBe(
      'https://example.org/emma',
    );
  });
});

test.each([
  ['Life speeds by.\nhttps://example.org/a', null],
  ['"Life speeds by." https://example.org/a', null],
  ['Life speeds by.\n\nSource: https://example.org/a', null],
  ['“Life speeds by.” — Seneca https://example.org/a', 'Seneca'],
  ['“Life speeds by.” — Seneca (https://example.org/a)', 'Seneca'],
])('the trailing URL of %j becomes a website source', (text, author) => {
  expect(splitAttribution(text)).toMatchObject({
    text: 'Life speeds by.',
    author,
    source: { type: 'website', url: 'https://example.org/a' },
  });
});
