import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useConfirmation } from '../../context/ConfirmContext';
import { QUERY_KEYS } from '../../context/queryClient';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast } from '../../context/toast';
import {
  clearAudioCache,
  getAudioCacheByteCount,
} from '../../services/remote/audioCache';
import { formatByteCount } from '../../utils/formatMedia';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';

export function AudioCacheRow(): ReactElement {
  const context = useServices();
  const requestConfirmation = useConfirmation();
  const { data: byteCount = 0, refetch } = useQuery({
    queryKey: QUERY_KEYS.library('audioCacheSize'),
    queryFn: () => getAudioCacheByteCount(context),
    // Listening adds files without a change event.
    staleTime: 0,
  });
  const clearCache = useMutation({
    mutationFn: () => clearAudioCache(context),
    onError: showErrorToast,
    onSettled: () => refetch(),
  });

  async function confirmClearing(): Promise<void> {
    const shouldClear = await requestConfirmation({
      title: 'Clear saved audio?',
      message: 'Each quote is fetched again the next time you listen to it.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (shouldClear) {
      clearCache.mutate();
    }
  }

  return (
    <ListRow
      icon="waveform"
      title="Saved audio"
      subtitle={
        byteCount > 0
          ? `${formatByteCount(byteCount)}, plays offline`
          : 'None yet'
      }
      accessory={
        byteCount > 0 && (
          <Button
            label="Clear"
            accessibilityLabel="Clear saved audio"
            variant="text"
            size="compact"
            isLoading={clearCache.isPending}
            onPress={confirmClearing}
          />
        )
      }
    />
  );
}
