import type { ReactElement } from 'react';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSetting } from '../../hooks/useSetting';
import { SORT_SETTING } from '../../services/libraryView';
import { MenuSheet } from '../common/MenuSheet';
import { SORT_OPTIONS } from './SortControls';

interface LibraryMenuProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: () => void;
  onSort: () => void;
}

export function LibraryMenu({
  isOpen,
  onClose,
  onSelect,
  onSort,
}: LibraryMenuProps): ReactElement {
  const navigation = useRootNavigation();
  const sort = useSetting(SORT_SETTING).value;
  return (
    <MenuSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Library options"
      items={[
        {
          title: 'Photo frame',
          icon: 'panorama-outline',
          onPress: () => navigation.navigate('Frame', { trigger: 'menu' }),
        },
        {
          title: 'Select quotes',
          icon: 'check-circle-outline',
          onPress: onSelect,
        },
        {
          title: 'Sort',
          subtitle: SORT_OPTIONS[sort].label,
          icon: 'sort',
          onPress: onSort,
        },
        {
          title: 'Import',
          icon: 'tray-arrow-down',
          onPress: () => navigation.navigate('Import'),
        },
        {
          title: 'Export',
          icon: 'tray-arrow-up',
          onPress: () => navigation.navigate('Export'),
        },
      ]}
    />
  );
}
