import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { COMPACT_FONT_SCALE, MAX_CONTENT_WIDTH } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import type { TabParamList } from '../types/navigation';

const TAB_ICONS: Record<
  keyof TabParamList,
  { selected: IconName; unselected: IconName }
> = {
  Library: {
    selected: 'book-open-page-variant',
    unselected: 'book-open-page-variant-outline',
  },
  Today: { selected: 'white-balance-sunny', unselected: 'weather-sunny' },
  Browse: { selected: 'shape', unselected: 'shape-outline' },
  Settings: { selected: 'cog', unselected: 'cog-outline' },
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const icons = TAB_ICONS[route.name as keyof TabParamList];
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                navigation.navigate(route.name);
              }}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? icons.selected : icons.unselected}
                color={color}
              />
              <AppText
                variant="small"
                color={color}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {route.name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 58,
  },
});
