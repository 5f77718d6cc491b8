import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { showErrorToast } from '../context/toast';
import { fetchServiceBackground } from '../services/image/servicePhoto';
import type { PhotoBackground } from '../types/image';

export interface BackgroundPhotos {
  /** True while a service photo is loading. */
  isLoading: boolean;
  /** The reason that the last service photo failed to load, or null. */
  error: Error | null;
  pickDevicePhoto: () => void;
  loadServicePhoto: () => void;
  /** Abandons the service photo that is loading, and clears `error`. */
  resetRequest: () => void;
}

export function useBackgroundPhotos(
  onSelect: (photo: PhotoBackground) => void,
): BackgroundPhotos {
  const context = useServices();
  const abortControllerRef = useRef<AbortController>(null);
  const request = useMutation({
    mutationFn: (signal: AbortSignal) =>
      fetchServiceBackground(context, signal),
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function resetRequest(): void {
    abortControllerRef.current?.abort();
    request.reset();
  }

  function loadServicePhoto(): void {
    resetRequest();
    abortControllerRef.current = new AbortController();
    request.mutate(abortControllerRef.current.signal, {
      onSuccess: photo => onSelect(photo),
    });
  }

  async function pickDevicePhoto(): Promise<void> {
    resetRequest();
    try {
      const uri = await context.photoPicker.pickPhoto();
      if (uri !== null) {
        onSelect({ kind: 'devicePhoto', uri });
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    isLoading: request.isPending,
    error: request.error,
    pickDevicePhoto,
    loadServicePhoto,
    resetRequest,
  };
}
