import { z } from 'zod';
import { createBearerHeaders } from './openAiFormat';
import { requestBytes, requestJson, type ServiceConnection } from './request';
import { isServiceError, ServiceError } from './serviceError';

interface SynthesizedAudio {
  bytes: Uint8Array;
  fileExtension: 'mp3' | 'wav';
}

export interface SpeechClient {
  synthesize(
    text: string,
    voiceId: string,
    signal?: AbortSignal,
  ): Promise<SynthesizedAudio>;
}

/** The voices of the wire format, for servers without a voice list. */
export const STANDARD_VOICE_IDS = [
  'alloy',
  'ash',
  'coral',
  'echo',
  'fable',
  'nova',
  'onyx',
  'sage',
  'shimmer',
];

const voiceListSchema = z.object({
  voices: z.array(
    z.union([
      z.string(),
      z.object({ id: z.string() }).transform(voice => voice.id),
    ]),
  ),
});

/** Creates a client for the OpenAI-compatible `/audio/speech` endpoint. */
export function createSpeechClient(
  connection: ServiceConnection,
  model: string,
): SpeechClient {
  return {
    async synthesize(text, voiceId, signal) {
      const bytes = await requestBytes(connection, {
        url: `${connection.address}/audio/speech`,
        headers: createBearerHeaders(connection),
        body: { model, input: text, voice: voiceId, response_format: 'mp3' },
        signal,
      });
      return { bytes, fileExtension: getFileExtension(bytes) };
    },
  };
}

/** Returns the server's voices, or the standard ones when it lacks the optional endpoint. */
export async function listVoices(
  connection: ServiceConnection,
  signal?: AbortSignal,
): Promise<string[]> {
  try {
    const { voices } = await requestJson(
      connection,
      {
        url: `${connection.address}/audio/voices`,
        headers: createBearerHeaders(connection),
        signal,
      },
      voiceListSchema,
    );
    return [...new Set(voices)];
  } catch (error) {
    if (
      isServiceError(
        error,
        'notFound',
        'forbidden',
        'badRequest',
        'invalidReply',
      )
    ) {
      return STANDARD_VOICE_IDS;
    }
    throw error;
  }
}

/** Reads the file signature, because some servers return WAV whatever format is requested. */
function getFileExtension(
  bytes: Uint8Array,
): SynthesizedAudio['fileExtension'] {
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === 'RIFF') {
    return 'wav';
  }
  const hasMp3FrameSync = /^\xFF[\xE0-\xFF]/.test(signature);
  if (signature.startsWith('ID3') || hasMp3FrameSync) {
    return 'mp3';
  }
  throw new ServiceError('unplayableAudio');
}
