import { type ReactElement, type ReactNode, useState } from 'react';
import { Icon, type IconName } from './Icon';

export interface PanelAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  /** A returned string is shown as the outcome. */
  run(): Promise<string | void> | string | void;
}

interface PanelSectionProps {
  title: string;
  actions?: PanelAction[];
  children?: ReactNode;
}

export function PanelSection({
  title,
  actions = [],
  children,
}: PanelSectionProps): ReactElement {
  const [isBusy, setIsBusy] = useState(false);
  const [outcome, setOutcome] = useState({ message: '', isError: false });

  async function runAction(action: PanelAction): Promise<void> {
    setIsBusy(true);
    setOutcome({ message: '', isError: false });
    try {
      setOutcome({ message: (await action.run()) ?? '', isError: false });
    } catch (error) {
      // An error from the app's window is not an instance of this window's Error.
      setOutcome({ message: (error as Error).message, isError: true });
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <section aria-label={title} aria-busy={isBusy}>
      <h2>{title}</h2>
      {children}
      <div className="actions">
        {actions.map(action => (
          <button
            key={action.label}
            className={action.isDestructive ? 'destructive' : undefined}
            disabled={isBusy}
            onClick={() => runAction(action)}
          >
            <Icon name={action.icon} />
            {action.label}
          </button>
        ))}
      </div>
      <p role="status" className={outcome.isError ? 'error' : undefined}>
        {outcome.message}
      </p>
    </section>
  );
}
