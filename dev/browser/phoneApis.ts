import { AccessibilityInfo, BackHandler } from 'react-native';

/** Completes the React Native APIs that react-native-web omits or answers unlike a phone. */
export function installPhoneApis(): void {
  // react-native-web always reports a screen reader.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
  // These act on parts of a phone that a browser lacks: the screen reader's cursor and the back button.
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  BackHandler.addEventListener = () => ({ remove() {} });
}
