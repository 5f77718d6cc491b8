import type { RootNavigationRef } from './navigationRef';

export function useIncomingShares(_navigationRef: RootNavigationRef): void {}
