import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ActionTilesProps {
  actions: { label: string; icon: IconName; onPress: () => void }[];
}

export function ActionTiles({ actions }: ActionTilesProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.tiles}>
      {actions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => onPress()}
          style={isLargeText ? styles.wideTile : styles.tile}
        >
          <Card style={styles.card}>
            <Icon name={icon} color="primary" />
            <AppText variant="small" style={styles.label}>
              {label}
            </AppText>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flex: 1 },
  wideTile: { flexGrow: 1, flexBasis: '40%' },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: 12,
  },
  label: { textAlign: 'center' },
});
