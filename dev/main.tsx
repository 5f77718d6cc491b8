import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { ServiceContext } from '../src/services/context';
import './browser/app.css';
import { createBrowserDependencies } from './browser/createBrowserDependencies';
import { installFontScaling } from './browser/fontScale';
import { installPhoneApis } from './browser/phoneApis';
import { createPreviewControls } from './controls';

/** The preview's counterpart of index.js: renders App with the browser's stand-ins for the device. */
export function renderApp(
  container: HTMLElement,
  { isEmulatedDevice }: { isEmulatedDevice: boolean },
): void {
  document.documentElement.classList.toggle(
    'emulated-device',
    isEmulatedDevice,
  );
  installFontScaling();
  installPhoneApis();

  const dependencies = createBrowserDependencies(isEmulatedDevice);
  const root = createRoot(container);
  const contextPromise = new Promise<ServiceContext>(resolve => {
    root.render(<App dependencies={dependencies} onReady={resolve} />);
  });

  window.preview = createPreviewControls(dependencies, contextPromise);
  // The event reaches the dev panel through the parent window, which is this window outside a frame.
  window.parent.dispatchEvent(new Event('previewstart'));
}
