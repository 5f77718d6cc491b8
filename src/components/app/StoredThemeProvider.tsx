import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { useSetting } from '../../hooks/useSetting';
import { THEME_SETTING } from '../../services/appearance';

export function StoredThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { systemAppearance } = useServices();
  const preference = useSetting(THEME_SETTING).value;
  useEffect(() => {
    systemAppearance.setTheme(preference);
  }, [systemAppearance, preference]);
  return <ThemeProvider preference={preference}>{children}</ThemeProvider>;
}
