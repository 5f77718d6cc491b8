import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon?: IconName;
  /** One or two letters, in place of an icon. */
  initials?: string;
  tone?: 'primary' | 'danger';
  size?: number;
}

export function IconTile({
  icon,
  initials,
  tone = 'primary',
  size = 40,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor =
    tone === 'danger' ? colors.dangerTint : colors.primaryTint;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor }]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
      ) : (
        <AppText variant="labelStrong" color={tone} allowFontScaling={false}>
          {initials}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
