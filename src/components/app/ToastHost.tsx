import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOWS,
  SPACING,
} from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { ToastAction } from '../../context/toast';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

type ToastParams = ToastConfigParams<{ action?: ToastAction }>;

/** Clears the tab bar and the + button above it. */
const BOTTOM_OFFSET = 140;

const TOAST_CONFIG: ToastConfig = {
  info: renderToast,
  error: renderToast,
  // The library's type before the first toast.
  success: renderToast,
};

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={Math.max(
        bottom + BOTTOM_OFFSET,
        keyboardHeight + SPACING.md,
      )}
      // The library's own keyboard avoidance works only on iOS.
      avoidKeyboard={false}
      swipeable={false}
    />
  );
}

/** The library keeps a hidden toast mounted, where a screen reader could still press its action. */
function renderToast(params: ToastParams): ReactElement | null {
  return params.isVisible ? <ToastCard {...params} /> : null;
}

function ToastCard({
  type,
  text1,
  props: { action },
  hide,
}: ToastParams): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="alert"
      style={[styles.toast, { backgroundColor: colors.toast }]}
    >
      {type === 'error' && (
        <Icon name="alert-circle-outline" size={20} color="onToast" />
      )}
      <AppText variant="label" color="onToast" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="labelStrong" color="toastAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    width: '92%',
    maxWidth: 480,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
