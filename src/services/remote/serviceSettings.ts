import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { upsertSettingValue } from '../../database/settingRepository';
import { SERVICE_KINDS, type ServiceKind } from '../../types/remote';
import type { ServiceContext } from '../context';
import {
  defineSetting,
  readSetting,
  writeSetting,
  type Setting,
} from '../settings';
import { deleteKey, readKey, writeKey } from './keyStore';
import {
  createServiceFormSchema,
  isSavedConnection,
  type ServiceForm,
} from './serviceForm';

const serviceSettingsSchema = z.object({
  address: z.string(),
  model: z.string(),
  voiceId: z.string(),
  /** Every status but `missing` means that the keystore holds a key for `address`. */
  keyStatus: z.enum(['missing', 'untested', 'working', 'rejected']),
});

export type ServiceSettings = z.infer<typeof serviceSettingsSchema>;
export type KeyStatus = ServiceSettings['keyStatus'];
export type SavedKeyStatus = Exclude<KeyStatus, 'missing'>;

/** Keeps the reconciliation at start from interleaving with a save, whose key it would delete. */
const keystoreMutex = new Mutex();

/** These are not preferences, so a library file neither carries nor changes a server address. */
export const SERVICE_SETTINGS: Record<ServiceKind, Setting<ServiceSettings>> = {
  ai: defineServiceSetting('ai'),
  speech: defineServiceSetting('speech'),
  photo: defineServiceSetting('photo'),
};

export function getServiceSettings(
  context: ServiceContext,
  service: ServiceKind,
): Promise<ServiceSettings> {
  return readSetting(context.database, SERVICE_SETTINGS[service]);
}

/**
 * Validates and saves `form`. `testedStatus` is the result of a test of these values, if any. When
 * the keystore fails, nothing changes.
 */
export async function saveServiceSettings(
  context: ServiceContext,
  service: ServiceKind,
  form: ServiceForm,
  testedStatus?: SavedKeyStatus,
): Promise<void> {
  const savedSettings = await getServiceSettings(context, service);
  const { key, ...fields } = createServiceFormSchema(
    service,
    savedSettings,
  ).parse(form);
  const keyStatus =
    testedStatus ??
    (isSavedConnection(savedSettings, { key, ...fields })
      ? savedSettings.keyStatus
      : 'untested');
  const settingKey = SERVICE_SETTINGS[service].key;
  await keystoreMutex.runExclusive(() =>
    context.database.transaction().execute(async transaction => {
      await upsertSettingValue(transaction, settingKey, {
        ...fields,
        keyStatus,
      });
      if (key !== '') {
        await writeKey(context.secureStore, service, fields.address, key);
      }
    }),
  );
  context.events.emit({ topic: 'setting', key: settingKey });
}

export async function removeServiceKey(
  context: ServiceContext,
  service: ServiceKind,
): Promise<void> {
  await deleteKey(context.secureStore, service);
  await setKeyStatus(context, service, 'missing');
}

export async function setKeyStatus(
  context: ServiceContext,
  service: ServiceKind,
  keyStatus: KeyStatus,
): Promise<void> {
  const settings = await getServiceSettings(context, service);
  if (settings.keyStatus !== keyStatus) {
    await writeSetting(context, SERVICE_SETTINGS[service], {
      ...settings,
      keyStatus,
    });
  }
}

/**
 * Aligns the key statuses with the keystore. A phone-to-phone transfer brings the database without
 * the keys, and an iOS reinstall leaves the keys without the database. A service whose keystore
 * entry cannot be read is left as it is.
 */
export async function reconcileServiceKeys(
  context: ServiceContext,
): Promise<void> {
  await Promise.allSettled(
    SERVICE_KINDS.map(service =>
      keystoreMutex.runExclusive(() => reconcileServiceKey(context, service)),
    ),
  );
}

async function reconcileServiceKey(
  context: ServiceContext,
  service: ServiceKind,
): Promise<void> {
  const { address, keyStatus } = await getServiceSettings(context, service);
  if ((await readKey(context.secureStore, service, address)) === null) {
    await removeServiceKey(context, service);
  } else if (keyStatus === 'missing') {
    await setKeyStatus(context, service, 'untested');
  }
}

function defineServiceSetting(service: ServiceKind): Setting<ServiceSettings> {
  return defineSetting(`service.${service}`, serviceSettingsSchema, {
    address: '',
    model: '',
    voiceId: '',
    keyStatus: 'missing',
  });
}
