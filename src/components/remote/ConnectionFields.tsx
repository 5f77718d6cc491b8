import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import {
  hasKeyForAddress,
  type ServiceForm,
} from '../../services/remote/serviceForm';
import type { ServiceSettings } from '../../services/remote/serviceSettings';
import type { ServiceKind } from '../../types/remote';
import { IconButton } from '../common/IconButton';
import { SERVICE_DESCRIPTIONS } from './serviceDescriptions';
import { ServiceField } from './ServiceField';

interface ConnectionFieldsProps {
  service: ServiceKind;
  form: UseFormReturn<ServiceForm>;
  savedSettings: ServiceSettings;
}

/** The server address and the key. A saved key is never shown, or even read, here. */
export function ConnectionFields({
  service,
  form,
  savedSettings,
}: ConnectionFieldsProps): ReactElement {
  const { control } = form;
  const [isKeyVisible, setIsKeyVisible] = useState(false);
  const [address, key] = useWatch({ control, name: ['address', 'key'] });
  const { addressPlaceholder, addressHint } = SERVICE_DESCRIPTIONS[service];
  const hasSavedKey = hasKeyForAddress(savedSettings, address);
  return (
    <>
      <ServiceField
        control={control}
        name="address"
        label="Server address"
        placeholder={addressPlaceholder}
        hint={addressHint}
        inputMode="url"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('key')}
      />
      <ServiceField
        control={control}
        name="key"
        label="API key"
        placeholder={hasSavedKey ? '••••••••••••••••' : 'Paste your key'}
        hint={getKeyHint(savedSettings, hasSavedKey)}
        secureTextEntry={!isKeyVisible}
        accessory={
          key !== '' && (
            <IconButton
              icon={isKeyVisible ? 'eye-off-outline' : 'eye-outline'}
              label={isKeyVisible ? 'Hide key' : 'Show key'}
              color="textMuted"
              onPress={() => setIsKeyVisible(!isKeyVisible)}
            />
          )
        }
      />
    </>
  );
}

function getKeyHint(
  { keyStatus }: ServiceSettings,
  hasSavedKey: boolean,
): string {
  if (keyStatus === 'missing') {
    return 'Kept in this phone’s secure storage, and sent only to this server. If your server needs no key, type any word.';
  }
  if (!hasSavedKey) {
    return 'Your saved key stays with its own server. Enter the key for this one.';
  }
  return keyStatus === 'rejected'
    ? 'The server rejected your saved key. Paste a new one to replace it.'
    : 'Your key is saved. Paste a new one to replace it.';
}
