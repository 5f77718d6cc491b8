import { useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import { QUERY_KEYS } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import { showErrorToast } from '../context/toast';
import type { ServiceContext } from '../services/context';
import { readSetting, writeSetting, type Setting } from '../services/settings';

interface SettingState<Value> {
  /** The default value until `isLoaded`. */
  value: Value;
  isLoaded: boolean;
  /** Shows the new value at once and stores it. A failure shows a toast and restores the stored value. */
  setValue: (value: Value) => void;
}

export function createSettingQuery<Value>(
  context: ServiceContext,
  setting: Setting<Value>,
): { queryKey: QueryKey; queryFn: () => Promise<Value> } {
  return {
    queryKey: QUERY_KEYS.setting(setting.key),
    queryFn: () => readSetting(context.database, setting),
  };
}

export function useSetting<Value>(
  setting: Setting<Value>,
): SettingState<Value> {
  const context = useServices();
  const queryClient = useQueryClient();
  const { data, isPending } = useQuery(createSettingQuery(context, setting));

  const setValue = useCallback(
    (value: Value) => {
      const queryKey = QUERY_KEYS.setting(setting.key);
      queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, value);
      writeSetting(context, setting, value).catch(error => {
        showErrorToast(error);
        queryClient.invalidateQueries({ queryKey });
      });
    },
    [context, queryClient, setting],
  );

  return {
    value: data === undefined ? setting.defaultValue : data,
    isLoaded: !isPending,
    setValue,
  };
}
