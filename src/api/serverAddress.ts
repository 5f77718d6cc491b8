import ipaddr from 'ipaddr.js';

export type AddressProblem = 'invalid' | 'insecure' | 'hasCredentials';

type ParsedServerAddress =
  | { isValid: true; address: string }
  | { isValid: false; problem: AddressProblem };

const SCHEME_PREFIX = /^[a-z][a-z\d+.-]*:\//i;
const ENDPOINT_SUFFIX =
  /(\/(chat\/completions|audio\/speech|audio\/voices|models|photos\/random)|\/)+$/;
const PRIVATE_IP_RANGES = ['loopback', 'private', 'uniqueLocal'];

/**
 * Normalizes `input` to a base URL without a trailing slash, query or endpoint path. A missing
 * scheme becomes http for a private host and https for any other.
 */
export function parseServerAddress(input: string): ParsedServerAddress {
  const text = input.replace(/\s/g, '');
  const hasScheme = SCHEME_PREFIX.test(text);
  const url = parseHttpUrl(hasScheme ? text : addDefaultScheme(text));
  if (!url) {
    return { isValid: false, problem: 'invalid' };
  }
  if (url.username || url.password) {
    return { isValid: false, problem: 'hasCredentials' };
  }
  if (!isSecureUrl(url)) {
    return { isValid: false, problem: 'insecure' };
  }
  const basePath = url.pathname.replace(ENDPOINT_SUFFIX, '');
  return { isValid: true, address: url.origin + basePath };
}

/** Returns null unless `text` is an absolute http or https URL. */
export function parseHttpUrl(text: string): URL | null {
  try {
    const url = new URL(text);
    return url.protocol === 'https:' || url.protocol === 'http:' ? url : null;
  } catch {
    return null;
  }
}

/** Reports whether `url` uses HTTPS, or is on loopback or a private network. */
export function isSecureUrl(url: URL): boolean {
  return url.protocol === 'https:' || isPrivateHost(url.hostname);
}

export function isSameOrigin(firstUrl: string, secondUrl: string): boolean {
  const origin = parseHttpUrl(firstUrl)?.origin;
  return origin !== undefined && origin === parseHttpUrl(secondUrl)?.origin;
}

function addDefaultScheme(text: string): string {
  const hostname = parseHttpUrl(`https://${text}`)?.hostname ?? '';
  return `${isPrivateHost(hostname) ? 'http' : 'https'}://${text}`;
}

function isPrivateHost(hostname: string): boolean {
  const host = hostname.replace(/^\[|\]$/g, '');
  if (ipaddr.isValid(host)) {
    return PRIVATE_IP_RANGES.includes(ipaddr.process(host).range());
  }
  return host === 'localhost' || host.endsWith('.local');
}
