import { useEffect, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useServices } from '../../context/ServicesContext';
import { useAudioPlayback } from '../../hooks/useAudioPlayback';
import { loadVoiceSample } from '../../services/remote/probeService';
import {
  createServiceFormSchema,
  type ServiceForm,
} from '../../services/remote/serviceForm';
import type { ServiceSettings } from '../../services/remote/serviceSettings';
import { Button } from '../common/Button';
import { ServiceErrorView } from './ServiceErrorView';

interface VoiceSampleProps {
  form: UseFormReturn<ServiceForm>;
  savedSettings: ServiceSettings;
}

/** Plays a sentence in the voice that the form names. Editing the form stops it. */
export function VoiceSample({
  form,
  savedSettings,
}: VoiceSampleProps): ReactElement {
  const context = useServices();
  const { state, togglePlayback, stopPlayback } = useAudioPlayback(signal =>
    loadVoiceSample(
      context,
      createServiceFormSchema('speech', savedSettings).parse(form.getValues()),
      signal,
    ),
  );
  useEffect(() => form.watch(stopPlayback).unsubscribe, [form, stopPlayback]);

  const toggleSample = form.handleSubmit(togglePlayback);
  if (state.status === 'failed') {
    return <ServiceErrorView error={state.error} onRetry={toggleSample} />;
  }
  const isPlaying = state.status === 'playing';
  return (
    <Button
      label={isPlaying ? 'Pause sample' : 'Play a sample'}
      icon={isPlaying ? 'pause' : 'play'}
      variant="secondary"
      isLoading={state.status === 'loading'}
      onPress={toggleSample}
    />
  );
}
