import { z } from 'zod';
import {
  isSameOrigin,
  parseServerAddress,
  type AddressProblem,
} from '../../api/serverAddress';
import type { ServiceKind } from '../../types/remote';
import type { ServiceSettings } from './serviceSettings';

export interface ServiceForm {
  address: string;
  /** An empty string keeps the saved key. */
  key: string;
  model: string;
  voiceId: string;
}

const ADDRESS_MESSAGES: Record<AddressProblem, string> = {
  invalid: 'Enter a web address, like https://example.com/v1.',
  insecure: 'Use https://. Plain http:// only works on your own network.',
  hasCredentials: 'Leave the user name and password out of the address.',
};
const AUTHORIZATION_PREFIX = /^\s*(Bearer|Client-ID)\s/i;
const HEADER_VALUE_PATTERN = /^[!-~]*$/;

/** Reports whether the saved key belongs to the server that `addressInput` names. */
export function hasKeyForAddress(
  savedSettings: ServiceSettings,
  addressInput: string,
): boolean {
  const result = parseServerAddress(addressInput);
  return (
    savedSettings.keyStatus !== 'missing' &&
    result.isValid &&
    isSameOrigin(result.address, savedSettings.address)
  );
}

/** Reports whether the parsed `form` keeps the saved address and key. */
export function isSavedConnection(
  savedSettings: ServiceSettings,
  form: ServiceForm,
): boolean {
  return form.key === '' && form.address === savedSettings.address;
}

/** Returns the rules of the settings form. Parsing normalizes every field. */
export function createServiceFormSchema(
  service: ServiceKind,
  savedSettings: ServiceSettings,
): z.ZodType<ServiceForm, ServiceForm> {
  return createFormSchema(savedSettings, {
    requiresModel: service !== 'photo',
    requiresVoice: service === 'speech',
  });
}

/** Returns the rules for listing models and voices, which needs only the address and the key. */
export function createConnectionSchema(
  savedSettings: ServiceSettings,
): z.ZodType<ServiceForm, ServiceForm> {
  return createFormSchema(savedSettings, {
    requiresModel: false,
    requiresVoice: false,
  });
}

function createFormSchema(
  savedSettings: ServiceSettings,
  {
    requiresModel,
    requiresVoice,
  }: { requiresModel: boolean; requiresVoice: boolean },
): z.ZodType<ServiceForm, ServiceForm> {
  return z
    .object({
      address: z.string().overwrite(normalizeAddress),
      key: z
        .string()
        .overwrite(key =>
          key.replace(AUTHORIZATION_PREFIX, '').replace(/\s/g, ''),
        )
        .regex(
          HEADER_VALUE_PATTERN,
          'This has characters that a key can’t have. Copy it again.',
        ),
      model: z
        .string()
        .trim()
        .min(requiresModel ? 1 : 0, 'Choose a model, or type its name.'),
      voiceId: z
        .string()
        .trim()
        .min(requiresVoice ? 1 : 0, 'Choose a voice, or type its name.'),
    })
    .superRefine(({ address, key }, refinement) => {
      const result = parseServerAddress(address);
      if (!result.isValid) {
        refinement.addIssue({
          code: 'custom',
          path: ['address'],
          message: ADDRESS_MESSAGES[result.problem],
        });
      }
      const hasSavedKey = result.isValid
        ? hasKeyForAddress(savedSettings, address)
        : savedSettings.keyStatus !== 'missing';
      if (key === '' && !hasSavedKey) {
        refinement.addIssue({
          code: 'custom',
          path: ['key'],
          message: 'Enter your key for this server.',
        });
      }
    });
}

function normalizeAddress(input: string): string {
  const result = parseServerAddress(input);
  return result.isValid ? result.address : input;
}
