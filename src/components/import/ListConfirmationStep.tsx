import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { NOT_A_BUNDLE_MESSAGE } from '../../formats/importErrors';
import type { ListConfirmationRequest } from '../../types/import';
import { formatCount } from '../../utils/format';
import { RowGroup } from '../common/RowGroup';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SectionHeader } from '../common/SectionHeader';
import { QuoteText } from '../quote/QuoteText';
import { DecisionButtons } from './DecisionButtons';
import { ImportLayout } from './ImportLayout';
import { StepIntro } from './StepIntro';

interface ListConfirmationStepProps {
  request: ListConfirmationRequest;
  onConfirm: () => void;
  onDiscard: () => void;
}

export function ListConfirmationStep({
  request: { entryCount, sampleEntries },
  onConfirm,
  onDiscard,
}: ListConfirmationStepProps): ReactElement {
  const quoteCountLabel = formatCount(entryCount, 'quote');
  return (
    <ImportLayout
      actions={
        <DecisionButtons
          acceptLabel="Read as a list"
          onAccept={onConfirm}
          onDiscard={onDiscard}
        />
      }
    >
      <ScreenScrollView tabIndex={0}>
        <StepIntro
          title={NOT_A_BUNDLE_MESSAGE}
          message={`It’s plain text without authors. If it’s a list, Epigraph can read it as ${quoteCountLabel}.`}
        />
        <View>
          <SectionHeader title="How it starts" />
          <RowGroup>
            {sampleEntries.map((text, index) => (
              <View key={index} style={styles.entry}>
                <QuoteText text={text} numberOfLines={4} />
              </View>
            ))}
          </RowGroup>
        </View>
      </ScreenScrollView>
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: SPACING.md },
});
