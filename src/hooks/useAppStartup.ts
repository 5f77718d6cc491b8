import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createQueryClient } from '../context/queryClient';
import type { AppDependencies } from '../platform/dependencies';
import { THEME_SETTING } from '../services/appearance';
import { openServiceContext, type ServiceContext } from '../services/context';
import { runStartupTasks } from '../services/startup';
import { createSettingQuery } from './useSetting';

export interface AppSession {
  context: ServiceContext;
  queryClient: QueryClient;
}

type StartupState =
  | { status: 'loading' }
  | { status: 'error'; error: unknown }
  | { status: 'ready'; session: AppSession };

/** Opens the database. `retry` tries again after a failure. */
export function useAppStartup(
  dependencies: AppDependencies,
): StartupState & { retry: () => void } {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const pendingSession = openSession(dependencies);
    pendingSession.then(
      session => setState({ status: 'ready', session }),
      error => setState({ status: 'error', error }),
    );
    return () => {
      pendingSession.then(closeSession, () => undefined);
    };
  }, [dependencies, attemptCount]);

  function retry(): void {
    setState({ status: 'loading' });
    setAttemptCount(count => count + 1);
  }

  return { ...state, retry };
}

async function openSession(dependencies: AppDependencies): Promise<AppSession> {
  const context = await openServiceContext(dependencies);
  const queryClient = createQueryClient(context);
  // The first frame must already have the stored theme.
  await queryClient.prefetchQuery(createSettingQuery(context, THEME_SETTING));
  runStartupTasks(context);
  return { context, queryClient };
}

function closeSession({ context, queryClient }: AppSession): Promise<void> {
  queryClient.clear();
  return context.database.destroy();
}
