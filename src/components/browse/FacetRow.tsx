import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { Facet } from '../../types/library';
import { formatCount } from '../../utils/format';
import { getInitials } from '../../utils/initials';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { getFacetLabel } from '../filter/facetLabels';

interface FacetRowProps {
  facet: Facet;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (facet: Facet) => void;
  onOpenMenu: (facet: Facet) => void;
}

/** Consecutive rows look like one card. The groups without a name have nothing to rename, so no menu. */
export const FacetRow = memo(function FacetRowContent({
  facet,
  isFirst,
  isLast,
  onOpen,
  onOpenMenu,
}: FacetRowProps): ReactElement {
  const { colors } = useTheme();
  const label = getFacetLabel(facet);
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        { backgroundColor: colors.surface },
      ]}
    >
      <View style={styles.divider}>{!isFirst && <Divider />}</View>
      <ListRow
        {...getTileProps(facet)}
        title={label}
        subtitle={[formatCount(facet.quoteCount, 'quote'), facet.author]
          .filter(Boolean)
          .join(' · ')}
        numberOfLines={2}
        onPress={() => onOpen(facet)}
        accessory={
          facet.name !== null && (
            <IconButton
              icon="dots-vertical"
              label={`Options for ${label}`}
              color="textMuted"
              onPress={() => onOpenMenu(facet)}
            />
          )
        }
      />
    </View>
  );
});

function getTileProps({
  kind,
  name,
}: Facet): Pick<ListRowProps, 'icon' | 'initials'> {
  switch (kind) {
    case 'author': {
      const initials = getInitials(name ?? '');
      return initials === ''
        ? { icon: 'account-question-outline' }
        : { initials };
    }
    case 'category':
      return { icon: name === null ? 'tag-off-outline' : 'tag-outline' };
    case 'source':
      return { icon: 'book-outline' };
  }
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  firstRow: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { marginRight: 12 },
});
