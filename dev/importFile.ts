import { UnknownFormatError } from '../src/formats/importErrors';
import type { ServiceContext } from '../src/services/context';
import { DEFAULT_IMPORT_CHOICES } from '../src/services/import/planImport';
import { previewImport } from '../src/services/import/previewImport';
import { saveImport } from '../src/services/import/saveImport';
import type {
  ImportChoices,
  ImportPreview,
  ImportResult,
} from '../src/types/importPreview';
import { type FileContent, toBytes } from './fakes/incomingShareQueue';

/** Previews a file without a user. A file that needs an answer from the user is refused. */
export async function previewFile(
  context: ServiceContext,
  content: FileContent,
): Promise<ImportPreview> {
  const outcome = await previewImport(context, toBytes(content));
  if (outcome.status !== 'preview') {
    throw new UnknownFormatError();
  }
  return outcome;
}

/** Previews and saves a file, as the Import screen does. */
export async function importFile(
  context: ServiceContext,
  content: FileContent,
  choices: Partial<ImportChoices> = {},
): Promise<ImportResult & { preview: ImportPreview }> {
  const preview = await previewFile(context, content);
  const result = await saveImport(context, preview, {
    ...DEFAULT_IMPORT_CHOICES,
    ...choices,
  });
  return { ...result, preview };
}
