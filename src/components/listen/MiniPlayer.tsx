import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isServiceError } from '../../api/serviceError';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AudioPlayback } from '../../hooks/useAudioPlayback';
import { useIsServiceReady } from '../../hooks/useServiceSettings';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ScreenFooter } from '../common/ScreenFooter';
import { MissingKeySheet } from '../remote/MissingKeySheet';
import { ServiceErrorView } from '../remote/ServiceErrorView';
import { PlaybackControls } from './PlaybackControls';

interface MiniPlayerProps {
  playback: AudioPlayback;
}

const LOADING_MESSAGE = 'Preparing the audio…';

/** The footer of Listen. It takes no space while idle, and asks for a key when one is needed. */
export function MiniPlayer({ playback }: MiniPlayerProps): ReactElement {
  const { state, togglePlayback, stopPlayback } = playback;
  const hasKey = useIsServiceReady('speech');
  const isKeyMissing =
    state.status === 'failed' && isServiceError(state.error, 'missingKey');
  // Without a key, loading only reads the cache, and the bar would flash before the key sheet.
  const isHidden =
    state.status === 'idle' ||
    isKeyMissing ||
    (state.status === 'loading' && !hasKey);
  const closeButton = (
    <IconButton
      icon="close"
      label="Close player"
      color="textMuted"
      onPress={stopPlayback}
    />
  );
  return (
    <>
      {!isHidden && (
        <ScreenFooter>
          {state.status === 'failed' ? (
            <ServiceErrorView
              service="speech"
              error={state.error}
              onRetry={togglePlayback}
              accessory={closeButton}
            />
          ) : (
            <View style={styles.bar}>
              <View style={styles.content}>
                {'clip' in state ? (
                  <PlaybackControls state={state} onToggle={togglePlayback} />
                ) : (
                  <LoadingStatus />
                )}
              </View>
              {closeButton}
            </View>
          )}
        </ScreenFooter>
      )}
      <MissingKeySheet
        service="speech"
        isOpen={isKeyMissing}
        onClose={stopPlayback}
      />
    </>
  );
}

function LoadingStatus(): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(LOADING_MESSAGE);
  return (
    <View style={styles.status}>
      <View style={[styles.spinner, { backgroundColor: colors.primaryTint }]}>
        <ActivityIndicator aria-hidden color={colors.primary} />
      </View>
      <AppText
        variant="label"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.content}
      >
        {LOADING_MESSAGE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs, marginRight: -SPACING.sm },
  content: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  spinner: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
