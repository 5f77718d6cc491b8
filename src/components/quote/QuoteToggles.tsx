import type { ReactElement } from 'react';
import { useQuoteActions } from '../../hooks/useQuoteActions';
import type { Quote } from '../../types/quote';
import { IconButton } from '../common/IconButton';

interface QuoteToggleProps {
  quote: Quote;
  isOnGradient?: boolean;
  size?: number;
}

export function FavoriteToggle({
  quote,
  isOnGradient = false,
  size,
}: QuoteToggleProps): ReactElement {
  const { toggleFavorite } = useQuoteActions();
  const color = quote.isFavorite ? 'danger' : 'textMuted';
  return (
    <IconButton
      role="switch"
      label="Favorite"
      aria-checked={quote.isFavorite}
      icon={quote.isFavorite ? 'heart' : 'heart-outline'}
      color={isOnGradient ? 'onGradient' : color}
      size={size}
      onPress={() => toggleFavorite(quote)}
    />
  );
}

export function PinToggle({
  quote,
  isOnGradient = false,
  size,
}: QuoteToggleProps): ReactElement {
  const { togglePin } = useQuoteActions();
  const color = quote.isPinned ? 'primary' : 'textMuted';
  return (
    <IconButton
      role="switch"
      label="Pin"
      aria-checked={quote.isPinned}
      icon={quote.isPinned ? 'pin' : 'pin-outline'}
      color={isOnGradient ? 'onGradient' : color}
      size={size}
      onPress={() => togglePin(quote)}
    />
  );
}
