import type { EditorParams } from '../../types/navigation';
import type { ServiceContext } from '../context';
import { getQuote } from '../readQuotes';
import { getDraft } from './drafts';
import { EMPTY_FORM_VALUES, toFormValues, type FormValues } from './formValues';
import { pasteText, type PasteSplit } from './paste';

/** What one Editor opens with. */
export interface EditorSession {
  draftId: string;
  quoteId: string | undefined;
  incomingShareId: string | undefined;
  origin: 'blank' | 'quote' | 'draft' | 'share' | 'import';
  initialValues: FormValues;
  initialSplit: PasteSplit | null;
}

/** Returns null when `quoteId` is neither in the library nor in a draft. */
export async function loadEditorSession(
  context: ServiceContext,
  routeKey: string,
  { quoteId, initialInput, incomingShare }: EditorParams,
): Promise<EditorSession | null> {
  const session: EditorSession = {
    draftId: incomingShare?.id ?? routeKey,
    quoteId,
    incomingShareId: incomingShare?.id,
    origin: 'blank',
    initialValues: EMPTY_FORM_VALUES,
    initialSplit: null,
  };
  const paste =
    incomingShare && pasteText(EMPTY_FORM_VALUES, incomingShare.text);
  const draft = await getDraft(context, session.draftId);
  if (draft) {
    return {
      ...session,
      origin: 'draft',
      initialValues: draft.values,
      initialSplit: paste?.split ?? null,
    };
  }
  if (paste) {
    return {
      ...session,
      origin: 'share',
      initialValues: paste.values,
      initialSplit: paste.split,
    };
  }
  if (initialInput) {
    const initialValues = toFormValues(initialInput);
    return { ...session, origin: 'import', initialValues };
  }
  if (quoteId === undefined) {
    return session;
  }
  const quote = await getQuote(context, quoteId);
  return (
    quote && { ...session, origin: 'quote', initialValues: toFormValues(quote) }
  );
}
