import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { THEMES, type Theme } from '../constants/theme';
import type { ThemePreference } from '../types/theme';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

const ThemeContext = createContext<Theme>(THEMES.light);

export function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext.Provider value={THEMES[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext.Provider>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
