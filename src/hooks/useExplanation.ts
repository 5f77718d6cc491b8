import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isServiceError } from '../api/serviceError';
import { QUERY_KEYS } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import {
  generateExplanation,
  getExplanation,
} from '../services/remote/explanations';
import type { Explanation, Quote } from '../types/quote';
import { useAnnouncement } from './useAnnouncement';
import { useCancellableMutation } from './useCancellableMutation';
import { useServiceSettings } from './useServiceSettings';

interface ExplanationState {
  /** False until the stored explanation and the settings have been read. */
  isLoaded: boolean;
  isKeyMissing: boolean;
  isGenerating: boolean;
  explanation: Explanation | null;
  error: Error | null;
  regenerate: () => void;
}

/** While `isActive`, generates an explanation if none is stored. Deactivating cancels the request. */
export function useExplanation(
  quote: Quote,
  isActive: boolean,
): ExplanationState {
  const context = useServices();
  const queryClient = useQueryClient();
  const settings = useServiceSettings('ai');
  const queryKey = QUERY_KEYS.library('explanation', quote.id);
  const query = useQuery({
    queryKey,
    queryFn: () => getExplanation(context, quote.id),
  });
  const { start, cancel, status, error } = useCancellableMutation(
    async (_: void, signal) => {
      queryClient.setQueryData(
        queryKey,
        await generateExplanation(context, quote, signal),
      );
    },
  );

  const isLoaded = !query.isPending && settings !== null;
  const explanation = query.data ?? null;
  const isKeyMissing =
    (explanation === null && settings?.keyStatus === 'missing') ||
    isServiceError(error, 'missingKey');
  const needsExplanation =
    isActive && isLoaded && explanation === null && !isKeyMissing;

  useEffect(() => {
    if (needsExplanation) {
      start();
    }
  }, [needsExplanation, start]);

  useEffect(() => (isActive ? cancel : undefined), [isActive, cancel]);

  useAnnouncement(status === 'success' ? 'Explanation ready' : null);

  return {
    isLoaded,
    isKeyMissing,
    isGenerating: status === 'pending',
    explanation,
    error,
    regenerate: start,
  };
}
