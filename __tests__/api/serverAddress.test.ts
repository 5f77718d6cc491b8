import fc from 'fast-check';
import { isSameOrigin, parseServerAddress } from '../../src/api/serverAddress';

describe('parseServerAddress', () => {
  test.each([
    ['spaces', '  https://ai.example.com /v1 \n'],
    ['a trailing slash', 'https://ai.example.com/v1//'],
    ['a missing scheme', 'ai.example.com/v1'],
    ['uppercase letters', 'HTTPS://AI.Example.com/v1'],
    ['the default port', 'https://ai.example.com:443/v1'],
    ['the chat endpoint', 'https://ai.example.com/v1/chat/completions'],
    ['the speech endpoint', 'https://ai.example.com/v1/audio/speech/'],
    ['the model endpoint', 'https://ai.example.com/v1/models'],
    ['a query', 'https://ai.example.com/v1/photos/random?client_id=abc#top'],
  ])('normalizes an address with %s', (_, input) => {
    expect(parseServerAddress(input)).toEqual({
      isValid: true,
      address: 'https://ai.example.com/v1',
    });
  });

  test.each([
    'http://localhost:11434/v1',
    'http://127.0.0.1:8080',
    'http://[::1]:8080',
    'http://10.0.0.2',
    'http://172.31.0.2',
    'http://192.168.1.20:8880/v1',
    'http://[fd12:3456::1]',
    'http://studio.local:1234',
  ])('accepts plain HTTP on the private host %s', address => {
    expect(parseServerAddress(address)).toEqual({ isValid: true, address });
  });

  test.each([
    'http://example.com',
    'http://203.0.113.7',
    'http://172.32.0.2',
    'http://[2001:db8::1]',
    'http://192.168.1.20.example.com',
    'http://localhost.example.com',
  ])('requires HTTPS on the public host %s', address => {
    expect(parseServerAddress(address)).toEqual({
      isValid: false,
      problem: 'insecure',
    });
  });

  test('uses HTTP for a private host without a scheme', () => {
    expect(parseServerAddress('192.168.1.20:11434/v1')).toEqual({
      isValid: true,
      address: 'http://192.168.1.20:11434/v1',
    });
  });

  test.each([
    '',
    'https://',
    'ftp://example.com',
    'file:///notes',
    'example.com:port',
  ])('rejects %j as invalid', input => {
    expect(parseServerAddress(input)).toEqual({
      isValid: false,
      problem: 'invalid',
    });
  });

  test('rejects credentials, which would be stored outside the keystore', () => {
    expect(parseServerAddress('https://me:secret@example.com')).toEqual({
      isValid: false,
      problem: 'hasCredentials',
    });
  });

  test('is idempotent', () => {
    const urls = fc.webUrl({
      validSchemes: ['https'],
      withQueryParameters: true,
    });
    fc.assert(
      fc.property(urls, url => {
        const result = parseServerAddress(url);
        fc.pre(result.isValid);
        expect(parseServerAddress(result.address)).toEqual(result);
      }),
      { seed: 1 },
    );
  });
});

describe('isSameOrigin', () => {
  test('ignores the path', () => {
    expect(isSameOrigin('https://example.com/a', 'https://example.com')).toBe(
      true,
    );
  });

  test.each([
    'http://example.com',
    'https://example.com:8443',
    'https://api.example.com',
    'https://example.com@example.org',
    'example.com',
  ])('distinguishes %s from https://example.com', url => {
    expect(isSameOrigin(url, 'https://example.com')).toBe(false);
  });
});
