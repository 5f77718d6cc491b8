import { importQuotes, importText, parseText, readFixture } from './support';

describe('QuoteUnquote', () => {
  test('each line gives an author and a quote', async () => {
    expect(await importQuotes(readFixture('quoteunquote.txt'))).toMatchObject([
      { author: 'Seneca', text: 'While we are postponing, life speeds by.' },
      { author: 'Blaise Pascal', text: 'Le cœur a ses raisons.' },
      {
        author: 'Emily Dickinson',
        text: 'Hope is the thing with feathers\nThat perches in the soul',
      },
    ]);
  });

  test('escaped bars and backslashes are text', async () => {
    expect(await importQuotes(String.raw`A\|\|B||C \|\| D\\n`)).toMatchObject([
      { author: 'A||B', text: String.raw`C || D\n` },
    ]);
  });

  test('a line without bars is listed with its line number', async () => {
    const { skipped } = await importText('Ann||One\n\nNo author\nBo||Two');

    expect(skipped).toMatchObject([
      { recordNumber: 3, input: { text: 'No author' } },
    ]);
  });
});

describe('a list', () => {
  test.each([
    ['blank lines', 'Life speeds by. — Seneca\n\nSeize the day. — Horace'],
    ['one quote a line', 'Life speeds by. - Seneca\nSeize the day. - Horace'],
    [
      'credits on the next line',
      'Life speeds by.\n— Seneca\nSeize the day.\n— Horace',
    ],
    [
      'credits after a blank line',
      'Life speeds by.\n\n— Seneca\n\nSeize the day.\n\n— Horace',
    ],
    [
      '% lines',
      '%\nLife speeds by.\n\t\t-- Seneca\n%\nSeize the day.\n\t\t-- Horace\n%\n',
    ],
    [
      'horizontal rules',
      'Life speeds by.\n- Seneca\n---\nSeize the day.\n- Horace',
    ],
    ['numbers', '1. “Life speeds by.” — Seneca\n2. “Seize the day.” — Horace'],
    ['bullets', '- Life speeds by. — Seneca\n- Seize the day. — Horace'],
    [
      'bullets from Word',
      '•\tLife speeds by. — Seneca\n•\tSeize the day. — Horace',
    ],
    [
      'indented numbers',
      '\t1.\tLife speeds by. — Seneca\n\t2.\tSeize the day. — Horace',
    ],
    [
      'checkboxes',
      '- [ ] Life speeds by. — Seneca\n- [x] Seize the day. — Horace',
    ],
    [
      'quoted CSV cells',
      '"""Life speeds by."" - Seneca"\n"Seize the day. - Horace"',
    ],
    [
      'a title',
      'My favorite quotes\nLife speeds by. — Seneca\nSeize the day. — Horace',
    ],
    [
      'block quotes',
      '# Latin\n\n> Life speeds by.\n> — Seneca\n\nSo true.\n\n> Seize the day.\n\n— Horace',
    ],
  ])('with %s gives each quote and author', async (_, text) => {
    expect(await importQuotes(text)).toMatchObject([
      { text: 'Life speeds by.', author: 'Seneca' },
      { text: 'Seize the day.', author: 'Horace' },
    ]);
  });

  test('a poem between blank lines keeps its line breaks', async () => {
    const quotes = await importQuotes(readFixture('list.txt'));

    expect(quotes[1]?.text).toBe(
      'Hope is the thing with feathers\nThat perches in the soul',
    );
  });

  test('a quotation over two lines stays together among one-line quotes', async () => {
    const quotes = await importQuotes(
      '“One.” — Ann\n“Two\nlines.” — Bo\n“Three.” — Cy',
    );

    expect(quotes.map(quote => quote.text)).toEqual([
      'One.',
      'Two\nlines.',
      'Three.',
    ]);
  });

  test('an entry without a credit is imported without an author', async () => {
    const quotes = await importQuotes(
      'One. — Ann\nIt was late — too late.\nThree. — Cy',
    );

    expect(quotes[1]).toMatchObject({
      text: 'It was late — too late.',
      author: null,
    });
  });

  test('credits without punctuation before them are split when most entries have one', async () => {
    expect(
      await importQuotes('Seize the day — Horace\nKnow thyself — Socrates'),
    ).toMatchObject([{ author: 'Horace' }, { author: 'Socrates' }]);
  });
});

describe('text without attributions', () => {
  const TEXT = 'Stay hungry, stay foolish.\nI think, therefore I am.';

  test('is not imported until the user chooses that', async () => {
    expect(await parseText(TEXT)).toMatchObject({
      status: 'needsListConfirmation',
      entryCount: 2,
      sampleEntries: TEXT.split('\n'),
    });
  });

  test('is read as a list when the user chooses that', async () => {
    expect(await importQuotes(TEXT, { readsAsList: true })).toMatchObject([
      { text: 'Stay hungry, stay foolish.' },
      { text: 'I think, therefore I am.' },
    ]);
  });
});
