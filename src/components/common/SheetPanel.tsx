import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type Text,
} from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COMPACT_FONT_SCALE,
  MOTION_DURATION_MS,
  RADIUS,
  SPACING,
} from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** `fit` is as tall as its content, which it pads and scrolls. `tall` fills the screen, and its content brings its own list. */
  size?: 'fit' | 'tall';
  /** Stays visible below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

const MAX_WIDTH = 600;
const TOP_MARGIN = SPACING.sm;
const HANDLE_HEIGHT = 24;
const TALL_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

export function SheetPanel({
  isOpen,
  onClose,
  title,
  size = 'fit',
  footer,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const sheetRef = useRef<BottomSheet>(null);
  const titleRef = useRef<Text>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      animatedIndex.value,
      [-1, 0],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));

  useEffect(() => {
    if (!isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.close();
    }
  }, [isOpen]);

  const isTall = size === 'tall';
  const topInset = insets.top + TOP_MARGIN;
  const maxHeight = height - topInset - HANDLE_HEIGHT - keyboardHeight;
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.md };
  const header = (
    <View style={styles.header}>
      <AppText
        ref={titleRef}
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
  const footerBar = footer ? <View style={styles.footer}>{footer}</View> : null;

  return (
    <Overlay
      isOpen={isOpen}
      onClose={onClose}
      role="dialog"
      label={title}
      titleRef={titleRef}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.backdrop },
          backdropStyle,
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.fill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        enableDynamicSizing={!isTall}
        enableContentPanningGesture={!isTall}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={topInset}
        onClose={isOpen ? onClose : undefined}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      >
        {isTall ? (
          <View style={[styles.fill, bottomPadding]}>
            {header}
            <View style={styles.fill}>{children}</View>
            {footerBar}
          </View>
        ) : (
          <BottomSheetView>
            <View style={[{ maxHeight }, bottomPadding]}>
              {header}
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
              {footerBar}
            </View>
          </BottomSheetView>
        )}
      </BottomSheet>
    </Overlay>
  );
}

function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: colors.border }]} />
    </View>
  );
}

function SheetBackground(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.background,
        { backgroundColor: colors.surface },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 36, height: 4, borderRadius: RADIUS.pill },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
  },
});
