import { useState, type ReactElement } from 'react';
import { useConfirmation } from '../../context/ConfirmContext';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast, showToast } from '../../context/toast';
import { deleteCategory } from '../../services/editFacets';
import type { Facet } from '../../types/library';
import { formatCount } from '../../utils/format';
import { MenuSheet, type MenuItem } from '../common/MenuSheet';
import { Sheet } from '../common/Sheet';
import { RenameForm } from './RenameForm';

interface FacetActionsProps {
  /** The facet whose menu is open. */
  facet: Facet | null;
  onClose: () => void;
}

/** The menu of a Browse row, and the sheet and dialog that it leads to. */
export function FacetActions({
  facet,
  onClose,
}: FacetActionsProps): ReactElement {
  const context = useServices();
  const requestConfirmation = useConfirmation();
  const [renamedFacet, setRenamedFacet] = useState<Facet | null>(null);

  async function confirmCategoryDeletion({
    key,
    name,
    quoteCount,
  }: Facet): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message:
        quoteCount > 0
          ? `Its ${formatCount(
              quoteCount,
              'quote',
            )} will stay in your library, with no category.`
          : undefined,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteCategory(context, key);
      showToast('Category deleted');
    }
  }

  function closeRenameSheet(): void {
    setRenamedFacet(null);
  }

  const items: MenuItem[] = [
    {
      title: 'Rename',
      icon: 'pencil-outline',
      onPress: () => setRenamedFacet(facet),
    },
  ];
  if (facet?.kind === 'category') {
    items.push({
      title: 'Delete category',
      icon: 'trash-can-outline',
      tone: 'danger',
      onPress: () => confirmCategoryDeletion(facet).catch(showErrorToast),
    });
  }

  return (
    <>
      <MenuSheet
        isOpen={facet !== null}
        onClose={onClose}
        title={facet?.name ?? ''}
        items={items}
      />
      <Sheet
        isOpen={renamedFacet !== null}
        onClose={closeRenameSheet}
        title={`Rename ${renamedFacet?.kind}`}
      >
        {renamedFacet && (
          <RenameForm facet={renamedFacet} onRenamed={closeRenameSheet} />
        )}
      </Sheet>
    </>
  );
}
