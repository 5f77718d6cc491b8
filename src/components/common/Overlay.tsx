import {
  useEffect,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  StyleSheet,
  View,
  type Text,
} from 'react-native';
import { MOTION_DURATION_MS } from '../../constants/theme';
import { useOverlayRegistration } from '../../context/OverlayContext';
import { useBackButton } from '../../hooks/useBackButton';

interface OverlayProps {
  isOpen: boolean;
  onClose: () => void;
  role: 'dialog' | 'alertdialog';
  label: string;
  /** Receives the screen reader's focus once the overlay has appeared. */
  titleRef: RefObject<Text | null>;
  children: ReactNode;
}

const moveScreenReaderFocus = Platform.select({
  native: (title: Text) =>
    AccessibilityInfo.sendAccessibilityEvent(title, 'focus'),
});

/** The modal behavior of sheets and dialogs: focus, Android's back button, and dismissing the keyboard. */
export function Overlay({
  isOpen,
  onClose,
  role,
  label,
  titleRef,
  children,
}: OverlayProps): ReactElement {
  const isTopmost = useOverlayRegistration(isOpen);
  useBackButton(isTopmost, onClose);

  // A passive effect could run after a field of the overlay has taken the focus, and would blur it.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    const timer = setTimeout(
      () => titleRef.current && moveScreenReaderFocus?.(titleRef.current),
      MOTION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [titleRef]);

  return (
    <View
      role={role}
      aria-label={label}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
});
