import {
  type ReactElement,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import type { PreviewControls } from '../controls';
import type { DeviceSettings } from './deviceSettings';
import { Icon } from './Icon';
import './phoneFrame.css';

const SHORT_SIDE = 390;
const LONG_SIDE = 844;
/** The bezel and a margin, on both sides. */
const FRAME_PADDING = 56;

interface PhoneFrameProps {
  controls: PreviewControls | undefined;
  settings: DeviceSettings;
}

const subscribeToNothing = () => () => {};

export function PhoneFrame({
  controls,
  settings,
}: PhoneFrameProps): ReactElement {
  const controller = controls?.dependencies.orientationController;
  const orientation = useSyncExternalStore(
    controller?.subscribeToInterfaceOrientation ?? subscribeToNothing,
    () => controller?.getInterfaceOrientation() ?? 'portrait',
  );
  const [width, height] =
    orientation === 'portrait'
      ? [SHORT_SIDE, LONG_SIDE]
      : [LONG_SIDE, SHORT_SIDE];

  const stageRef = useRef<HTMLElement>(null);
  const [scale, setScale] = useState(1);
  useEffect(() => {
    const stage = stageRef.current as HTMLElement;
    const observer = new ResizeObserver(() =>
      setScale(
        Math.min(
          1,
          stage.clientWidth / (width + FRAME_PADDING),
          stage.clientHeight / (height + FRAME_PADDING),
        ),
      ),
    );
    observer.observe(stage);
    return () => observer.disconnect();
  }, [width, height]);

  const frameStyle = {
    width,
    height,
    colorScheme: settings.isDark ? 'dark' : 'light',
  };
  return (
    <main className="stage" ref={stageRef}>
      <div className={`phone ${orientation}`} style={{ scale }}>
        <iframe
          title="Epigraph"
          src="?view=device"
          allow="clipboard-read; clipboard-write"
          style={frameStyle}
        />
        <div className="status-bar" aria-hidden>
          <span>9:41</span>
          <span>
            {settings.isRotationLocked && <Icon name="lock-reset" />}
            <Icon name={settings.isOffline ? 'airplane' : 'wifi'} />
            <Icon name="battery" />
          </span>
        </div>
        <div className="camera" />
        <div className="home-indicator" />
      </div>
    </main>
  );
}
