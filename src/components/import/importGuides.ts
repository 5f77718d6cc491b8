import type { IconName } from '../common/Icon';

export interface ImportGuide {
  name: string;
  icon: IconName;
  summary: string;
  steps: string[];
  note: string;
}

export const IMPORT_GUIDES: ImportGuide[] = [
  {
    name: 'Kindle',
    icon: 'book-open-page-variant-outline',
    summary: 'Your My Clippings.txt file',
    steps: [
      'Connect your Kindle to a computer with its USB cable.',
      'Open the Kindle’s documents folder and find My Clippings.txt.',
      'Send that file to this phone, then choose it here.',
    ],
    note: 'Import the same file whenever you like. Only new highlights are added.',
  },
  {
    name: 'Readwise',
    icon: 'marker',
    summary: 'The CSV export of your highlights',
    steps: [
      'Sign in at readwise.io/export in your browser.',
      'Find CSV and choose Export.',
      'Save the file to this phone, then choose it here.',
    ],
    note: 'Notes, dates and favorites come along. The first tag becomes the category.',
  },
  {
    name: 'Goodreads',
    icon: 'bookshelf',
    summary: 'The CSV export of your quotes',
    steps: [
      'Sign in at goodreads.com/quotes/list in your browser.',
      'Choose Export My Quotes. On a phone, ask for the desktop site first.',
      'Save the file to this phone, then choose it here.',
    ],
    note: 'The export under My Books lists your books, not your quotes.',
  },
  {
    name: 'Spreadsheet',
    icon: 'table-large',
    summary: 'A CSV with one quote in each row',
    steps: [
      'Put the quotes in one column. Author, Category, Source and Notes can each have their own.',
      'Save or download the sheet as CSV. In Excel, pick “CSV UTF-8”.',
      'Choose the file here.',
    ],
    note: 'If the columns have other names, you can say which is which.',
  },
  {
    name: 'Text list',
    icon: 'format-list-text',
    summary: 'From a notes app or QuoteUnquote',
    steps: [
      'Leave a blank line between quotes, or put one on each line.',
      'Add the author after a dash: Know thyself. — Socrates',
      'Save it as a plain text file, then choose it here.',
    ],
    note: 'QuoteUnquote files, with Author||Quotation on each line, work as they are.',
  },
  {
    name: 'Epigraph',
    icon: 'backup-restore',
    summary: 'A backup or a shared quote',
    steps: [
      'On your other phone, open Settings, then Export, and choose Backup.',
      'Send the file to this phone, then choose it here.',
    ],
    note: 'Importing never changes or removes a quote that you already have.',
  },
];
