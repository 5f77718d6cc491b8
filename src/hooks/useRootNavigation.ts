import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '../types/navigation';

/** Content of a sheet renders outside its screen, where only `navigate` and `goBack` exist. */
export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
