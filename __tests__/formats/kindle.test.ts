import { importQuotes, importText, readFixture } from './support';

const DATE = 'Added on Monday, March 4, 2024 9:15:32 PM';

function createClipping(
  description: string,
  body: string,
  titleLine = 'Walden (Henry Thoreau)',
): string {
  return `${titleLine}\n- ${description} | ${DATE}\n\n${body}\n==========\n`;
}

function createHighlight(
  location: string,
  body: string,
  titleLine?: string,
): string {
  return createClipping(
    `Your Highlight on Location ${location}`,
    body,
    titleLine,
  );
}

function createNote(location: string, body: string): string {
  return createClipping(`Your Note on Location ${location}`, body);
}

describe('file layout', () => {
  const cleanFile = readFixture('kindle.txt');

  test('a highlight becomes a quote from a book, with its page and location', async () => {
    const [quote] = await importQuotes(cleanFile);

    expect(quote).toMatchObject({
      author: 'Henry David Thoreau',
      source: {
        type: 'book',
        title: 'Walden',
        detail: 'Page 61, location 930-932',
      },
    });
  });

  test.each([
    ['CRLF', cleanFile.replaceAll('\n', '\r\n')],
    ['CR CR LF', cleanFile.replaceAll('\n', '\r\r\n')],
    [
      'U+FEFF before every title',
      `\uFEFF${cleanFile.replaceAll('=\n', '=\n\uFEFF')}`,
    ],
    ['a leading separator', `==========\n${cleanFile}`],
    ['no final separator', cleanFile.replace(/[=]+\n$/, '')],
    ['a title over two lines', cleanFile.replace('Walden (', 'Walden\n(')],
    [
      'a title on the separator line',
      cleanFile.replace('=\nPensées', '=Pensées'),
    ],
  ])('a file with %s gives the same result as a clean one', async (_, file) => {
    expect(await importText(file)).toEqual(await importText(cleanFile));
  });

  test.each(['[Draft] Essays', '{Essays}', 'Quotes, Vol. 2', '- Essays -'])(
    'the first title can be %s',
    async title => {
      const [quote] = await importQuotes(
        createHighlight('5', 'Text.', `${title} (Emerson)`),
      );

      expect(quote?.source?.title).toBe(title);
    },
  );

  test('a body keeps its line breaks and its equals signs', async () => {
    const body = 'First ========== line\n\n====================\nLast line';

    expect(await importQuotes(createHighlight('5', body))).toMatchObject([
      { text: body },
    ]);
  });

  test('an unreadable record is listed and the rest are imported', async () => {
    const { records, skipped } = await importText(
      `Scraps\n==========\n${createHighlight('5', 'Text.')}`,
    );

    expect(records).toMatchObject([{ recordNumber: 2 }]);
    expect(skipped).toMatchObject([
      { recordNumber: 1, input: { text: 'Scraps' } },
    ]);
  });

  test('two records without a separator are listed instead of merged', async () => {
    const merged =
      createHighlight('5', 'One.').replace('==========\n', '') +
      createHighlight('9', 'Two.');

    const { records, skipped } = await importText(
      merged + createHighlight('20', 'Three.'),
    );

    expect(records).toMatchObject([{ input: { text: 'Three.' } }]);
    expect(skipped).toMatchObject([{ recordNumber: 1 }]);
  });
});

