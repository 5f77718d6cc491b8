import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: 'primary' | 'danger';
  /** Replaces the icon. */
  illustration?: ReactNode;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the space that it is given, and scrolls when that is too small. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {illustration ?? (icon && <IconTile icon={icon} tone={tone} size={64} />)}
      <AppText
        role="heading"
        variant="title"
        style={[styles.text, styles.title]}
      >
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" style={styles.text}>
          {message}
        </AppText>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  title: { marginTop: SPACING.sm },
  actions: {
    width: '100%',
    maxWidth: 310,
    gap: SPACING.sm,
    marginTop: SPACING.md,
  },
});
