import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ServiceKind } from '../../types/remote';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { SERVICE_DESCRIPTIONS } from './serviceDescriptions';

interface ServicePurposeProps {
  service: ServiceKind;
}

export function ServicePurpose({ service }: ServicePurposeProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { icon, purpose } = SERVICE_DESCRIPTIONS[service];
  return (
    <View style={styles.row}>
      {!isLargeText && <IconTile icon={icon} size={52} />}
      <AppText style={styles.text}>{purpose}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
