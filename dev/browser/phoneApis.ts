import { AccessibilityInfo, BackHandler } from 'react-native';

const FOCUSABLE_SELECTOR = 'button, input, textarea, [tabindex="0"]';

/** Completes the React Native APIs that react-native-web omits or answers unlike a phone. */
export function installPhoneApis(): void {
  // react-native-web always reports a screen reader.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
  // These act on parts of a phone that a browser lacks: the screen reader's cursor and the back button.
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  BackHandler.addEventListener = () => ({ remove() {} });
  new MutationObserver(updateInertViews).observe(document.body, {
    attributeFilter: ['aria-hidden'],
    subtree: true,
  });
}

/** On a phone, nothing inside an `aria-hidden` view takes focus. In a browser that needs `inert`. */
function updateInertViews(mutations: MutationRecord[]): void {
  for (const { target } of mutations) {
    const view = target as HTMLElement;
    view.inert =
      view.ariaHidden === 'true' &&
      view.querySelector(FOCUSABLE_SELECTOR) !== null;
  }
}
