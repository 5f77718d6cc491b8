import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { PreviewApp } from './previewApp';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'menuitem',
  'option',
  'radio',
  'slider',
  'switch',
  'tab',
];
const CONTROL_SELECTOR = [
  'a[href], button, input, textarea',
  ...CONTROL_ROLES.map(role => `[role="${role}"]`),
].join(', ');

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // This rule is about scrolling with a keyboard. A phone's screen reader scrolls by itself.
    .disableRules('scrollable-region-focusable')
    // The default mode opens a second page, which only checks across frames need.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node =>
          `${id}: ${node.failureSummary} ${node.html.replace(
            / (class|style)="[^"]*"/g,
            '',
          )}`,
      ),
    );
}

/** Links inside a sentence are exempt, as in WCAG 2.5.5. */
function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(
            element =>
              element.checkVisibility({ visibilityProperty: true }) &&
              !element.closest('[aria-hidden="true"], [inert]') &&
              getComputedStyle(element).display !== 'inline' &&
              Math.min(element.offsetWidth, element.offsetHeight) < minSize,
          )
          .map(
            element =>
              `"${element.ariaLabel ?? element.textContent}" is ${
                element.offsetWidth
              }x${element.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** Checks what is on screen with axe in both themes, and checks the size of every control. */
export async function expectAccessible(
  page: Page,
  app: PreviewApp,
): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await app.waitUntilIdle();
    expect
      .soft(await findSeriousViolations(page), `axe, ${colorScheme} theme`)
      .toEqual([]);
  }
  expect.soft(await findSmallTargets(page), 'touch targets').toEqual([]);
}
