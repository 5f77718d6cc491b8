import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  ConfirmContext,
  type ConfirmOptions,
  type RequestConfirmation,
} from '../../context/ConfirmContext';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    options =>
      new Promise(resolve => {
        setRequest(previousRequest => {
          previousRequest?.resolve(false);
          return { options, resolve };
        });
      }),
    [],
  );

  function handleAnswer(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext.Provider value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmDialog {...request.options} onAnswer={handleAnswer} />
      )}
    </ConfirmContext.Provider>
  );
}
