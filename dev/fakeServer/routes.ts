import { z } from 'zod';
import { TEST_KEYS, TEST_MODELS, TEST_VOICE_IDS } from '../testKeys';
import { createSpeechAudio } from './audio';
import { createLandscapePng } from './landscape';
import type { LoggedRequest } from './protocol';
import { createErrorReply, createJsonReply, type Reply } from './replies';

export interface RouteState {
  /** The URL of the session, which links in replies start with. */
  baseUrl: string;
  explanationCount: number;
  photoCount: number;
}

interface ApiRoute {
  authorizations: string[];
  createReply(request: LoggedRequest, state: RouteState): Reply;
}

const AI_AUTHORIZATION = `Bearer ${TEST_KEYS.ai}`;
const SPEECH_AUTHORIZATION = `Bearer ${TEST_KEYS.speech}`;
const PHOTO_AUTHORIZATION = `Client-ID ${TEST_KEYS.photo}`;
const MODEL_IDS = [TEST_MODELS.ai, 'fake-chat-large', TEST_MODELS.speech];
const PHOTOGRAPHERS = ['Test Studio A', 'Test Studio B', 'Test Studio C'];
const MAX_PHOTO_COUNT = 30;
const MAX_IMAGE_DIMENSION = 2400;

/** Canned explanations, returned in turn so that Regenerate shows a change. */
export const FAKE_EXPLANATIONS = [
  'The author separates what happens to us from the story we tell about it, and points out that the second takes up far more of our days.\n\nThe advice is practical: look at what is really in front of you before you decide what it means.',
  'This line works by contrast. It sets a familiar habit beside a simpler alternative, and leaves the reader to notice the difference.\n\nIt has lasted because it asks for attention rather than agreement.',
] as const;

const chatRequestSchema = z.strictObject({
  model: z.string(),
  messages: z.array(z.object({ role: z.string(), content: z.string() })).min(1),
});
const speechRequestSchema = z.object({
  model: z.string(),
  input: z.string().min(1).max(4096),
  voice: z.enum(TEST_VOICE_IDS),
});

const API_ROUTES: Record<string, ApiRoute> = {
  'GET /v1/models': {
    authorizations: [AI_AUTHORIZATION, SPEECH_AUTHORIZATION],
    createReply: () => createJsonReply({ data: MODEL_IDS.map(id => ({ id })) }),
  },
  'POST /v1/chat/completions': {
    authorizations: [AI_AUTHORIZATION],
    createReply: createChatReply,
  },
  'GET /v1/audio/voices': {
    authorizations: [SPEECH_AUTHORIZATION],
    createReply: () =>
      createJsonReply({ voices: TEST_VOICE_IDS.map(id => ({ id, name: id })) }),
  },
  'POST /v1/audio/speech': {
    authorizations: [SPEECH_AUTHORIZATION],
    createReply: createSpeechReply,
  },
  'GET /v1/photos/random': {
    authorizations: [PHOTO_AUTHORIZATION],
    createReply: createPhotosReply,
  },
  'GET /v1/photos/download': {
    authorizations: [PHOTO_AUTHORIZATION],
    createReply: () => createJsonReply({}),
  },
};

export function createApiReply(
  request: LoggedRequest,
  state: RouteState,
): Reply {
  const route = API_ROUTES[`${request.method} ${request.path}`];
  if (!route) {
    return createErrorReply(404, 'not_found');
  }
  if (!route.authorizations.includes(request.authorization ?? '')) {
    return createErrorReply(401, 'invalid_api_key');
  }
  return route.createReply(request, state);
}

export function createImageReply({ query }: LoggedRequest): Reply {
  const dimensionSchema = z.coerce.number().int().min(1);
  const { seed, w, h } = z
    .object({
      seed: z.coerce.number().int().min(0),
      w: dimensionSchema.default(1920),
      h: dimensionSchema.default(1080),
    })
    .parse(query);
  const scale = Math.min(1, MAX_IMAGE_DIMENSION / Math.max(w, h));
  return {
    status: 200,
    contentType: 'image/png',
    body: createLandscapePng(seed, Math.ceil(w * scale), Math.ceil(h * scale)),
  };
}

function createChatReply(request: LoggedRequest, state: RouteState): Reply {
  const { model } = chatRequestSchema.parse(JSON.parse(request.body));
  if (!MODEL_IDS.includes(model)) {
    return createErrorReply(404, 'model_not_found');
  }
  const content =
    FAKE_EXPLANATIONS[state.explanationCount % FAKE_EXPLANATIONS.length];
  state.explanationCount += 1;
  return createJsonReply({
    model,
    choices: [
      { message: { role: 'assistant', content }, finish_reason: 'stop' },
    ],
  });
}

function createSpeechReply(request: LoggedRequest): Reply {
  const { model, input, voice } = speechRequestSchema.parse(
    JSON.parse(request.body),
  );
  if (model !== TEST_MODELS.speech) {
    return createErrorReply(404, 'model_not_found');
  }
  const baseFrequencyHz = 220 + 55 * TEST_VOICE_IDS.indexOf(voice);
  return {
    status: 200,
    contentType: 'audio/wav',
    body: createSpeechAudio(input, baseFrequencyHz),
  };
}

function createPhotosReply({ query }: LoggedRequest, state: RouteState): Reply {
  if (query.count === undefined) {
    return createJsonReply(createPhoto(state));
  }
  const length = Math.min(Number(query.count), MAX_PHOTO_COUNT);
  return createJsonReply(Array.from({ length }, () => createPhoto(state)));
}

function createPhoto(state: RouteState): object {
  const seed = state.photoCount;
  state.photoCount += 1;
  return {
    id: `landscape-${seed}`,
    color: '#2C2A68',
    urls: { raw: `${state.baseUrl}/images/landscape?seed=${seed}` },
    links: {
      download_location: `${state.baseUrl}/v1/photos/download?seed=${seed}`,
    },
    user: {
      name: PHOTOGRAPHERS[seed % PHOTOGRAPHERS.length],
      links: { html: `${state.baseUrl}/photographers/profile` },
    },
  };
}
