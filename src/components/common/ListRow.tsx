import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  icon?: IconName;
  initials?: string;
  tone?: 'primary' | 'danger';
  /** Limits the title and the subtitle. Without it they wrap in full. */
  numberOfLines?: number;
  onPress?: () => void;
  /** A `checkbox` or `radio` row shows and reports `isChecked`. */
  role?: 'button' | 'link' | 'checkbox' | 'radio';
  isChecked?: boolean;
  trailingIcon?: IconName;
  /** A second control, such as a menu button, outside the row's own touch target. */
  accessory?: ReactNode;
}

const CHECK_ICONS: Record<
  'checkbox' | 'radio',
  { checked: IconName; unchecked: IconName }
> = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
};

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  initials,
  tone = 'primary',
  numberOfLines,
  onPress,
  role = 'button',
  isChecked = false,
  trailingIcon,
  accessory,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const checkIcons =
    role === 'checkbox' || role === 'radio' ? CHECK_ICONS[role] : null;
  const content = (
    <>
      {!isLargeText && (icon || initials !== undefined) && (
        <IconTile icon={icon} initials={initials} tone={tone} />
      )}
      <View style={styles.texts}>
        <AppText
          variant="bodyMedium"
          color={tone === 'danger' ? 'danger' : 'text'}
          numberOfLines={numberOfLines}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color={subtitleColor}
            numberOfLines={numberOfLines}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {checkIcons && (
        <Icon
          name={isChecked ? checkIcons.checked : checkIcons.unchecked}
          color={isChecked ? 'primary' : 'textMuted'}
        />
      )}
      {trailingIcon && <Icon name={trailingIcon} size={22} color="textMuted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={role}
          aria-label={subtitle ? `${title}, ${subtitle}` : title}
          aria-checked={checkIcons ? isChecked : undefined}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 10,
  },
  texts: { flex: 1, paddingRight: SPACING.xs },
});
