import { type ReactElement, useState } from 'react';
import { pickFile } from '../browser/transfer';
import type { PreviewControls } from '../controls';
import { FAILURE_MODES, type FailureMode } from '../fakeServer/protocol';
import type { DeviceSettings } from './deviceSettings';
import { Icon } from './Icon';
import { PanelSection } from './PanelSection';
import { WidgetSection } from './WidgetSection';

const SWITCHES = [
  { key: 'isSideways', label: 'Turn sideways', icon: 'phone-rotate-landscape' },
  { key: 'isRotationLocked', label: 'Rotation lock', icon: 'lock-reset' },
  { key: 'isDark', label: 'Dark mode', icon: 'weather-night' },
  { key: 'isLargeText', label: '200% text', icon: 'format-size' },
  { key: 'isOffline', label: 'Offline', icon: 'airplane' },
  {
    key: 'isPhotoPermissionDenied',
    label: 'Deny photos',
    icon: 'image-off-outline',
  },
] as const;

const FAILURE_LABELS: Record<FailureMode, string> = {
  unauthorized: '401 Unauthorized',
  rateLimited: '429 Too many requests',
  timeout: 'Timeout',
  noCredit: 'No credit',
  forbidden: '403 Forbidden',
  notFound: '404 Not found',
  serverError: 'Server error',
  htmlPage: 'HTML page',
  emptyReply: 'Empty reply',
  truncatedReply: 'Truncated reply',
  connectionReset: 'Connection reset',
};

interface DevPanelProps {
  controls: PreviewControls;
  settings: DeviceSettings;
  onSettingsChange(change: Partial<DeviceSettings>): void;
  onRelaunch(): void;
}

function describeAddedQuotes(quoteIds: string[]): string {
  return `Quotes added: ${quoteIds.length.toLocaleString('en-US')}`;
}

export function DevPanel({
  controls,
  settings,
  onSettingsChange,
  onRelaunch,
}: DevPanelProps): ReactElement {
  const [sharedText, setSharedText] = useState(
    '“Brevity is the soul of wit.” — William Shakespeare',
  );

  async function loadSampleLibrary(): Promise<string> {
    return describeAddedQuotes(await controls.loadSampleLibrary());
  }

  async function loadJsonFile(): Promise<string | void> {
    const file = await pickFile('.json');
    if (file) {
      return describeAddedQuotes(
        await controls.addQuotes(JSON.parse(await file.text())),
      );
    }
  }

  async function resetApp(): Promise<void> {
    await controls.eraseData();
    onRelaunch();
  }

  async function installTestKeys(): Promise<string> {
    await controls.installTestKeys();
    return 'AI, speech and photos now use the fake server.';
  }

  async function sendFile(): Promise<void> {
    const file = await pickFile();
    if (file) {
      await controls.sendFile(
        file.name,
        new Uint8Array(await file.arrayBuffer()),
      );
    }
  }

  return (
    <>
      <PanelSection
        title="Library"
        actions={[
          { label: 'Load samples', icon: 'bookshelf', run: loadSampleLibrary },
          { label: 'Load JSON', icon: 'code-json', run: loadJsonFile },
          {
            label: 'Reset',
            icon: 'delete-outline',
            isDestructive: true,
            run: resetApp,
          },
        ]}
      />
      <PanelSection title="Device">
        <div className="switches">
          {SWITCHES.map(({ key, label, icon }) => (
            <label key={key}>
              <Icon name={icon} />
              {label}
              <input
                type="checkbox"
                role="switch"
                checked={settings[key]}
                onChange={event =>
                  onSettingsChange({ [key]: event.target.checked })
                }
              />
            </label>
          ))}
        </div>
      </PanelSection>
      <WidgetSection controls={controls} />
      <PanelSection
        title="Services"
        actions={[
          { label: 'Use test keys', icon: 'key-outline', run: installTestKeys },
        ]}
      >
        <select
          aria-label="Service replies"
          value={settings.serviceFailure ?? ''}
          onChange={event =>
            onSettingsChange({
              serviceFailure:
                FAILURE_MODES.find(mode => mode === event.target.value) ?? null,
            })
          }
        >
          <option value="">Normal replies</option>
          {FAILURE_MODES.map(mode => (
            <option key={mode} value={mode}>
              {FAILURE_LABELS[mode]}
            </option>
          ))}
        </select>
      </PanelSection>
      <PanelSection
        title="From another app"
        actions={[
          {
            label: 'Send text',
            icon: 'send-outline',
            run: () => controls.sendText(sharedText),
          },
          { label: 'Send file', icon: 'file-send-outline', run: sendFile },
        ]}
      >
        <textarea
          aria-label="Text to send"
          rows={2}
          value={sharedText}
          onChange={event => setSharedText(event.target.value)}
        />
      </PanelSection>
    </>
  );
}
