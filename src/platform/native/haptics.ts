import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticEffect, Haptics } from '../system';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  toggleOn: HapticFeedbackTypes.toggleOn,
  toggleOff: HapticFeedbackTypes.toggleOff,
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
};

export const haptics: Haptics = {
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
