import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { IMAGE_HEIGHTS, IMAGE_WIDTH } from '../constants/imageOptions';
import { useConfirmation } from '../context/ConfirmContext';
import { useServices } from '../context/ServicesContext';
import { showErrorToast, showToast } from '../context/toast';
import type { StorePath } from '../platform/storage';
import { createTemporaryPath } from '../services/temporaryFiles';
import type { FittedImage } from '../types/image';

export type ExportAction = 'save' | 'share';

interface ImageExport {
  /** The action in progress. */
  action: ExportAction | null;
  /** The image that an `ExportCanvas` must draw. Later edits do not change it. */
  image: FittedImage | null;
  startExport: (action: ExportAction) => void;
  /** Call with the canvas once it is fully drawn. */
  completeExport: (canvas: View) => void;
  cancelExport: () => void;
}

/** `currentImage` is null while the text is being fitted; an export waits for it. */
export function useImageExport(
  currentImage: FittedImage | null,
  author: string | null,
): ImageExport {
  const context = useServices();
  const requestConfirmation = useConfirmation();
  const [job, setJob] = useState<{
    action: ExportAction;
    image: FittedImage | null;
  } | null>(null);
  const isCapturingRef = useRef(false);

  if (job && !job.image && currentImage) {
    setJob({ ...job, image: currentImage });
  }

  async function shareImage(path: StorePath): Promise<void> {
    await context.shareService.shareFile({ path, mimeType: 'image/png' });
  }

  async function saveImage(path: StorePath): Promise<void> {
    if ((await context.photoLibraryWriter.saveImage(path)) === 'saved') {
      showToast('Saved to your photos');
      return;
    }
    const shouldShare = await requestConfirmation({
      title: 'Can’t save to your photos',
      message:
        'Epigraph isn’t allowed to add photos. You can share the image instead, or allow it in your phone’s settings.',
      confirmLabel: 'Share instead',
      cancelLabel: 'Not now',
    });
    if (shouldShare) {
      await shareImage(path);
    }
  }

  async function completeExport(canvas: View): Promise<void> {
    if (!job?.image || isCapturingRef.current) {
      return;
    }
    isCapturingRef.current = true;
    try {
      const name = `${author ?? 'Epigraph'} quote`;
      const path = await createTemporaryPath(context, name, 'png');
      const height = IMAGE_HEIGHTS[job.image.style.ratio];
      await context.viewCapture.capturePng(
        canvas,
        { width: IMAGE_WIDTH, height },
        path,
      );
      await (job.action === 'save' ? saveImage(path) : shareImage(path));
    } catch (error) {
      showErrorToast(error);
    } finally {
      isCapturingRef.current = false;
      setJob(null);
    }
  }

  return {
    action: job?.action ?? null,
    image: job?.image ?? null,
    startExport: action =>
      setJob(activeJob => activeJob ?? { action, image: null }),
    completeExport,
    cancelExport: () => setJob(null),
  };
}
