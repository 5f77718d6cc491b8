import { useServices } from '../context/ServicesContext';
import { showErrorToast } from '../context/toast';
import { fetchServiceBackground } from '../services/image/servicePhoto';
import type { PhotoBackground } from '../types/image';
import { useCancellableMutation } from './useCancellableMutation';

export interface BackgroundPhotos {
  /** True while a service photo is loading. */
  isLoading: boolean;
  /** The reason that the last service photo failed to load, or null. */
  error: Error | null;
  pickDevicePhoto: () => void;
  loadServicePhoto: () => void;
  /** Cancels the service photo that is loading, and clears `error`. */
  cancelRequest: () => void;
}

export function useBackgroundPhotos(
  onSelect: (photo: PhotoBackground) => void,
): BackgroundPhotos {
  const context = useServices();
  const request = useCancellableMutation(async (_: void, signal) => {
    const photo = await fetchServiceBackground(context, signal);
    if (!signal.aborted) {
      onSelect(photo);
    }
  });

  async function pickDevicePhoto(): Promise<void> {
    request.cancel();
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
    isLoading: request.status === 'pending',
    error: request.error,
    pickDevicePhoto,
    loadServicePhoto: request.start,
    cancelRequest: request.cancel,
  };
}
