import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '../../constants/theme';
import { AppText, type AppTextProps } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface IconNoteProps extends AppTextProps {
  icon: IconName;
  iconColor?: ColorName;
}

/** A short text with an icon before it. */
export function IconNote({
  icon,
  color = 'textMuted',
  iconColor = color,
  ...textProps
}: IconNoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={20} color={iconColor} />
      <AppText
        variant="label"
        color={color}
        {...textProps}
        style={styles.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  text: { flex: 1 },
});
