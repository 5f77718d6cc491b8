import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { ServiceKind } from '../../types/remote';
import { Button } from '../common/Button';
import { IconNote } from '../common/IconNote';
import { Sheet } from '../common/Sheet';
import { SERVICE_DESCRIPTIONS } from './serviceDescriptions';
import { ServicePurpose } from './ServicePurpose';

interface MissingKeySheetProps {
  service: ServiceKind;
  isOpen: boolean;
  onClose: () => void;
}

/** Explains that a feature needs the user's key, and leads to the settings of its service. */
export function MissingKeySheet({
  service,
  isOpen,
  onClose,
}: MissingKeySheetProps): ReactElement {
  const navigation = useRootNavigation();
  const { keyPromptTitle, sentData } = SERVICE_DESCRIPTIONS[service];

  function openSettings(): void {
    onClose();
    navigation.navigate('ServiceSettings', { service });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={keyPromptTitle}
      footer={<Button label="Open Settings" onPress={openSettings} />}
    >
      <View style={styles.content}>
        <ServicePurpose service={service} />
        <IconNote icon="key-outline">
          This is optional, and needs your own key for that service.
        </IconNote>
        <IconNote icon="shield-lock-outline">What’s sent: {sentData}</IconNote>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingVertical: SPACING.sm },
});
