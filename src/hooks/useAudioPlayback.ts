import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { LoadedAudioClip } from '../platform/media';

export interface LoadedPlaybackState {
  status: 'playing' | 'paused' | 'ended';
  clip: LoadedAudioClip;
}

type PlaybackState =
  | { status: 'idle' }
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | LoadedPlaybackState;

export interface AudioPlayback {
  state: PlaybackState;
  /** Loads and plays the audio, or pauses or resumes audio that is loaded. */
  togglePlayback: () => void;
  /** Cancels the request, or releases the clip. */
  stopPlayback: () => void;
}

const IDLE_STATE: PlaybackState = { status: 'idle' };
const POSITION_POLL_INTERVAL_MS = 100;

/** Plays one clip. Only the focused screen plays, which limits the app to one sound at a time. */
export function useAudioPlayback(
  loadClip: (signal: AbortSignal) => Promise<LoadedAudioClip>,
): AudioPlayback {
  const { appLifecycle } = useServices();
  const [state, setState] = useState<PlaybackState>(IDLE_STATE);
  const controllerRef = useRef<AbortController>(null);

  const stopPlayback = useCallback(() => {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }, []);

  const pauseClip = useCallback((clip: LoadedAudioClip) => {
    clip.pause();
    setState({ status: 'paused', clip });
  }, []);

  function playClip(clip: LoadedAudioClip): void {
    setState({ status: 'playing', clip });
    clip.play(() =>
      setState(current =>
        'clip' in current && current.clip === clip
          ? { status: 'ended', clip }
          : current,
      ),
    );
  }

  async function loadAndPlayClip(): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState({ status: 'loading' });
    try {
      const clip = await loadClip(signal);
      if (signal.aborted) {
        clip.release();
        return;
      }
      signal.addEventListener('abort', () => clip.release());
      if (appLifecycle.isForeground()) {
        playClip(clip);
      } else {
        setState({ status: 'paused', clip });
      }
    } catch (error) {
      if (!signal.aborted) {
        setState({ status: 'failed', error });
      }
    }
  }

  function togglePlayback(): void {
    switch (state.status) {
      case 'idle':
      case 'failed':
        loadAndPlayClip();
        break;
      case 'playing':
        pauseClip(state.clip);
        break;
      case 'paused':
        playClip(state.clip);
        break;
      case 'ended':
        state.clip.seekTo(0);
        playClip(state.clip);
        break;
    }
  }

  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  useEffect(
    () =>
      appLifecycle.subscribe(isForeground => {
        if (!isForeground && state.status === 'playing') {
          pauseClip(state.clip);
        }
      }),
    [appLifecycle, pauseClip, state],
  );

  return { state, togglePlayback, stopPlayback };
}

/** Polls the position in seconds, because the native player has no progress event. */
export function usePlaybackPosition({
  status,
  clip,
}: LoadedPlaybackState): number {
  const [positionSeconds, setPositionSeconds] = useState(0);

  useEffect(() => {
    if (status === 'ended') {
      setPositionSeconds(0);
    }
    if (status !== 'playing') {
      return undefined;
    }
    const timer = setInterval(
      () => clip.getPositionSeconds().then(setPositionSeconds),
      POSITION_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clip, status]);

  return status === 'ended' ? clip.durationSeconds : positionSeconds;
}
