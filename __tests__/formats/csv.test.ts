import Papa from 'papaparse';
import { importQuotes, importText, parseText, readFixture } from './support';

function rewriteCsv(
  csv: string,
  transformRows: (rows: string[][]) => string[][],
  delimiter = ',',
): string {
  const rows = Papa.parse<string[]>(csv, { skipEmptyLines: true }).data;
  return Papa.unparse(transformRows(rows), { delimiter });
}

describe.each(['readwise.csv', 'goodreads.csv', 'spreadsheet.csv'])(
  '%s',
  fileName => {
    const csv = readFixture(fileName);

    test.each([
      ['semicolons', rewriteCsv(csv, rows => rows, ';')],
      ['tabs', rewriteCsv(csv, rows => rows, '\t')],
      ['a byte order mark and CRLF', `\uFEFF${csv.replaceAll('\n', '\r\n')}`],
      ['title rows', `sep=,\nQuotes\n"Exported, 2024",,\n\n${csv}`],
      [
        'blank rows',
        rewriteCsv(csv, rows => rows.flatMap(row => [row, ['', ''], []])),
      ],
      ['short rows', csv.replace(/,+$/gm, '')],
      ['uppercase headers', csv.replace(/.*/, header => header.toUpperCase())],
      [
        'reversed columns',
        rewriteCsv(csv, rows => rows.map(row => row.reverse())),
      ],
    ])('with %s gives the same quotes', async (_, variant) => {
      expect(await importQuotes(variant)).toEqual(await importQuotes(csv));
    });
  },
);

describe('Readwise', () => {
  const HEADER = 'Highlight,Book Title,Note,Tags,Location Type\n';

  test('a row gives the book, note, favorite, category, other tags and date', async () => {
    const { format, records } = await importText(readFixture('readwise.csv'));

    expect(format).toBe('readwise');
    expect(records[0]).toMatchObject({
      createdAt: Date.UTC(2024, 2, 4, 21, 15, 32),
      input: {
        author: 'Henry David Thoreau',
        category: 'life',
        notes: 'Still true.\n\nTags: work',
        isFavorite: true,
        source: { type: 'book', title: 'Walden', detail: 'Location 112' },
      },
    });
  });

  test.each([
    ['**bold** and *slanted*', 'bold and slanted'],
    ['__marked__ and _slanted_', 'marked and slanted'],
    ['**bold with *slanted* inside**', 'bold with slanted inside'],
    ['a [link](https://example.org/a_(b)) here', 'a link here'],
    ['![](https://example.org/a.png)A caption', 'A caption'],
    ['2 * 3 * 4 and snake_case_name', '2 * 3 * 4 and snake_case_name'],
    ['d**n it to h**l', 'd**n it to h**l'],
    ['**T**he first word', 'The first word'],
    ['items[0](x)', 'items[0](x)'],
  ])('the Markdown "%s" becomes "%s"', async (markdown, text) => {
    expect(await importQuotes(`${HEADER}${markdown}`)).toMatchObject([
      { text },
    ]);
  });

  test.each([
    ['![](https://example.org/a.png),Walden,,', 'It is an image without text.'],
    ['Text,Walden,,discard', 'You discarded it in Readwise.'],
    ['Economy,Walden,,h2', 'It is a heading, not a quote.'],
    ['Economy,Walden,,.h4', 'It is a heading, not a quote.'],
    ['Economy,Walden,.h1,', 'It is a heading, not a quote.'],
  ])('the row "%s" is left out', async (row, reason) => {
    expect((await importText(HEADER + row)).skipped).toMatchObject([
      { recordNumber: 2, reason },
    ]);
  });
});

describe('Goodreads', () => {
  test('HTML becomes text, and doubled spaces in authors collapse', async () => {
    expect(await importQuotes(readFixture('goodreads.csv'))).toMatchObject([
      {
        text: 'Forever\nis composed of nows.',
        author: 'Emily Dickinson',
        source: null,
      },
      {
        text: 'I am no bird; & no net ensnares me.',
        source: { type: 'book', title: 'Jane Eyre' },
      },
    ]);
  });

  test('the library export is refused because it has no quotes', async () => {
    await expect(
      parseText('Book Id,Title,Author,My Review\n1,Emma,Jane Austen,'),
    ).rejects.toThrow('has no quotes');
  });
});

