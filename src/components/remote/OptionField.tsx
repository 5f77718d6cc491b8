import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { UseFormReturn } from 'react-hook-form';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useCancellableMutation } from '../../hooks/useCancellableMutation';
import {
  listServiceOptions,
  type ServiceOptionField,
} from '../../services/remote/probeService';
import {
  createConnectionSchema,
  type ServiceForm,
} from '../../services/remote/serviceForm';
import type { ServiceSettings } from '../../services/remote/serviceSettings';
import type { ServiceKind } from '../../types/remote';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { OptionList } from './OptionList';
import { ServiceField } from './ServiceField';

interface OptionFieldProps {
  service: ServiceKind;
  name: ServiceOptionField;
  form: UseFormReturn<ServiceForm>;
  savedSettings: ServiceSettings;
}

const FIELD_LABELS = {
  model: {
    label: 'Model',
    placeholder: 'Model name',
    chooseLabel: 'Choose a model',
  },
  voiceId: {
    label: 'Voice',
    placeholder: 'Voice name',
    chooseLabel: 'Choose a voice',
  },
};

/** A model or a voice: typed, or picked from the server's list. */
export function OptionField({
  service,
  name,
  form,
  savedSettings,
}: OptionFieldProps): ReactElement {
  const context = useServices();
  const options = useCancellableMutation((values: ServiceForm, signal) =>
    listServiceOptions(context, service, values, name, signal),
  );
  const { label, placeholder, chooseLabel } = FIELD_LABELS[name];

  async function loadOptions(): Promise<void> {
    if (await form.trigger(['address', 'key'], { shouldFocus: true })) {
      Keyboard.dismiss();
      options.start(
        createConnectionSchema(savedSettings).parse(form.getValues()),
      );
    }
  }

  function selectOption(option: string): void {
    form.setValue(name, option, { shouldDirty: true, shouldValidate: true });
    options.cancel();
  }

  return (
    <>
      <ServiceField
        control={form.control}
        name={name}
        label={label}
        placeholder={placeholder}
        accessory={
          <Button
            label="Choose"
            accessibilityLabel={chooseLabel}
            variant="text"
            size="compact"
            onPress={loadOptions}
            style={styles.button}
          />
        }
      />
      <Sheet
        isOpen={options.status !== 'idle'}
        onClose={options.cancel}
        title={chooseLabel}
        size="tall"
      >
        <OptionList
          options={options.data}
          error={options.error}
          selectedOption={form.getValues(name)}
          onSelect={selectOption}
          onRetry={loadOptions}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: SPACING.xs },
});
