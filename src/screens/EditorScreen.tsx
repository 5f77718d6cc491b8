import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { ErrorState } from '../components/common/ErrorState';
import { LoadingState } from '../components/common/LoadingState';
import { Screen } from '../components/common/Screen';
import { EditorForm } from '../components/editor/EditorForm';
import { EditorHeader } from '../components/editor/EditorHeader';
import { useEditorSession } from '../hooks/editor/useEditorSession';
import type { RootScreenProps } from '../types/navigation';

export function EditorScreen({
  navigation,
  route,
}: RootScreenProps<'Editor'>): ReactElement {
  const {
    data: session,
    error,
    isPending,
    refetch,
  } = useEditorSession(route.key, route.params);

  if (session) {
    return (
      <Screen>
        <EditorForm session={session} />
      </Screen>
    );
  }
  return (
    <Screen>
      <EditorHeader isEditing={route.params?.quoteId !== undefined} />
      {isPending && <LoadingState />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {session === null && (
        <EmptyState
          icon="trash-can-outline"
          title="This quote was deleted"
          message="It’s no longer in your library, so it can’t be edited."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
