import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface EditorNoticeProps {
  icon: IconName;
  message: string;
  action?: ReactElement;
}

export function EditorNotice({
  icon,
  message,
  action,
}: EditorNoticeProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  return (
    <View
      style={[
        styles.notice,
        !isLargeText && styles.row,
        { backgroundColor: colors.primaryTint },
      ]}
    >
      {!isLargeText && <Icon name={icon} size={20} color="primary" />}
      <AppText
        role="status"
        variant="label"
        style={[styles.message, !isLargeText && styles.rowMessage]}
      >
        {message}
      </AppText>
      {action && (
        <View style={isLargeText && styles.stackedAction}>{action}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { paddingVertical: SPACING.sm },
  stackedAction: { marginLeft: -SPACING.sm },
  rowMessage: { flex: 1 },
});
