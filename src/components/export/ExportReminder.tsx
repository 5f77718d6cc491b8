import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast } from '../../context/toast';
import { useIsExportReminderDue } from '../../hooks/useBackupStatus';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { dismissExportReminder } from '../../services/export/backupStatus';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** Renders nothing until the reminder is due. */
export function ExportReminder(): ReactElement | null {
  const context = useServices();
  const navigation = useRootNavigation();
  if (!useIsExportReminderDue()) {
    return null;
  }
  return (
    <RowGroup style={styles.card}>
      <ListRow
        icon="tray-arrow-up"
        title="Back up your quotes"
        subtitle="They’re only on this phone."
        onPress={() => navigation.navigate('Export')}
        accessory={
          <IconButton
            icon="close"
            label="Dismiss backup reminder"
            size={20}
            color="textMuted"
            onPress={() => dismissExportReminder(context).catch(showErrorToast)}
          />
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.md,
    marginVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
});
