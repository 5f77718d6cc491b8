import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { ViewMode } from '../../services/libraryView';
import { IconButton } from '../common/IconButton';
import { SegmentedControl, type Segment } from '../common/SegmentedControl';

interface ViewControlsProps {
  viewMode: ViewMode;
  onChangeViewMode: (viewMode: ViewMode) => void;
  onOpenMenu: () => void;
}

const SEGMENTS: Segment<ViewMode>[] = [
  { value: 'list', label: 'List', icon: 'view-agenda-outline' },
  { value: 'cards', label: 'Cards', icon: 'cards-outline' },
];

export function ViewControls({
  viewMode,
  onChangeViewMode,
  onOpenMenu,
}: ViewControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      <SegmentedControl
        label="View"
        segments={SEGMENTS}
        value={viewMode}
        onChange={onChangeViewMode}
        style={styles.toggle}
      />
      <IconButton
        icon="dots-vertical"
        label="More options"
        onPress={onOpenMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    marginRight: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  // Without a width, Yoga lets the growing segments take the whole header.
  toggle: { width: 96 },
});
