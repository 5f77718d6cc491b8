import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Card } from '../components/common/Card';
import { IconNote } from '../components/common/IconNote';
import { ListRow } from '../components/common/ListRow';
import { LoadingState } from '../components/common/LoadingState';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { AudioCacheRow } from '../components/remote/AudioCacheRow';
import { ConnectionFields } from '../components/remote/ConnectionFields';
import { OptionField } from '../components/remote/OptionField';
import { SERVICE_DESCRIPTIONS } from '../components/remote/serviceDescriptions';
import { ServiceFormFooter } from '../components/remote/ServiceFormFooter';
import { ServicePurpose } from '../components/remote/ServicePurpose';
import { VoiceSample } from '../components/remote/VoiceSample';
import { SPACING } from '../constants/theme';
import { useServiceForm } from '../hooks/useServiceForm';
import { useServiceSettings } from '../hooks/useServiceSettings';
import type { ServiceSettings } from '../services/remote/serviceSettings';
import type { RootScreenProps } from '../types/navigation';
import type { ServiceKind } from '../types/remote';

interface ServiceSettingsFormProps {
  service: ServiceKind;
  savedSettings: ServiceSettings;
}

/** Keeps the hint or error below the focused field above the keyboard. */
const KEYBOARD_OFFSET = 96;

export function ServiceSettingsScreen({
  route,
}: RootScreenProps<'ServiceSettings'>): ReactElement {
  const { service } = route.params;
  const savedSettings = useServiceSettings(service);
  if (!savedSettings) {
    return (
      <Screen>
        <ScreenHeader title={SERVICE_DESCRIPTIONS[service].title} />
        <LoadingState />
      </Screen>
    );
  }
  return (
    <ServiceSettingsForm
      key={service}
      service={service}
      savedSettings={savedSettings}
    />
  );
}

function ServiceSettingsForm({
  service,
  savedSettings,
}: ServiceSettingsFormProps): ReactElement {
  const { form, test, isSaving, runTest, saveForm, removeKey } = useServiceForm(
    service,
    savedSettings,
  );
  const { title, sentData } = SERVICE_DESCRIPTIONS[service];
  const fieldProps = { service, form, savedSettings };
  const isSpeech = service === 'speech';
  const hasKey = savedSettings.keyStatus !== 'missing';
  return (
    <Screen
      footer={
        <ServiceFormFooter
          test={test}
          isSaving={isSaving}
          onTest={runTest}
          onSave={saveForm}
        />
      }
    >
      <ScreenHeader title={title} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ServicePurpose service={service} />
        <Card style={styles.fields}>
          <ConnectionFields {...fieldProps} />
          {service !== 'photo' && <OptionField name="model" {...fieldProps} />}
          {isSpeech && <OptionField name="voiceId" {...fieldProps} />}
          {isSpeech && (
            <VoiceSample form={form} savedSettings={savedSettings} />
          )}
        </Card>
        {(isSpeech || hasKey) && (
          <RowGroup>
            {isSpeech && <AudioCacheRow />}
            {hasKey && (
              <ListRow
                icon="key-remove"
                tone="danger"
                title="Remove key"
                onPress={removeKey}
              />
            )}
          </RowGroup>
        )}
        <IconNote icon="shield-lock-outline">What’s sent: {sentData}</IconNote>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  fields: { gap: SPACING.md },
});
