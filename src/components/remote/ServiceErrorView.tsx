import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isServiceError, type ServiceErrorKind } from '../../api/serviceError';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { KeystoreError } from '../../services/remote/keyStore';
import type { ServiceKind } from '../../types/remote';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ServiceErrorMessage } from './ServiceErrorMessage';

interface ServiceErrorViewProps {
  /** With a service, an error that its settings can fix also offers Open Settings. */
  service?: ServiceKind;
  error: unknown;
  onRetry: () => void;
  /** Called before the settings open, so that a sheet around this view can close. */
  onOpenSettings?: () => void;
  /** A control at the end of the message. */
  accessory?: ReactNode;
}

const SETTINGS_ERROR_KINDS: ServiceErrorKind[] = [
  'badRequest',
  'connectionFailed',
  'htmlPage',
  'invalidReply',
  'keyRejected',
  'missingKey',
  'modelNotFound',
  'notFound',
  'redirected',
];

export function ServiceErrorView({
  service,
  error,
  onRetry,
  onOpenSettings,
  accessory,
}: ServiceErrorViewProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const isSettingsError =
    error instanceof KeystoreError ||
    isServiceError(error, ...SETTINGS_ERROR_KINDS);
  return (
    <View style={styles.view}>
      <View style={[styles.notice, { backgroundColor: colors.surfaceMuted }]}>
        <View style={styles.message}>
          <ServiceErrorMessage error={error} />
        </View>
        {accessory}
      </View>
      <ButtonRow>
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          onPress={onRetry}
        />
        {service && isSettingsError && (
          <Button
            label="Open Settings"
            onPress={() => {
              onOpenSettings?.();
              navigation.navigate('ServiceSettings', { service });
            }}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { gap: SPACING.sm },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, padding: SPACING.md },
});
