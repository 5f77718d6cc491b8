import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RIGHT_TO_LEFT_TEXT } from '../../constants/theme';
import { isRightToLeft } from '../../utils/text';
import { AppText, type AppTextProps } from '../common/AppText';

interface QuoteTextProps extends Omit<AppTextProps, 'variant'> {
  text: string;
  /** `display` starts large and steps down as the text grows. */
  size?: 'row' | 'display';
}

/** Limits the phone's text size setting, so that a line still holds a few words. */
const MAX_DISPLAY_FONT_SIZE = 38;

const DISPLAY_STEPS = [
  { maxLength: 120, style: { fontSize: 28, lineHeight: 40 } },
  { maxLength: 260, style: { fontSize: 24, lineHeight: 35 } },
  { maxLength: 520, style: { fontSize: 21, lineHeight: 32 } },
  { maxLength: Infinity, style: { fontSize: 19, lineHeight: 30 } },
];

/** A quote in the book serif, aligned by its direction. `children` replaces the plain text, as for highlights. */
export function QuoteText({
  text,
  size = 'row',
  style,
  children,
  ...textProps
}: QuoteTextProps): ReactElement {
  const displayStep =
    size === 'display'
      ? DISPLAY_STEPS.find(step => text.length <= step.maxLength)
      : undefined;
  return (
    <AppText
      variant="quote"
      maxFontSizeMultiplier={
        displayStep && MAX_DISPLAY_FONT_SIZE / displayStep.style.fontSize
      }
      {...textProps}
      style={[
        displayStep?.style,
        isRightToLeft(text) && styles.rightToLeft,
        style,
      ]}
    >
      {children ?? text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  rightToLeft: RIGHT_TO_LEFT_TEXT,
});
