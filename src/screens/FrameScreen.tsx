import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { FrameMessage } from '../components/frame/FrameMessage';
import { SlideStack } from '../components/frame/SlideStack';
import { RADIUS, THEMES } from '../constants/theme';
import { useFrameLayout } from '../hooks/frame/useFrameLayout';
import { useKeepAwake } from '../hooks/frame/useKeepAwake';
import { useSlideshow } from '../hooks/frame/useSlideshow';
import { getFrameSource } from '../hooks/useFrameSource';
import type { FrameSource } from '../types/frame';
import type { RootScreenProps } from '../types/navigation';
import { getErrorMessage } from '../utils/errors';

export function FrameScreen({
  navigation,
  route,
}: RootScreenProps<'Frame'>): ReactElement {
  const [source] = useState<FrameSource>(() => {
    const { routes } = navigation.getState();
    return {
      ...getFrameSource(routes.filter(({ key }) => key !== route.key)),
      ...route.params,
    };
  });
  const isFocused = useIsFocused();
  const layout = useFrameLayout();
  const { slide, isLibraryEmpty, error, showNextSlide, reloadQuote } =
    useSlideshow(source, layout.area);
  const { top, right } = layout.controlInsets;

  useKeepAwake(isFocused && slide !== null);
  // The phone can turn while the Library's search field has focus.
  useEffect(() => Keyboard.dismiss(), []);

  function renderContent(): ReactElement | null {
    if (error !== null) {
      return (
        <FrameMessage
          layout={layout}
          icon="alert-circle-outline"
          title="Couldn’t load your quotes"
          message={getErrorMessage(error)}
          actionLabel="Retry"
          onAction={reloadQuote}
        />
      );
    }
    if (isLibraryEmpty) {
      return (
        <FrameMessage
          layout={layout}
          icon="panorama-outline"
          title="Nothing to frame yet"
          message="The quotes you save appear here, one after another."
          actionLabel="Add a quote"
          onAction={() => navigation.replace('Editor')}
        />
      );
    }
    return (
      slide && (
        <SlideStack slide={slide} layout={layout} onNext={showNextSlide} />
      )
    );
  }

  return (
    <View
      testID="frame"
      onAccessibilityEscape={navigation.goBack}
      style={styles.screen}
    >
      {isFocused && <StatusBar hidden />}
      {renderContent()}
      <IconButton
        icon="close"
        label="Close frame"
        color="onGradient"
        size={22}
        onPress={navigation.goBack}
        style={[styles.closeButton, { top, right }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: THEMES.dark.colors.background },
  closeButton: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.12)',
  },
});
