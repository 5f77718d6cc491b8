import type { ReactElement } from 'react';
import { LoadingState } from '../components/common/LoadingState';
import { Screen } from '../components/common/Screen';
import { ImageBuilder } from '../components/image/ImageBuilder';
import { UnavailableQuote } from '../components/quote/UnavailableQuote';
import { useQuote } from '../hooks/useQuotes';
import { useSetting } from '../hooks/useSetting';
import {
  createTemplateStyle,
  IMAGE_STYLE_SETTING,
} from '../services/image/imageStyle';
import type { RootScreenProps } from '../types/navigation';

export function ImageBuilderScreen({
  route,
}: RootScreenProps<'ImageBuilder'>): ReactElement {
  const result = useQuote(route.params.quoteId);
  const storedStyle = useSetting(IMAGE_STYLE_SETTING);
  const quote = result.data;
  if (!quote) {
    return <UnavailableQuote result={result} />;
  }
  if (!storedStyle.isLoaded) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <ImageBuilder
      quote={quote}
      initialStyle={
        storedStyle.value ?? createTemplateStyle('classic', quote.id)
      }
    />
  );
}
