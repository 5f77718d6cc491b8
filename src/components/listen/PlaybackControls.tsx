import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import {
  usePlaybackPosition,
  type LoadedPlaybackState,
} from '../../hooks/useAudioPlayback';
import { formatPlaybackTime } from '../../utils/formatMedia';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';

interface PlaybackControlsProps {
  state: LoadedPlaybackState;
  onToggle: () => void;
}

const TOGGLE_BUTTONS = {
  playing: { icon: 'pause', label: 'Pause' },
  paused: { icon: 'play', label: 'Play' },
  ended: { icon: 'replay', label: 'Play again' },
} as const;

const TIME_TEXT_PROPS = {
  variant: 'caption',
  color: 'textMuted',
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
} as const;

export function PlaybackControls({
  state,
  onToggle,
}: PlaybackControlsProps): ReactElement {
  const { colors } = useTheme();
  const positionSeconds = usePlaybackPosition(state);
  const { durationSeconds } = state.clip;
  return (
    <View style={styles.row}>
      <IconButton
        {...TOGGLE_BUTTONS[state.status]}
        color="onPrimary"
        onPress={onToggle}
        style={[styles.toggle, { backgroundColor: colors.primary }]}
      />
      <AppText {...TIME_TEXT_PROPS} style={styles.time}>
        {formatPlaybackTime(positionSeconds)}
      </AppText>
      <View style={styles.progress}>
        <ProgressBar
          label="Playback progress"
          fraction={
            durationSeconds > 0
              ? Math.min(1, positionSeconds / durationSeconds)
              : 0
          }
        />
      </View>
      <AppText {...TIME_TEXT_PROPS} style={styles.time}>
        {formatPlaybackTime(durationSeconds)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  toggle: { borderRadius: RADIUS.pill },
  time: { fontVariant: ['tabular-nums'] },
  progress: { flex: 1 },
});
