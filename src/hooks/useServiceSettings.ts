import {
  SERVICE_SETTINGS,
  type ServiceSettings,
} from '../services/remote/serviceSettings';
import type { ServiceKind } from '../types/remote';
import { useSetting } from './useSetting';

/** Returns null until the settings have loaded. */
export function useServiceSettings(
  service: ServiceKind,
): ServiceSettings | null {
  const { value, isLoaded } = useSetting(SERVICE_SETTINGS[service]);
  return isLoaded ? value : null;
}

/** Reports whether `service` has a key. */
export function useIsServiceReady(service: ServiceKind): boolean {
  const settings = useServiceSettings(service);
  return settings !== null && settings.keyStatus !== 'missing';
}
