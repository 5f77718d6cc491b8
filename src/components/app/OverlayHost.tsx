import { PortalProvider } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  OverlayProvider,
  useHasOpenOverlay,
} from '../../context/OverlayContext';
import { ConfirmProvider } from './ConfirmProvider';
import { ToastHost } from './ToastHost';

/** Stacks sheets above `children`, dialogs above sheets, and toasts above all. */
export function OverlayHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <OverlayProvider>
      <ConfirmProvider>
        <PortalProvider>
          <BaseLayer>{children}</BaseLayer>
        </PortalProvider>
      </ConfirmProvider>
      <ToastHost />
    </OverlayProvider>
  );
}

/** Keeps a screen reader inside the open sheet or dialog. */
function BaseLayer({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      aria-hidden={useHasOpenOverlay()}
      collapsable={false}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
