import { Appearance } from 'react-native';
import type { SystemAppearance } from '../system';

export const systemAppearance: SystemAppearance = {
  setTheme: preference =>
    Appearance.setColorScheme(
      preference === 'system' ? 'unspecified' : preference,
    ),
};