describe('a spreadsheet', () => {
  test('known columns fill their fields', async () => {
    const { records } = await importText(readFixture('spreadsheet.csv'));

    expect(records[0]).toMatchObject({
      recordNumber: 2,
      createdAt: new Date(2024, 2, 15).getTime(),
      input: {
        text: 'Well begun, half done.',
        author: 'Aristotle',
        category: 'Work',
        notes: 'For Mondays',
        source: { type: 'book', title: 'Politics', detail: 'Page 12' },
      },
    });
  });

  test('a URL in the Source column makes a website', async () => {
    expect(
      await importQuotes('Text,Source\nHi,https://example.org'),
    ).toMatchObject([
      { source: { type: 'website', title: null, url: 'https://example.org' } },
    ]);
  });

  test('a second column for one field joins the notes', async () => {
    expect(
      await importQuotes('Quote,Title,Source\nHi,Emma,A friend'),
    ).toMatchObject([{ source: { title: 'Emma' }, notes: 'Source: A friend' }]);
  });

  test('a single column keeps its commas', async () => {
    expect(
      await importQuotes('Quote\nI came, I saw\n"Yes, we can"'),
    ).toMatchObject([{ text: 'I came, I saw' }, { text: 'Yes, we can' }]);
  });

  test('a single column can have a title above its header', async () => {
    expect(await importQuotes('My list,,\n,,\nQuote,,\nHi,,')).toMatchObject([
      { text: 'Hi' },
    ]);
  });

  test('tags can be a bracketed list', async () => {
    expect(
      await importQuotes(`Quote,Tags\nHi,"['life', 'work']"`),
    ).toMatchObject([{ category: 'life', notes: 'Tags: work' }]);
  });

  test.each(['01/02/2024', '45356', 'March 2020', '11/19/63', '0044-03-15'])(
    'the uncertain date %s joins the notes',
    async date => {
      const { records } = await importText(`Quote,Date\nHi,${date}`);

      expect(records).toMatchObject([
        { input: { notes: `Date: ${date}` }, createdAt: null },
      ]);
    },
  );

  test('an unknown source type joins the notes', async () => {
    expect(await importQuotes('Quote,Source type\nHi,Podcast')).toMatchObject([
      { source: { type: 'other' }, notes: 'Source type: Podcast' },
    ]);
  });

  test.each([
    ['Total,1,', /a total/],
    ['1,Grand total:,', /a total/],
    ['Total: 25 quotes,,', /a total/],
    ['#NAME?,Ann,4', /as a formula/],
    ['QUOTE,AUTHOR,PAGE', /a heading/],
  ])('the row "%s" is listed as left out', async (row, reason) => {
    const { skipped } = await importText(`Quote,Author,Page\nHi,Bo,3\n${row}`);

    expect(skipped).toMatchObject([
      { recordNumber: 3, reason: expect.stringMatching(reason) },
    ]);
  });

  test.each(['Total,Ann', 'Total war is hell.,'])(
    'the row "%s" is a quote',
    async row => {
      expect(await importQuotes(`Quote,Author\n${row}`)).toHaveLength(1);
    },
  );

  test('unknown columns that have values are named', async () => {
    const { columnSelection } = await importText(
      'Quote,Author,Rating,Mood,\nHi,Ann,5,,Unnamed',
    );

    expect(columnSelection?.unusedColumnNames).toEqual(['Rating', 'Column 5']);
  });

  test('another date in the column resolves an ambiguous one', async () => {
    const { records } = await importText(
      'Quote,Date\nHi,01/02/2024\nBye,25/02/2024',
    );

    expect(records[0]?.createdAt).toBe(new Date(2024, 1, 1).getTime());
  });

  test.each([
    ['an unclosed quotation mark', '"Unclosed,Ann'],
    ['a misplaced quotation mark', '"Hi" he said,Ann'],
    ['an unquoted comma', 'I came, I saw,Ann'],
  ])('a row with %s is listed and the rest are imported', async (_, row) => {
    const { records, skipped } = await importText(
      `Quote,Author\nOne,Bo\n${row}\nTwo,Cy\n"Three, too",Di`,
    );

    expect(records.map(record => record.input.text)).toEqual([
      'One',
      'Two',
      'Three, too',
    ]);
    expect(skipped).toMatchObject([{ recordNumber: 3, input: { text: row } }]);
  });

  test('tab-separated text can have unescaped quotation marks', async () => {
    expect(
      await importQuotes('Quote\tAuthor\n"Hi," he said\tAnn'),
    ).toMatchObject([{ text: '"Hi," he said', author: 'Ann' }]);
  });

  test('multi-line cells and row numbers stay correct through a large file', async () => {
    const texts = Array.from(
      { length: 3000 },
      (_, index) => `Line "${index}"\n\nmore,\ntext`,
    );
    const rows = texts.flatMap(text => [[text, 'Ann'], []]);

    const { records } = await importText(
      Papa.unparse([['Quote', 'Author'], ...rows]),
    );

    expect(
      records.map(record => [record.recordNumber, record.input.text]),
    ).toEqual(texts.map((text, index) => [2 + index * 2, text]));
  });
});

describe('a spreadsheet without a known header', () => {
  const ROWS = 'Seneca;Life speeds by, they say.\nHorace;Seize the day.';

  test('asks for the columns and suggests the longest as the quote', async () => {
    expect(await parseText(`Wer;Was\n${ROWS}`)).toEqual({
      status: 'needsColumnMapping',
      columnNames: ['Wer', 'Was'],
      sampleRows: [
        ['Seneca', 'Life speeds by, they say.'],
        ['Horace', 'Seize the day.'],
      ],
      suggestedMapping: { columns: { text: 1 }, hasHeaderRow: true },
    });
  });

  test.each([
    [`Wer;Was\n${ROWS}`, true],
    [ROWS, false],
  ])('%j is imported by the chosen columns', async (csv, hasHeaderRow) => {
    const columnMapping = { columns: { text: 1, author: 0 }, hasHeaderRow };

    expect(await importQuotes(csv, { columnMapping })).toMatchObject([
      { text: 'Life speeds by, they say.', author: 'Seneca' },
      { text: 'Seize the day.', author: 'Horace' },
    ]);
  });
});
