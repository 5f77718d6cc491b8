import { createAiClient } from '../../api/aiClient';
import { listModels } from '../../api/openAiFormat';
import { createPhotoClient } from '../../api/photoClient';
import type { ServiceConnection } from '../../api/request';
import { ServiceError } from '../../api/serviceError';
import { createSpeechClient, listVoices } from '../../api/speechClient';
import type { LoadedAudioClip } from '../../platform/media';
import type { ServiceKind } from '../../types/remote';
import type { ServiceContext } from '../context';
import { writeAndLoadAudio } from './audioFiles';
import { readKey } from './keyStore';
import type { ServiceForm } from './serviceForm';

/*
 * These functions call a service with the values of its settings form, saved or not. `form` is the
 * output of a schema in serviceForm.ts.
 */

/** Tests and voice samples send this text instead of one of the user's quotes. */
export const SAMPLE_QUOTE_TEXT =
  'A journey of a thousand miles begins with a single step.';

export type ServiceOptionField = 'model' | 'voiceId';

/** Makes the call that the feature makes, because some servers list their models to any key. */
export async function testService(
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
