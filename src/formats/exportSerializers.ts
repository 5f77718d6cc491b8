import type { ExportFormat, ExportSerializer } from '../types/import';
import { csvSerializer } from './csv/csvExport';
import { librarySerializer } from './libraryFile';
import { markdownSerializer } from './markdownExport';

export const EXPORT_SERIALIZERS: Record<ExportFormat, ExportSerializer> = {
  json: librarySerializer,
  csv: csvSerializer,
  markdown: markdownSerializer,
};
