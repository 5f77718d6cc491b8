import Share, { type ShareOptions } from 'react-native-share';
import type { ShareService, TransferOutcome } from '../transfer';
import { resolveUri } from './storePaths';

async function openShareSheet(options: ShareOptions): Promise<TransferOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'completed' : 'cancelled';
}

export const shareService: ShareService = {
  shareText: text => openShareSheet({ message: text }),

  async shareFile({ path, mimeType }, message) {
    return openShareSheet({
      url: await resolveUri(path),
      type: mimeType,
      message,
    });
  },
};
