import { type ReactElement, useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';
import type { PreviewControls } from '../controls';
import { DevPanel } from './DevPanel';
import { applyDeviceSettings, DEFAULT_DEVICE_SETTINGS } from './deviceSettings';
import './panel.css';
import { PhoneFrame } from './PhoneFrame';

function PanelPage(): ReactElement {
  const [controls, setControls] = useState<PreviewControls>();
  const [settings, setSettings] = useState(DEFAULT_DEVICE_SETTINGS);

  // The app's window sends this event at each launch.
  useEffect(() => {
    const readControls = (): void => setControls(window.frames[0]?.preview);
    window.addEventListener('previewstart', readControls);
    return () => window.removeEventListener('previewstart', readControls);
  }, []);

  useEffect(() => {
    if (controls) {
      applyDeviceSettings(controls, settings);
    }
  }, [controls, settings]);

  return (
    <div className="panel-page">
      <PhoneFrame controls={controls} settings={settings} />
      <aside className="panel" aria-label="Dev panel">
        <header>
          <h1>Epigraph</h1>
          <a href="?view=app">Open without the frame</a>
        </header>
        {controls && (
          <DevPanel
            controls={controls}
            settings={settings}
            onSettingsChange={change => setSettings({ ...settings, ...change })}
            onRelaunch={() => window.frames[0]?.location.reload()}
          />
        )}
      </aside>
    </div>
  );
}

export function renderPanelPage(container: HTMLElement): void {
  createRoot(container).render(<PanelPage />);
}
