import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../media';
import { moveIntoStore } from './fileStore';

export const viewCapture: ViewCapture = {
  async capturePng(view, { width, height }, path) {
    const capturePath = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width,
      height,
      sizeUnit: 'px',
    });
    await moveIntoStore(capturePath, path);
  },
};
