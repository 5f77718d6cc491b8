const WEB_URL = /^https?:\/\/[^\s/?#]+\S*$/i;
const HOST_WITHOUT_SCHEME = /^(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}(?:[/?#]\S*)?$/u;

/** Returns the http or https address that `text` names, or null. No other scheme is ever opened. */
export function parseWebUrl(text: string): string | null {
  if (WEB_URL.test(text)) {
    // Android matches schemes case-sensitively.
    return text.replace(/^https?/i, scheme => scheme.toLowerCase());
  }
  return HOST_WITHOUT_SCHEME.test(text) ? `https://${text}` : null;
}
