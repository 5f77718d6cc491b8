import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScreenHeader } from '../common/ScreenHeader';

interface ImportLayoutProps {
  children: ReactNode;
  /** The buttons of the fixed footer. */
  actions?: ReactNode;
}

/** The frame that every step of an import shares. */
export function ImportLayout({
  children,
  actions,
}: ImportLayoutProps): ReactElement {
  return (
    <Screen footer={actions ? <ScreenFooter>{actions}</ScreenFooter> : null}>
      <ScreenHeader title="Import" leading="close" />
      {children}
    </Screen>
  );
}
