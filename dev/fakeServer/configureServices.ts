import type { ServiceContext } from '../../src/services/context';
import { saveServiceSettings } from '../../src/services/remote/serviceSettings';
import { SERVICE_KINDS, type ServiceKind } from '../../src/types/remote';
import { TEST_KEYS, TEST_MODELS, TEST_VOICE_IDS } from '../testKeys';
import { getServiceAddress } from './protocol';

/** Saves the fake server's address and the test keys. `baseUrl` is the server's URL or a session's. */
export async function configureFakeServices(
  context: ServiceContext,
  baseUrl: string,
  services: readonly ServiceKind[] = SERVICE_KINDS,
): Promise<void> {
  for (const service of services) {
    await saveServiceSettings(context, service, {
      address: getServiceAddress(baseUrl),
      key: TEST_KEYS[service],
      model: service === 'photo' ? '' : TEST_MODELS[service],
      voiceId: service === 'speech' ? TEST_VOICE_IDS[0] : '',
    });
  }
}
