import type { Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { test } from '../support/fixtures';
import type { PreviewApp } from '../support/previewApp';
import { captureVariants } from './captureVariants';

interface SceneFixtures {
  page: Page;
  app: PreviewApp;
  expectedConsoleMessages: RegExp[];
}

/** `sceneAction` selects what happens once a scene's steps have run. */
export const sceneTest = test.extend<{
  sceneAction: 'capture' | 'checkAccessibility';
}>({
  sceneAction: ['capture', { option: true }],
});

/** Declares a state of the app. `runSteps` opens the app and brings it to that state. */
export function defineScene(
  name: string,
  runSteps: (fixtures: SceneFixtures) => Promise<unknown>,
): void {
  sceneTest(
    name,
    async ({ page, app, expectedConsoleMessages, sceneAction }) => {
      await runSteps({ page, app, expectedConsoleMessages });
      if (sceneAction === 'capture') {
        await captureVariants(page, app, name);
      } else {
        await expectAccessible(page, app);
      }
    },
  );
}
