import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem extends ListRowProps {
  onPress: () => void;
}

interface MenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  items: MenuItem[];
}

/** A sheet of actions, or of choices when the items are radios. Pressing an item closes it. */
export function MenuSheet({
  isOpen,
  onClose,
  title,
  items,
}: MenuSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {items.map(item => (
        <ListRow
          key={item.title}
          {...item}
          onPress={() => {
            onClose();
            item.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
