import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING, TYPOGRAPHY, type ColorName } from '../../constants/theme';
import { AppText, type AppTextProps } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconNoteProps extends AppTextProps {
  icon: IconName;
  iconColor?: ColorName;
}

/** A short text with an icon centered on its first line. */
export function IconNote({
  icon,
  color = 'textMuted',
  iconColor = color,
  variant = 'label',
  ...textProps
}: IconNoteProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const lineHeight =
    TYPOGRAPHY[variant].lineHeight *
    Math.min(fontScale, textProps.maxFontSizeMultiplier ?? fontScale);
  return (
    <View style={styles.note}>
      <View style={[styles.icon, { minHeight: lineHeight }]}>
        <Icon name={icon} size={20} color={iconColor} />
      </View>
      <AppText
        variant={variant}
        color={color}
        {...textProps}
        style={styles.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
