import type { ServiceKind } from '../../types/remote';
import type { IconName } from '../common/Icon';

interface ServiceDescription {
  title: string;
  icon: IconName;
  /** The title of the sheet that asks for a key. */
  keyPromptTitle: string;
  purpose: string;
  addressPlaceholder: string;
  addressHint: string;
  sentData: string;
  sentWhen: string;
}

const OPENAI_ADDRESS_HINT =
  'Your provider’s API address, or your own server. It must be OpenAI-compatible, and usually ends in /v1.';

export const SERVICE_DESCRIPTIONS: Record<ServiceKind, ServiceDescription> = {
  ai: {
    title: 'AI explanations',
    icon: 'creation',
    keyPromptTitle: 'Add an AI key',
    purpose:
      'Explain what a quote means and where it comes from, with an AI service that you choose.',
    addressPlaceholder: 'https://ai.example.com/v1',
    addressHint: OPENAI_ADDRESS_HINT,
    sentData: 'The quote’s text, author and source. Never your notes.',
    sentWhen:
      'The first time you tap Explain on a quote, and each time you tap Regenerate.',
  },
  speech: {
    title: 'Read aloud',
    icon: 'volume-high',
    keyPromptTitle: 'Add a speech key',
    purpose:
      'Hear your quotes read aloud, by a speech service that you choose.',
    addressPlaceholder: 'https://speech.example.com/v1',
    addressHint: OPENAI_ADDRESS_HINT,
    sentData: 'The quote’s text. Never your notes.',
    sentWhen:
      'Each time you tap Listen, unless the audio is already on this phone.',
  },
  photo: {
    title: 'Photos',
    icon: 'image-outline',
    keyPromptTitle: 'Add a photo key',
    purpose:
      'Put photos behind your quotes in the frame and in images, from a photo service that you choose.',
    addressPlaceholder: 'https://photos.example.com',
    addressHint:
      'Your provider’s API address, or your own server. It must be Unsplash-compatible.',
    sentData:
      'A request for random photos, and which one you pick. None of your quotes.',
    sentWhen:
      'While the frame is open, and when you choose a photo for an image. The pictures load, without your key, from wherever that server keeps them.',
  },
};
