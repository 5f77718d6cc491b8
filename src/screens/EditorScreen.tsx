import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { EditorForm } from '../components/editor/EditorForm';
import { UnavailableQuote } from '../components/quote/UnavailableQuote';
import { useEditorSession } from '../hooks/editor/useEditorSession';
import type { RootScreenProps } from '../types/navigation';

export function EditorScreen({
  route,
}: RootScreenProps<'Editor'>): ReactElement {
  const result = useEditorSession(route.key, route.params);
  if (!result.data) {
    return <UnavailableQuote result={result} />;
  }
  return (
    <Screen>
      <EditorForm session={result.data} />
    </Screen>
  );
}
