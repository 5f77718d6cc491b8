import type { ReactElement } from 'react';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface DecisionButtonsProps {
  acceptLabel: string;
  onAccept: () => void;
  onDiscard: () => void;
}

export function DecisionButtons({
  acceptLabel,
  onAccept,
  onDiscard,
}: DecisionButtonsProps): ReactElement {
  return (
    <ButtonRow>
      <Button label="Discard" variant="secondary" onPress={onDiscard} />
      <Button label={acceptLabel} onPress={onAccept} />
    </ButtonRow>
  );
}