describe('wordings', () => {
  test.each([
    ['Highlight Loc. 4536-37 ', 'Location 4536-4537'],
    ['Highlight on Page 20 | Loc. 998-1002 ', 'Page 20, location 998-1002'],
    ['your  highlight  at  location  613-614', 'Location 613-614'],
    ['Your Highlight on page 12-12', 'Page 12'],
    ['Your Highlight on page xiv | Location 88-89', 'Page xiv, location 88-89'],
    ['Your Highlight on Location 1,204-1,205', 'Location 1204-1205'],
    ['Ihre Markierung bei Position 70-71', 'Location 70-71'],
    ['Tu subrayado en la página 7 | posición 70-71', 'Page 7, location 70-71'],
    ['Seu destaque ou posição 70-71', 'Location 70-71'],
    ['Ваш выделенный отрывок в месте 404–406', 'Location 404-406'],
    ['我的标注 位置 #465-466', 'Location 465-466'],
    ['您在第 7 页（位置 #70-71）的标注', 'Page 7, location 70-71'],
    ['7ページ|位置No. 70-71のハイライト', 'Page 7, location 70-71'],
    ['Votre surlignement à l’emplacement 70-71', 'Location 70-71'],
    ['Je highlight op pagina 7 | locatie 70 t/m 71', 'Page 7, location 70-71'],
    ['Din markering på plats 70-71', 'Location 70-71'],
  ])('"%s" is a highlight at "%s"', async (description, detail) => {
    const quotes = await importQuotes(createClipping(description, 'Text.'));

    expect(quotes).toMatchObject([{ text: 'Text.', source: { detail } }]);
  });

  test('a record with a body and no readable position is a highlight', async () => {
    const file = `${createHighlight(
      '5',
      'One.',
    )}Walden\n- Korostus | tänään\n\nTwo.\n==========\n`;

    expect(await importQuotes(file)).toMatchObject([
      { text: 'One.' },
      { text: 'Two.' },
    ]);
  });

  test.each([
    'Deine Notiz bei Position 71',
    'La nota en la posición 71',
    'Votre note à l’emplacement 71',
    'Je notitie op locatie 71',
    'Ваша заметка в месте 71',
    '位置No. 71のメモ',
    '您在位置 #71 的笔记',
  ])('"%s" is a note', async description => {
    const file =
      createHighlight('70-71', 'Text.') + createClipping(description, 'Mine.');

    expect(await importQuotes(file)).toMatchObject([{ notes: 'Mine.' }]);
  });

  test('the date of a highlight is its creation time', async () => {
    const { records } = await importText(createHighlight('5', 'Text.'));

    expect(records[0]?.createdAt).toBe(
      new Date(2024, 2, 4, 21, 15, 32).getTime(),
    );
  });
});

describe('notes', () => {
  test('a note that precedes its highlight joins it', async () => {
    const file = createNote('12', 'Mine.') + createHighlight('10-12', 'Text.');

    expect(await importQuotes(file)).toMatchObject([{ notes: 'Mine.' }]);
  });

  test('a note between adjacent highlights joins the one that ends there', async () => {
    const file =
      createHighlight('10-12', 'One.') +
      createHighlight('12-15', 'Two.') +
      createNote('12', 'Mine.');

    expect(await importQuotes(file)).toMatchObject([
      { notes: 'Mine.' },
      { notes: null },
    ]);
  });

  test('the drafts of a note are replaced by its last version', async () => {
    const file =
      createHighlight('10-12', 'Text.') +
      createNote('12', 'So tr') +
      createNote('12', 'So true.');

    expect(await importQuotes(file)).toMatchObject([{ notes: 'So true.' }]);
  });

  test('different notes on one highlight are all kept', async () => {
    const file =
      createHighlight('10-12', 'Text.') +
      createNote('11', 'One.') +
      createNote('12', 'Two.');

    expect(await importQuotes(file)).toMatchObject([{ notes: 'One.\n\nTwo.' }]);
  });

  test('a note without a highlight in its book is listed with its text', async () => {
    const file =
      createHighlight('10-12', 'Text.', 'Emma (Jane Austen)') +
      createNote('12', 'Mine.');

    expect((await importText(file)).skipped).toMatchObject([
      {
        recordNumber: 2,
        reason: 'It is a note without a highlight.',
        input: { text: 'Mine.' },
      },
    ]);
  });
});

