import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../constants/theme';
import { useSetting } from '../../hooks/useSetting';
import {
  LIBRARY_SORTS,
  SORT_SETTING,
  type LibrarySort,
} from '../../services/libraryView';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { MenuSheet } from '../common/MenuSheet';
import { Touchable } from '../common/Touchable';

interface SortSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export const SORT_OPTIONS: Record<
  LibrarySort,
  { shortLabel: string; label: string; icon: IconName }
> = {
  newest: {
    shortLabel: 'Newest',
    label: 'Newest first',
    icon: 'sort-clock-descending-outline',
  },
  oldest: {
    shortLabel: 'Oldest',
    label: 'Oldest first',
    icon: 'sort-clock-ascending-outline',
  },
  author: {
    shortLabel: 'Author',
    label: 'Author, A to Z',
    icon: 'sort-alphabetical-ascending',
  },
};

export function SortButton({ onPress }: { onPress: () => void }): ReactElement {
  const { shortLabel } = SORT_OPTIONS[useSetting(SORT_SETTING).value];
  return (
    <Touchable
      aria-label={`Sort: ${shortLabel}`}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText
        variant="labelStrong"
        color="primary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {shortLabel}
      </AppText>
      <Icon name="chevron-down" size={18} color="primary" />
    </Touchable>
  );
}

export function SortSheet({ isOpen, onClose }: SortSheetProps): ReactElement {
  const { value, setValue } = useSetting(SORT_SETTING);
  return (
    <MenuSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Sort by"
      items={LIBRARY_SORTS.map(sort => ({
        title: SORT_OPTIONS[sort].label,
        icon: SORT_OPTIONS[sort].icon,
        role: 'radio',
        isChecked: sort === value,
        onPress: () => setValue(sort),
      }))}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.sm,
  },
});
