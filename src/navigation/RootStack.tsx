import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DetailScreen } from '../screens/DetailScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { FacetQuotesScreen } from '../screens/FacetQuotesScreen';
import { FrameScreen } from '../screens/FrameScreen';
import { ImageBuilderScreen } from '../screens/ImageBuilderScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ServiceSettingsScreen } from '../screens/ServiceSettingsScreen';
import { WidgetSettingsScreen } from '../screens/WidgetSettingsScreen';
import type { RootStackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

/** Without an animation the stack hides the previous screen, whose list then loses its scroll offset. */
const NO_TRANSITION: StackNavigationOptions = {
  animation: 'none',
  detachPreviousScreen: false,
};

/** Metro inlines each import where it is used, so `getComponent` loads a screen when it first opens. */
export function RootStack(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: styles.card,
    ...(isMotionReduced && NO_TRANSITION),
  };
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Detail" getComponent={() => DetailScreen} />
      <Stack.Screen name="Editor" getComponent={() => EditorScreen} />
      <Stack.Screen name="FacetQuotes" getComponent={() => FacetQuotesScreen} />
      <Stack.Screen
        name="ImageBuilder"
        getComponent={() => ImageBuilderScreen}
      />
      <Stack.Screen
        name="Frame"
        getComponent={() => FrameScreen}
        options={{ ...NO_TRANSITION, gestureEnabled: false }}
      />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="Export" getComponent={() => ExportScreen} />
      <Stack.Screen
        name="WidgetSettings"
        getComponent={() => WidgetSettingsScreen}
      />
      <Stack.Screen
        name="ServiceSettings"
        getComponent={() => ServiceSettingsScreen}
      />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
