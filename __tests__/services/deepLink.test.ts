import { parseDeepLink } from '../../src/services/widget/deepLink';

test('a quote URL names the Detail of that quote', () => {
  expect(parseDeepLink('epigraph://quote/abc-123')).toEqual({
    routeName: 'Detail',
    quoteId: 'abc-123',
  });
});

test('the new-quote URL names the Editor', () => {
  expect(parseDeepLink('epigraph://new')).toEqual({ routeName: 'Editor' });
});

test.each([
  null,
  'epigraph://',
  'epigraph://quote/',
  'epigraph://quote/a/b',
  'epigraph://newer',
  'other://quote/abc',
])('%s names no screen', url => {
  expect(parseDeepLink(url)).toBeNull();
});