describe('records without a quote', () => {
  test('bookmarks and empty highlights are left out', async () => {
    const file =
      createClipping('Your Bookmark on Location 5', '') +
      createHighlight('9', '');

    expect(
      (await importText(file)).skipped.map(record => record.reason),
    ).toEqual([
      'It is a bookmark, which has no text.',
      'The highlight is empty.',
    ]);
  });

  const LIMIT_NOTICES = [
    '<You have reached the clipping limit for this item>',
    '<Sie haben die maximale Anzahl an Markierungen erreicht.>',
    '<Has alcanzado el límite de recortes>',
    '<このアイテムのクリップの上限に達しました>',
    '<您已达到本内容的剪贴上限>',
  ];

  test.each([...LIMIT_NOTICES, '<Olet saavuttanut leikkeiden rajan>'])(
    '%s is left out',
    async notice => {
      const { skipped } = await importText(createHighlight('5', ` ${notice} `));

      expect(skipped).toMatchObject([
        { reason: expect.stringContaining('clipping limit') },
      ]);
    },
  );

  test.each(LIMIT_NOTICES)('the cut text before %s is kept', async notice => {
    const quotes = await importQuotes(
      createHighlight('5', `I went to the ${notice}`),
    );

    expect(quotes).toMatchObject([{ text: 'I went to the' }]);
  });

  test.each(['#include <limits.h>', 'Type <your name here>', '<section>'])(
    'the angle brackets in "%s" are text',
    async text => {
      expect(await importQuotes(createHighlight('5', text))).toMatchObject([
        { text },
      ]);
    },
  );
});

describe('changed highlights', () => {
  const short = createHighlight('10-11', 'I went');
  const long = createHighlight('9-40', 'Then I went to the woods');

  test('an extended highlight replaces the earlier one and takes its note', async () => {
    const quotes = await importQuotes(short + createNote('11', 'Mine.') + long);

    expect(quotes).toMatchObject([
      { text: 'Then I went to the woods', notes: 'Mine.' },
    ]);
  });

  test('no-break spaces do not hide that a highlight was extended', async () => {
    expect(
      await importQuotes(createHighlight('10-11', 'I\u00A0went') + long),
    ).toHaveLength(1);
  });

  test('a shortened highlight replaces the earlier one', async () => {
    expect(await importQuotes(long + short)).toMatchObject([
      { text: 'I went' },
    ]);
  });

  test.each([
    ['another location', createHighlight('90-91', 'I went home')],
    [
      'another book',
      createHighlight('10-11', 'I went home', 'Emma (Jane Austen)'),
    ],
    ['other text', createHighlight('10-11', 'to the woods')],
  ])('a highlight with %s replaces nothing', async (_, other) => {
    expect(await importQuotes(short + other)).toHaveLength(2);
  });

  test('a highlight keeps its fingerprint when the file grows', async () => {
    const before = await importText(short);
    const after = await importText(
      short + createNote('11', 'Mine.') + createHighlight('90', 'New.'),
    );

    expect(after.records[0]?.fingerprint).toBe(before.records[0]?.fingerprint);
  });

  test('the last version carries the fingerprints of all earlier versions', async () => {
    const middle = createHighlight('10-12', 'I went to');
    const earlier = [await importText(short), await importText(middle)];

    const { records } = await importText(short + middle + long);

    expect(records[0]?.replacedFingerprints).toEqual(
      earlier.map(file => file.records[0]?.fingerprint),
    );
  });
});

test.each([
  ['Essays (2015) (Emerson)', 'Essays (2015)', 'Emerson'],
  ['Essays (Emerson (ed.))', 'Essays', 'Emerson (ed.)'],
  ['Poems (Brontë, Anne;Brontë, Emily)', 'Poems', 'Anne Brontë, Emily Brontë'],
  ['Odes (Horace;)', 'Odes', 'Horace'],
  ['Letter (King, Martin Luther, Jr.)', 'Letter', 'Martin Luther King Jr.'],
  ['Tehanu (Le Guin, Ursula K.)', 'Tehanu', 'Ursula K. Le Guin'],
  ['Tales (Charles Lamb, Mary Lamb)', 'Tales', 'Charles Lamb, Mary Lamb'],
  ['Beowulf (Unknown)', 'Beowulf', null],
  ['Beowulf (1999)', 'Beowulf (1999)', null],
  ['Beowulf :)', 'Beowulf :)', null],
  ['Beowulf', 'Beowulf', null],
])('the title line "%s" is "%s" by %s', async (titleLine, title, author) => {
  const quotes = await importQuotes(createHighlight('5', 'Text.', titleLine));

  expect(quotes).toMatchObject([{ author, source: { title } }]);
});
