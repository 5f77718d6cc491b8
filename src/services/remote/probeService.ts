import { createAiClient } from '../../api/aiClient';
import { listModels } from '../../api/openAiFormat';
import { createPhotoClient } from '../../api/photoClient';
import type { ServiceConnection } from '../../api/request';
import { isServiceError, ServiceError } from '../../api/serviceError';
import { createSpeechClient, listVoices } from '../../api/speechClient';
import type { LoadedAudioClip } from '../../platform/media';
import type { ServiceKind } from '../../types/remote';
import type { ServiceContext } from '../context';
import { writeAndLoadAudio } from './audioFiles';
import { readKey } from './keyStore';
import { isSavedConnection, type ServiceForm } from './serviceForm';
import {
  getServiceSettings,
  setKeyStatus,
  type SavedKeyStatus,
} from './serviceSettings';

/*
 * These functions call a service with the values of its settings form, saved or not. `form` is the
 * output of a schema in serviceForm.ts.
 */

/** Tests and voice samples send this text instead of one of the user's quotes. */
const SAMPLE_QUOTE_TEXT =
  'A journey of a thousand miles begins with a single step.';

export type ServiceOptionField = 'model' | 'voiceId';

/** Rejects with the reason when the test fails. A test of the saved key updates its status. */
export async function testService(
  context: ServiceContext,
  service: ServiceKind,
  form: ServiceForm,
  signal?: AbortSignal,
): Promise<void> {
  async function recordResult(error: unknown): Promise<void> {
    const keyStatus = getTestedStatus(error);
    const savedSettings = await getServiceSettings(context, service);
    if (keyStatus && isSavedConnection(savedSettings, form)) {
      await setKeyStatus(context, service, keyStatus);
    }
  }

  try {
    await callService(context, service, form, signal);
  } catch (error) {
    await recordResult(error);
    throw error;
  }
  await recordResult(null);
}

/** Returns what a test says about the key, if anything. `error` is null for a test that passed. */
export function getTestedStatus(error: unknown): SavedKeyStatus | undefined {
  if (error === null) {
    return 'working';
  }
  if (isServiceError(error, 'offline', 'cancelled', 'missingKey')) {
    return undefined;
  }
  return isServiceError(error, 'keyRejected') ? 'rejected' : 'untested';
}

export async function listServiceOptions(
  context: ServiceContext,
  service: ServiceKind,
  form: ServiceForm,
  field: ServiceOptionField,
  signal?: AbortSignal,
): Promise<string[]> {
  const connection = await createFormConnection(context, service, form);
  return field === 'model'
    ? listModels(connection, signal)
    : listVoices(connection, signal);
}

export async function loadVoiceSample(
  context: ServiceContext,
  form: ServiceForm,
  signal?: AbortSignal,
): Promise<LoadedAudioClip> {
  const client = createSpeechClient(
    await createFormConnection(context, 'speech', form),
    form.model,
  );
  const { bytes, fileExtension } = await client.synthesize(
    SAMPLE_QUOTE_TEXT,
    form.voiceId,
    signal,
  );
  return writeAndLoadAudio(
    context,
    `temporary/voice-sample.${fileExtension}`,
    bytes,
  );
}

/** Makes the call that the feature makes, because some servers list their models to any key. */
async function callService(
  context: ServiceContext,
  service: ServiceKind,
  form: ServiceForm,
  signal?: AbortSignal,
): Promise<void> {
  const connection = await createFormConnection(context, service, form);
  switch (service) {
    case 'ai':
      await createAiClient(connection, form.model).explain(
        SAMPLE_QUOTE_TEXT,
        null,
        null,
        signal,
      );
      break;
    case 'speech':
      await createSpeechClient(connection, form.model).synthesize(
        SAMPLE_QUOTE_TEXT,
        form.voiceId,
        signal,
      );
      break;
    case 'photo':
      await createPhotoClient(connection).random({ signal });
      break;
  }
}

async function createFormConnection(
  { secureStore, networkMonitor }: ServiceContext,
  service: ServiceKind,
  form: ServiceForm,
): Promise<ServiceConnection> {
  const key = form.key || (await readKey(secureStore, service, form.address));
  if (key === null) {
    throw new ServiceError('missingKey');
  }
  return { address: form.address, key, networkMonitor };
}
