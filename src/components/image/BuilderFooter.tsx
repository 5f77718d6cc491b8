import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MAX_CONTENT_WIDTH,
  RADIUS,
  SHADOWS,
  SPACING,
} from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { ExportAction } from '../../hooks/useImageExport';
import { Button } from '../common/Button';

interface BuilderFooterProps {
  /** The export in progress. */
  activeAction: ExportAction | null;
  isExportDisabled: boolean;
  onExport: (action: ExportAction) => void;
  /** The style controls, above the buttons. */
  children: ReactNode;
}

const VERTICAL_PADDING = 12;

export function BuilderFooter({
  activeAction,
  isExportDisabled,
  onExport,
  children,
}: BuilderFooterProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isDisabled = isExportDisabled || activeAction !== null;
  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          paddingBottom: bottom + VERTICAL_PADDING,
        },
      ]}
    >
      <View style={styles.column}>
        {children}
        <View style={styles.buttons}>
          <Button
            label="Save PNG"
            icon="tray-arrow-down"
            variant="secondary"
            isDisabled={isDisabled}
            isLoading={activeAction === 'save'}
            onPress={() => onExport('save')}
            style={styles.button}
          />
          <Button
            label="Share"
            icon="share-variant-outline"
            isDisabled={isDisabled}
            isLoading={activeAction === 'share'}
            onPress={() => onExport('share')}
            style={styles.button}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingTop: VERTICAL_PADDING,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: SHADOWS.segment,
  },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
  },
  buttons: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
