import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

interface NoMatchesProps {
  message: string;
  onClear: () => void;
  /** Buttons below Clear. */
  children?: ReactNode;
}

const TITLE = 'No matches';

/** The empty state of a search. It stays above the keyboard, which is usually open. */
export function NoMatches({
  message,
  onClear,
  children,
}: NoMatchesProps): ReactElement {
  useAnnouncement(TITLE);
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={styles.container}
    >
      <EmptyState icon="magnify" title={TITLE} message={message}>
        <Button label="Clear" variant="secondary" onPress={onClear} />
        {children}
      </EmptyState>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
