import type { ReactElement } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSetting } from '../../hooks/useSetting';
import { THEME_SETTING } from '../../services/appearance';
import { THEME_PREFERENCES, type ThemePreference } from '../../types/theme';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { MenuSheet, type MenuItem } from '../common/MenuSheet';

const THEME_OPTIONS: Record<
  ThemePreference,
  { title: string; icon: IconName }
> = {
  system: { title: 'Same as the phone', icon: 'cellphone' },
  light: { title: 'Light', icon: 'white-balance-sunny' },
  dark: { title: 'Dark', icon: 'weather-night' },
};

export function AppearanceRow(): ReactElement {
  const theme = useSetting(THEME_SETTING);
  const sheet = useDisclosure();
  const items = THEME_PREFERENCES.map(
    (preference): MenuItem => ({
      ...THEME_OPTIONS[preference],
      role: 'radio',
      isChecked: preference === theme.value,
      onPress: () => theme.setValue(preference),
    }),
  );
  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title="Appearance"
        subtitle={THEME_OPTIONS[theme.value].title}
        trailingIcon="chevron-right"
        onPress={sheet.open}
      />
      <MenuSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title="Appearance"
        items={items}
      />
    </>
  );
}
