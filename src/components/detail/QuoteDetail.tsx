import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useQuoteAudio } from '../../hooks/useQuoteAudio';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Quote } from '../../types/quote';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { ExplainSheet } from '../explain/ExplainSheet';
import { MiniPlayer } from '../listen/MiniPlayer';
import { ShareQuoteSheet } from '../share/ShareQuoteSheet';
import { UseInWidgetRow } from '../widget/UseInWidgetRow';
import { ActionTiles } from './ActionTiles';
import { DetailQuote } from './DetailQuote';
import { DetailToolbar } from './DetailToolbar';
import { NotesCard } from './NotesCard';
import { SourceRow, SourceUrlRow } from './SourceRows';

interface QuoteDetailProps {
  quote: Quote;
  onDelete: () => void;
}

export function QuoteDetail({
  quote,
  onDelete,
}: QuoteDetailProps): ReactElement {
  const navigation = useRootNavigation();
  const playback = useQuoteAudio(quote);
  const explainSheet = useDisclosure();
  const shareSheet = useDisclosure();
  const { source, notes } = quote;
  return (
    <Screen footer={<MiniPlayer playback={playback} />}>
      <ScreenHeader
        trailing={<DetailToolbar quote={quote} onDelete={onDelete} />}
      />
      <ScreenScrollView>
        <DetailQuote quote={quote} />
        <ActionTiles
          actions={[
            { label: 'Explain', icon: 'creation', onPress: explainSheet.open },
            {
              label: 'Listen',
              icon: 'volume-high',
              onPress: playback.togglePlayback,
            },
            {
              label: 'Make image',
              icon: 'image-outline',
              onPress: () =>
                navigation.navigate('ImageBuilder', { quoteId: quote.id }),
            },
            {
              label: 'Share',
              icon: 'share-variant-outline',
              onPress: shareSheet.open,
            },
          ]}
        />
        <RowGroup>
          {source && <SourceRow source={source} author={quote.author} />}
          {source?.url ? <SourceUrlRow url={source.url} /> : null}
          <UseInWidgetRow quote={quote} />
        </RowGroup>
        {notes !== null && <NotesCard notes={notes} />}
        <AppText variant="caption" color="textMuted" style={styles.date}>
          Added {format(quote.createdAt, 'MMMM d, yyyy')}
        </AppText>
      </ScreenScrollView>
      <ExplainSheet
        quote={quote}
        isOpen={explainSheet.isOpen}
        onClose={explainSheet.close}
      />
      <ShareQuoteSheet
        quote={quote}
        isOpen={shareSheet.isOpen}
        onClose={shareSheet.close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  date: { textAlign: 'center', marginTop: SPACING.xs },
});
