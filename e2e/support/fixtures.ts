import { test as baseTest, expect } from '@playwright/test';
import { createPreviewApp, type PreviewApp } from './previewApp';

/** Messages that the browser or a library writes, and that do not apply to the phone. */
const PREVIEW_ONLY_MESSAGES = [
  // Chromium logs every failed request to the fake server, including those that the app handles.
  /^Failed to load resource: .*\/sessions\//,
  // React Navigation and the bottom sheet pass these to react-native-web.
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  // A test that emulates the reduce-motion setting gets this notice.
  /\[Reanimated\] Reduced motion setting is enabled/,
];

interface Fixtures {
  app: PreviewApp;
  /** A test adds the pattern of each console warning or error that it causes on purpose. */
  expectedConsoleMessages: RegExp[];
}

/** Every test fails on an uncaught error, and on an unexpected console warning or error. */
export const test = baseTest.extend<Fixtures>({
  app: async ({ page }, provide) => provide(await createPreviewApp(page)),
  expectedConsoleMessages: [
    async ({ page }, provide) => {
      const patterns = [...PREVIEW_ONLY_MESSAGES];
      const messages: string[] = [];
      page.on('pageerror', error =>
        messages.push(error.stack ?? error.message),
      );
      page.on('console', message => {
        if (['warning', 'error'].includes(message.type())) {
          messages.push(`${message.text()} (${message.location().url})`);
        }
      });

      await provide(patterns);

      const unexpectedMessages = messages.filter(
        message => !patterns.some(pattern => pattern.test(message)),
      );
      expect(unexpectedMessages, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
