import { GRADIENTS, type Gradient } from '../constants/gradients';
import { hashText } from './hash';

const GRADIENT_LIST: Gradient[] = Object.values(GRADIENTS);

/** Returns the gradient that the quote has on cards, Today and the widget. */
export function getQuoteGradient(quoteId: string): Gradient {
  const hash = parseInt(hashText(quoteId).slice(-8, -2), 16);
  return GRADIENT_LIST[hash % GRADIENT_LIST.length] ?? GRADIENTS.indigo;
}
