import type { NavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from '../types/navigation';

export type RootNavigationRef = NavigationContainerRef<RootStackParamList>;
