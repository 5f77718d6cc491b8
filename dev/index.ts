import { loadFonts } from './browser/fonts';

const MIN_PANEL_WINDOW_WIDTH = 900;

/** `?view=app` shows the app alone. `?view=device` adds a phone's safe areas and orientation. */
async function renderPage(): Promise<void> {
  const view = new URLSearchParams(location.search).get('view');
  const container = document.getElementById('root') as HTMLElement;
  const fontsLoaded = loadFonts();

  if (view === null && window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
    const { renderPanelPage } = await import('./panel/PanelPage');
    await fontsLoaded;
    renderPanelPage(container);
  } else {
    const { renderApp } = await import('./main');
    await fontsLoaded;
    renderApp(container, { isEmulatedDevice: view === 'device' });
  }
}

renderPage();
