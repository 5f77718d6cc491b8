import type { Page } from '@playwright/test';
import type { PreviewControls } from '../../dev/controls';
import type { Orientation } from '../../src/platform/system';
import { orientSize, SCREEN_SIZES } from './screenSizes';

const LAUNCH_TIMEOUT_MS = 60_000;
const IDLE_DURATION_MS = 250;
const IDLE_TIMEOUT_MS = 3000;

type ControlName = Exclude<
  keyof PreviewControls,
  'dependencies' | 'getContext'
>;

/** The methods of `PreviewControls`, called from the test process. */
type RemoteControls = {
  [Name in ControlName]: (
    ...parameters: Parameters<PreviewControls[Name]>
  ) => Promise<Awaited<ReturnType<PreviewControls[Name]>>>;
};

export interface OpenOptions {
  library?: 'empty' | 'sample';
  /** The `epigraph://` URL that launches the app. */
  link?: string;
}

/** The app on an emulated phone. The viewport follows the orientation of the interface. */
export interface PreviewApp {
  controls: RemoteControls;
  /** Launches the app, and returns the ids of the quotes that it added. A second call relaunches it. */
  open(options?: OpenOptions): Promise<string[]>;
  /** Waits until animations and rendering pause, or for 3 seconds if they do not. */
  waitUntilIdle(): Promise<void>;
}

declare global {
  interface Window {
    orientViewport(orientation: Orientation): Promise<void>;
  }
}

function createRemoteControls(page: Page): RemoteControls {
  return new Proxy({} as RemoteControls, {
    get:
      (_target, name: ControlName) =>
      (...parameters: unknown[]) =>
        page.evaluate(
          call =>
            Reflect.apply(window.preview[call.name], null, call.parameters),
          { name, parameters },
        ),
  });
}

async function followInterfaceOrientation(page: Page): Promise<void> {
  await page.exposeFunction('orientViewport', (orientation: Orientation) =>
    page.setViewportSize(
      orientSize(page.viewportSize() ?? SCREEN_SIZES.phone, orientation),
    ),
  );
  await page.addInitScript(() => {
    window.addEventListener('previewstart', () => {
      window.preview?.dependencies.orientationController.subscribeToInterfaceOrientation(
        window.orientViewport,
      );
    });
  });
}

function waitUntilIdle(page: Page): Promise<void> {
  return page.evaluate(
    async ({ idleDurationMs, timeoutMs }) => {
      const startTime = performance.now();
      let changeTime = startTime;
      const observer = new MutationObserver(() => {
        changeTime = performance.now();
      });
      observer.observe(document.body, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });
      // A busy main thread delays rendering, so elapsed time alone does not prove that it is idle.
      for (
        let frameCount = 0;
        (frameCount < 5 || performance.now() - changeTime < idleDurationMs) &&
        performance.now() - startTime < timeoutMs;
        frameCount += 1
      ) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    { idleDurationMs: IDLE_DURATION_MS, timeoutMs: IDLE_TIMEOUT_MS },
  );
}

/** Resolves once the database is open. An uncaught error rejects at once, without the timeout. */
function launchApp(page: Page, url: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    page.once('pageerror', reject);
    page
      .goto(url)
      .then(() =>
        page.waitForFunction(
          () => window.preview?.getContext().then(() => true),
          null,
          { timeout: LAUNCH_TIMEOUT_MS },
        ),
      )
      .then(resolve, reject);
  });
}

export async function createPreviewApp(page: Page): Promise<PreviewApp> {
  await followInterfaceOrientation(page);
  const controls = createRemoteControls(page);
  return {
    controls,
    async open({ library = 'empty', link } = {}) {
      const query = new URLSearchParams({
        view: 'device',
        ...(link && { link }),
      });
      await launchApp(page, `/?${query}`);
      return library === 'sample' ? controls.loadSampleLibrary() : [];
    },
    waitUntilIdle: () => waitUntilIdle(page),
  };
}
