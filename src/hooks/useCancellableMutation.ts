import { useFocusEffect } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

export interface CancellableMutation<Variables, Result>
  extends Pick<
    UseMutationResult<Result, Error, Variables>,
    'data' | 'error' | 'status'
  > {
  /** Cancels the previous call, if it is pending, and starts another. */
  start: (variables: Variables) => void;
  /** Cancels the pending call and clears the result. */
  cancel: () => void;
}

/** A mutation for a network call. Leaving the screen cancels it. */
export function useCancellableMutation<Result, Variables = void>(
  operation: (variables: Variables, signal: AbortSignal) => Promise<Result>,
): CancellableMutation<Variables, Result> {
  const controllerRef = useRef<AbortController>(null);
  const { data, error, status, mutate, reset } = useMutation({
    mutationFn: (call: { variables: Variables; signal: AbortSignal }) =>
      operation(call.variables, call.signal),
  });

  const start = useCallback(
    (variables: Variables) => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      mutate({ variables, signal: controllerRef.current.signal });
    },
    [mutate],
  );

  const cancel = useCallback(() => {
    if (controllerRef.current) {
      controllerRef.current.abort();
      controllerRef.current = null;
      reset();
    }
  }, [reset]);

  useFocusEffect(useCallback(() => cancel, [cancel]));

  return { data, error, status, start, cancel };
}
