import { useServices } from '../context/ServicesContext';
import { loadQuoteAudio } from '../services/remote/audioCache';
import type { Quote } from '../types/quote';
import { useAudioPlayback, type AudioPlayback } from './useAudioPlayback';

/** Reads `quote` aloud. Pass the result to `MiniPlayer`. */
export function useQuoteAudio(quote: Quote): AudioPlayback {
  const context = useServices();
  return useAudioPlayback(signal => loadQuoteAudio(context, quote, signal));
}
