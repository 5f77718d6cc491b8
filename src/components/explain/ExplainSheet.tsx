import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { showToast } from '../../context/toast';
import { useExplanation } from '../../hooks/useExplanation';
import type { Quote } from '../../types/quote';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Sheet } from '../common/Sheet';
import { MissingKeySheet } from '../remote/MissingKeySheet';
import { ServiceErrorView } from '../remote/ServiceErrorView';
import { ExplanationPlaceholder } from './ExplanationPlaceholder';
import { ExplanationText } from './ExplanationText';

interface ExplainSheetProps {
  quote: Quote;
  isOpen: boolean;
  onClose: () => void;
}

/** Shows the stored explanation, generates a first one, or asks for a key. */
export function ExplainSheet({
  quote,
  isOpen,
  onClose,
}: ExplainSheetProps): ReactElement {
  const { clipboard } = useServices();
  const {
    isLoaded,
    isKeyMissing,
    isGenerating,
    explanation,
    error,
    regenerate,
  } = useExplanation(quote, isOpen);
  const isVisible = isOpen && isLoaded;

  function copyText(text: string): void {
    clipboard.writeText(text);
    showToast('Explanation copied');
  }

  const errorView = error && (
    <ServiceErrorView
      service="ai"
      error={error}
      onRetry={regenerate}
      onOpenSettings={onClose}
    />
  );
  const actions = explanation && (
    <ButtonRow>
      <Button
        label="Regenerate"
        icon="refresh"
        variant="secondary"
        isLoading={isGenerating}
        onPress={regenerate}
      />
      <Button
        label="Copy"
        icon="content-copy"
        variant="secondary"
        onPress={() => copyText(explanation.text)}
      />
    </ButtonRow>
  );

  return (
    <>
      <MissingKeySheet
        service="ai"
        isOpen={isVisible && isKeyMissing}
        onClose={onClose}
      />
      <Sheet
        isOpen={isVisible && !isKeyMissing}
        onClose={onClose}
        title="Explanation"
        footer={explanation && (errorView ?? actions)}
      >
        {explanation ? (
          <ExplanationText explanation={explanation} quote={quote} />
        ) : (
          errorView ?? <ExplanationPlaceholder />
        )}
      </Sheet>
    </>
  );
}
