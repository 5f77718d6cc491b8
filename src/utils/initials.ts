const WORD_INITIAL = /(?:^|\s)[^\p{L}\p{N}\s]*([\p{L}\p{N}])/gu;

/** Returns the first letters of the first and last words: "Henry David Thoreau" gives "HT". */
export function getInitials(name: string): string {
  const initials = Array.from(name.matchAll(WORD_INITIAL), match => match[1]);
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}
