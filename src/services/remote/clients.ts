import { createAiClient, type AiClient } from '../../api/aiClient';
import { createPhotoClient, type PhotoClient } from '../../api/photoClient';
import type { ServiceConnection } from '../../api/request';
import { createSpeechClient, type SpeechClient } from '../../api/speechClient';
import type { ServiceKind } from '../../types/remote';
import type { ServiceContext } from '../context';
import { readKey } from './keyStore';
import { getServiceSettings, setKeyStatus } from './serviceSettings';

export function getAiClient(context: ServiceContext): Promise<AiClient | null> {
  return getClient(context, 'ai', createAiClient);
}

export function getSpeechClient(
  context: ServiceContext,
): Promise<SpeechClient | null> {
  return getClient(context, 'speech', createSpeechClient);
}

export function getPhotoClient(
  context: ServiceContext,
): Promise<PhotoClient | null> {
  return getClient(context, 'photo', createPhotoClient);
}

/** Returns null when `service` has no key. Rejects with `KeystoreError` when the keystore fails. */
async function getClient<Client>(
  context: ServiceContext,
  service: ServiceKind,
  createClient: (connection: ServiceConnection, model: string) => Client,
): Promise<Client | null> {
  const { address, model, keyStatus } = await getServiceSettings(
    context,
    service,
  );
  const key =
    keyStatus === 'missing'
      ? null
      : await readKey(context.secureStore, service, address);
  if (key === null) {
    return null;
  }
  return createClient(
    {
      address,
      key,
      networkMonitor: context.networkMonitor,
      onKeyRejected: () => setKeyStatus(context, service, 'rejected'),
      onKeyAccepted: () => setKeyStatus(context, service, 'working'),
    },
    model,
  );
}
