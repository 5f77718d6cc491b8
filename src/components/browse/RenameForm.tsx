import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useConfirmation } from '../../context/ConfirmContext';
import { useServices } from '../../context/ServicesContext';
import { showToast } from '../../context/toast';
import { findMergeTarget, renameFacet } from '../../services/editFacets';
import type { Facet } from '../../types/library';
import { getErrorMessage } from '../../utils/errors';
import { formatCount } from '../../utils/format';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';
import { getFacetLabel } from '../filter/facetLabels';

interface RenameFormProps {
  facet: Facet;
  onRenamed: () => void;
}

export function RenameForm({
  facet,
  onRenamed,
}: RenameFormProps): ReactElement {
  const context = useServices();
  const requestConfirmation = useConfirmation();
  const [name, setName] = useState(facet.name ?? '');
  const quoteCountText = formatCount(facet.quoteCount, 'quote');

  function confirmMerge(target: Facet): Promise<boolean> {
    return requestConfirmation({
      title: `Merge into “${getFacetLabel(target)}”?`,
      message: `That name is already in your library. ${quoteCountText} from “${facet.name}” will join it. This can’t be undone.`,
      confirmLabel: 'Merge',
    });
  }

  const renaming = useMutation({
    async mutationFn() {
      const target = await findMergeTarget(context, facet, name);
      if (target === null || (await confirmMerge(target))) {
        await renameFacet(context, facet, name);
        showToast(target === null ? 'Renamed' : 'Merged');
        onRenamed();
      }
    },
  });

  function handleSubmit(): void {
    if (!renaming.isPending) {
      renaming.mutate();
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        isInSheet
        autoFocus
        label={facet.kind === 'source' ? 'Title' : 'Name'}
        hint={`Changes ${quoteCountText}. A name that you already use merges the two.`}
        error={renaming.error && getErrorMessage(renaming.error)}
        value={name}
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={text => {
          setName(text);
          renaming.reset();
        }}
        onSubmitEditing={handleSubmit}
      />
      <Button
        label="Save"
        isLoading={renaming.isPending}
        onPress={handleSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
});
