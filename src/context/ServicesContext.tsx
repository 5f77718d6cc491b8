import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { ServiceContext } from '../services/context';

interface ServicesProviderProps {
  context: ServiceContext;
  queryClient: QueryClient;
  children: ReactNode;
}

const ServicesContext = createContext<ServiceContext | null>(null);

export function ServicesProvider({
  context,
  queryClient,
  children,
}: ServicesProviderProps): ReactElement {
  return (
    <ServicesContext.Provider value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext.Provider>
  );
}

/** Returns the context that service functions take, which also holds the device interfaces. */
export function useServices(): ServiceContext {
  const context = useContext(ServicesContext);
  if (context === null) {
    throw new Error('useServices requires a ServicesProvider.');
  }
  return context;
}
