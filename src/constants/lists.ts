/** For `maintainVisibleContentPosition`. FlashList's anchoring would keep a new first row above the viewport. */
export const NO_SCROLL_ANCHORING = { disabled: true };
