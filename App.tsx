import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppErrorBoundary } from './src/components/app/AppErrorBoundary';
import { StoredThemeProvider } from './src/components/app/StoredThemeProvider';
import { ServicesProvider } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { useAppStartup } from './src/hooks/useAppStartup';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { AppDependencies } from './src/platform/dependencies';
import { StartupScreen } from './src/screens/StartupScreen';
import type { ServiceContext } from './src/services/context';

interface AppProps {
  dependencies: AppDependencies;
  /** Called once the database is open. */
  onReady?: (context: ServiceContext) => void;
}

export function App({ dependencies, onReady }: AppProps): ReactElement {
  const startup = useAppStartup(dependencies);
  const session = startup.status === 'ready' ? startup.session : null;

  useEffect(() => {
    if (session) {
      onReady?.(session.context);
    }
  }, [session, onReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {session ? (
            <ServicesProvider {...session}>
              <StoredThemeProvider>
                <AppErrorBoundary>
                  <AppNavigator />
                </AppErrorBoundary>
              </StoredThemeProvider>
            </ServicesProvider>
          ) : (
            <ThemeProvider preference="system">
              <StartupScreen
                error={startup.status === 'error' ? startup.error : undefined}
                onRetry={startup.retry}
              />
            </ThemeProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
