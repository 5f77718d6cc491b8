import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useEditor } from '../../hooks/editor/useEditor';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { EditorSession } from '../../services/editor/editorSession';
import { Button } from '../common/Button';
import { AttributionFields } from './AttributionFields';
import { DuplicateSheet } from './DuplicateSheet';
import { EditorHeader } from './EditorHeader';
import { EditorNotice } from './EditorNotice';
import type { RowFieldName } from './FieldRow';
import { FlagSwitches } from './FlagSwitches';
import { NotesCard } from './NotesCard';
import { QuoteTextCard } from './QuoteTextCard';
import { SourceFields } from './SourceFields';

/** Keeps the error and the suggestions of the focused field above the keyboard too. */
const KEYBOARD_OFFSET = 88;

export function EditorForm({
  session,
}: {
  session: EditorSession;
}): ReactElement {
  const navigation = useRootNavigation();
  const { bottom } = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  // Not cleared on blur, which would remove a suggestion before its press completes.
  const [activeName, setActiveName] = useState<RowFieldName | null>(null);
  const editor = useEditor(session, {
    onNextQuote: showQuoteField,
    onPinLimit: () => scrollRef.current?.scrollToEnd(),
  });
  const { form } = editor;
  const fieldsProps = { form, activeName, onActivate: setActiveName };

  function showQuoteField(): void {
    scrollRef.current?.scrollTo({ y: 0 });
    form.setFocus('text');
  }

  function viewDuplicate(quoteId: string): void {
    editor.dismissDuplicate();
    navigation.push('Detail', { quoteId });
  }

  return (
    <>
      <EditorHeader
        isEditing={editor.isEditing}
        onSave={() => editor.submitForm('openDetail')}
      />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottom + SPACING.lg },
        ]}
      >
        {editor.origin === 'draft' && (
          <EditorNotice icon="history" message="Your unsaved draft is back." />
        )}
        {editor.isQuoteDeleted && (
          <EditorNotice
            icon="information-outline"
            message="The original was deleted. Save adds this as a new quote."
          />
        )}
        <QuoteTextCard
          form={form}
          initialSplit={session.initialSplit}
          shouldAutoFocus={session.origin === 'blank'}
          onFocus={() => setActiveName(null)}
        />
        <AttributionFields {...fieldsProps} />
        <SourceFields {...fieldsProps} />
        <NotesCard form={form} onFocus={() => setActiveName(null)} />
        <FlagSwitches form={form} quoteId={session.quoteId} />
        {session.quoteId === undefined && (
          <Button
            label="Save and add another"
            icon="plus"
            variant="secondary"
            onPress={() => editor.submitForm('addAnother')}
          />
        )}
      </KeyboardAwareScrollView>
      <DuplicateSheet
        duplicate={editor.duplicate}
        onView={viewDuplicate}
        onSave={editor.acceptDuplicate}
        onClose={editor.dismissDuplicate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
});
