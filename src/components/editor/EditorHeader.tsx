import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';

interface EditorHeaderProps {
  isEditing: boolean;
  onSave: () => void;
}

export function EditorHeader({
  isEditing,
  onSave,
}: EditorHeaderProps): ReactElement {
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();
  const cancelProps = { label: 'Cancel', onPress: navigation.goBack };
  return (
    <ScreenHeader
      title={isEditing ? 'Edit quote' : 'New quote'}
      leading={
        isLargeText ? (
          <IconButton icon="close" {...cancelProps} />
        ) : (
          <Button variant="text" size="compact" {...cancelProps} />
        )
      }
      trailing={
        <Button
          label="Save"
          size="compact"
          onPress={onSave}
          style={styles.save}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  save: { marginRight: SPACING.sm, paddingHorizontal: 20 },
});
