import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { showToast } from '../../context/toast';
import { formatQuoteAsText } from '../../formats/plainText';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Quote } from '../../types/quote';
import { IconButton } from '../common/IconButton';
import { MenuSheet, type MenuItem } from '../common/MenuSheet';
import { FavoriteToggle, PinToggle } from '../quote/QuoteToggles';

interface DetailToolbarProps {
  quote: Quote;
  onDelete: () => void;
}

export function DetailToolbar({
  quote,
  onDelete,
}: DetailToolbarProps): ReactElement {
  const { clipboard } = useServices();
  const navigation = useRootNavigation();
  const menu = useDisclosure();
  const quoteId = quote.id;

  function copyQuote(): void {
    clipboard.writeText(formatQuoteAsText(quote));
    showToast('Quote copied');
  }

  const menuItems: MenuItem[] = [
    { title: 'Copy', icon: 'content-copy', onPress: copyQuote },
    {
      title: 'Photo frame',
      icon: 'panorama-outline',
      onPress: () => navigation.navigate('Frame', { quoteId, trigger: 'menu' }),
    },
    {
      title: 'Delete',
      icon: 'trash-can-outline',
      tone: 'danger',
      onPress: onDelete,
    },
  ];

  return (
    <>
      <FavoriteToggle quote={quote} />
      <PinToggle quote={quote} />
      <IconButton
        icon="pencil-outline"
        label="Edit"
        color="textMuted"
        onPress={() => navigation.navigate('Editor', { quoteId })}
      />
      <IconButton
        icon="dots-vertical"
        label="More options"
        onPress={menu.open}
      />
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title="This quote"
        items={menuItems}
      />
    </>
  );
}
