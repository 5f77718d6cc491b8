import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServiceSettings } from '../../hooks/useServiceSettings';
import type { ServiceSettings } from '../../services/remote/serviceSettings';
import type { ServiceKind } from '../../types/remote';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SERVICE_DESCRIPTIONS } from './serviceDescriptions';

interface ServiceDisclosureCardProps {
  service: ServiceKind;
}

/** States what one service receives, when, and at which host. */
export function ServiceDisclosureCard({
  service,
}: ServiceDisclosureCardProps): ReactElement {
  const navigation = useRootNavigation();
  const settings = useServiceSettings(service);
  const { title, icon, sentData, sentWhen } = SERVICE_DESCRIPTIONS[service];
  const facts = [
    { label: 'What’s sent', text: sentData },
    { label: 'When', text: sentWhen },
  ];
  return (
    <RowGroup>
      <ListRow
        icon={icon}
        title={title}
        subtitle={settings && describeDestination(settings)}
        subtitleColor={
          settings?.keyStatus === 'missing' ? 'textMuted' : 'primary'
        }
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('ServiceSettings', { service })}
      />
      <View style={styles.facts}>
        {facts.map(({ label, text }) => (
          <View key={label}>
            <AppText variant="captionStrong" color="textMuted">
              {label}
            </AppText>
            <AppText>{text}</AppText>
          </View>
        ))}
      </View>
    </RowGroup>
  );
}

function describeDestination({ address, keyStatus }: ServiceSettings): string {
  if (keyStatus === 'missing') {
    return 'Off. Nothing is sent.';
  }
  const { host, protocol } = new URL(address);
  return protocol === 'https:'
    ? `Goes to ${host}`
    : `Goes to ${host}, unencrypted on your network`;
}

const styles = StyleSheet.create({
  facts: { gap: SPACING.sm, paddingVertical: 12 },
});
