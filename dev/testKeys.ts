/** The only keys that the fake server accepts. They are valid nowhere else. */
export const TEST_KEYS = {
  ai: 'test-ai-key',
  speech: 'test-speech-key',
  photo: 'test-photo-key',
} as const;

export const TEST_MODELS = {
  ai: 'fake-chat',
  speech: 'fake-speech',
} as const;

export const TEST_VOICE_IDS = ['aria', 'basil', 'cleo'] as const;
