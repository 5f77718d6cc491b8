import {
  StackActions,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useConfirmation } from '../../context/ConfirmContext';
import { useRootNavigation } from '../useRootNavigation';

interface EditorExitOptions {
  hasUnsavedChanges: boolean;
  isEditing: boolean;
  /** Completes before the Editor closes. */
  onDiscard: () => Promise<void>;
}

interface EditorExit {
  /** True from a confirmed Discard or a completed Save until the Editor unmounts. */
  isExiting: boolean;
  exitToDetail: (quoteId: string) => void;
}

/** Confirms unsaved changes for Cancel, the back gesture and Android's back button. */
export function useEditorExit({
  hasUnsavedChanges,
  isEditing,
  onDiscard,
}: EditorExitOptions): EditorExit {
  const navigation = useRootNavigation();
  const route = useRoute();
  const requestConfirmation = useConfirmation();
  // Dispatched from an effect, because `usePreventRemove` is lifted only by a render.
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const isExiting = exitAction !== null;

  usePreventRemove(hasUnsavedChanges && !isExiting, async ({ data }) => {
    // After a prevented back gesture the stack refocuses the field, and the keyboard would cover the dialog.
    const subscription = Keyboard.addListener('keyboardWillShow', () =>
      Keyboard.dismiss(),
    );
    const isConfirmed = await requestConfirmation({
      title: isEditing ? 'Discard your changes?' : 'Discard this quote?',
      message: isEditing
        ? 'The quote stays as it was.'
        : 'It hasn’t been saved to your library.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    subscription.remove();
    if (isConfirmed) {
      await onDiscard();
      setExitAction(data.action);
    }
  });

  useEffect(() => {
    if (exitAction) {
      // With a `target`, the action applies to this route even if a link has opened a screen above it.
      navigation.dispatch({ ...exitAction, target: navigation.getState().key });
    }
  }, [exitAction, navigation]);

  function exitToDetail(quoteId: string): void {
    const { routes } = navigation.getState();
    const routeIndex = routes.findIndex(({ key }) => key === route.key);
    const { name, params = {} } = routes[routeIndex - 1] ?? {};
    const isAboveDetail =
      name === 'Detail' && 'quoteId' in params && params.quoteId === quoteId;
    setExitAction(
      isAboveDetail
        ? StackActions.pop()
        : StackActions.replace('Detail', { quoteId }),
    );
  }

  return { isExiting, exitToDetail };
}
