import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GRADIENTS } from '../../constants/gradients';
import { COMPACT_FONT_SCALE, SPACING } from '../../constants/theme';
import type { FrameLayout } from '../../hooks/frame/useFrameLayout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { GradientFill } from '../common/GradientFill';
import { Icon, type IconName } from '../common/Icon';

interface FrameMessageProps {
  layout: FrameLayout;
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Takes the place of the slides when there is no quote to show. */
export function FrameMessage({
  layout: { margins },
  icon,
  title,
  message,
  actionLabel,
  onAction,
}: FrameMessageProps): ReactElement {
  return (
    <>
      <GradientFill gradient={GRADIENTS.indigo} />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: margins.left },
        ]}
      >
        <Icon name={icon} size={40} color="onGradient" />
        <AppText
          role="heading"
          variant="quote"
          color="onGradient"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.text, styles.title]}
        >
          {title}
        </AppText>
        <AppText
          color="onGradient"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.text}
        >
          {message}
        </AppText>
        <Button
          label={actionLabel}
          variant="secondary"
          onPress={onAction}
          style={styles.action}
        />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.lg,
  },
  text: { textAlign: 'center' },
  title: { fontSize: 28, lineHeight: 40 },
  action: { minWidth: 180, marginTop: SPACING.md },
});
