import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast } from '../../context/toast';
import { shareQuote, type ShareForm } from '../../services/shareQuote';
import type { Quote } from '../../types/quote';
import type { IconName } from '../common/Icon';
import { MenuSheet } from '../common/MenuSheet';

interface ShareQuoteSheetProps {
  quote: Quote;
  isOpen: boolean;
  onClose: () => void;
}

const SHARE_OPTIONS: {
  form: ShareForm;
  icon: IconName;
  title: string;
  subtitle: string;
}[] = [
  {
    form: 'text',
    icon: 'text',
    title: 'Share as text',
    subtitle: 'The quote, author and source. No notes.',
  },
  {
    form: 'bundle',
    icon: 'package-variant-closed',
    title: 'Share bundle',
    subtitle:
      'The text, plus a file that opens in Epigraph. The file includes your notes.',
  },
  {
    form: 'bundleFile',
    icon: 'file-outline',
    title: 'Share only the file',
    subtitle:
      'For apps that take a file or text, but not both. Includes your notes.',
  },
];

export function ShareQuoteSheet({
  quote,
  isOpen,
  onClose,
}: ShareQuoteSheetProps): ReactElement {
  const context = useServices();
  const items = SHARE_OPTIONS.map(({ form, ...row }) => ({
    ...row,
    onPress: () => shareQuote(context, quote, form).catch(showErrorToast),
  }));
  return (
    <MenuSheet isOpen={isOpen} onClose={onClose} title="Share" items={items} />
  );
}
