import type { ExportFormat } from '../../types/import';
import type { IconName } from '../common/Icon';

interface ExportFormatTexts {
  title: string;
  subtitle: string;
  icon: IconName;
  contents: string;
  usage: string;
}

export const EXPORT_FORMATS: ExportFormat[] = ['json', 'csv', 'markdown'];

export const EXPORT_FORMAT_TEXTS: Record<ExportFormat, ExportFormatTexts> = {
  json: {
    title: 'Backup',
    subtitle: 'JSON',
    icon: 'shield-check-outline',
    contents:
      'With notes, sources, dates, pins, explanations and preferences. Never your keys.',
    usage: 'Import it on any phone to get your library back.',
  },
  csv: {
    title: 'Table',
    subtitle: 'CSV',
    icon: 'table-large',
    contents:
      'One row for each quote, with notes, sources and dates. No explanations.',
    usage: 'Opens in Excel, Numbers and Google Sheets.',
  },
  markdown: {
    title: 'Document',
    subtitle: 'Markdown',
    icon: 'file-document-outline',
    contents: 'Each quote with its author, source and your notes.',
    usage: 'For reading, printing or a notes app. It isn’t a backup.',
  },
};
