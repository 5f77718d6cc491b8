import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { OverlayHost } from '../components/app/OverlayHost';
import { useTheme } from '../context/ThemeContext';
import type { RootStackParamList } from '../types/navigation';
import { NavigationEffects } from './NavigationEffects';
import { RootStack } from './RootStack';

export function AppNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.surface,
      },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <OverlayHost>
        <RootStack />
        {isReady && <NavigationEffects navigationRef={navigationRef} />}
      </OverlayHost>
    </NavigationContainer>
  );
}
