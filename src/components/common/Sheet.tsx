import { Portal } from '@gorhom/portal';
import { useEffect, useId, useRef, useState, type ReactElement } from 'react';
import { MOTION_DURATION_MS } from '../../constants/theme';
import { SheetPanel, type SheetProps } from './SheetPanel';

/**
 * A bottom sheet with a handle, a title and a close button. Its content mounts each time that it
 * opens, above the navigator, so keep the state of its text fields inside that content.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen } = props;
  // The portal host renders all open sheets as one array, so keys must differ between sheets.
  const sheetId = useId();
  // A new key for each opening, and null once the sheet has closed.
  const [panelKey, setPanelKey] = useState<number | null>(null);
  // While the sheet slides out, it keeps showing its last content.
  const lastOpenProps = useRef(props);

  useEffect(() => {
    if (isOpen) {
      lastOpenProps.current = props;
    }
  });

  useEffect(() => {
    if (isOpen) {
      setPanelKey(key => (key ?? 0) + 1);
      return undefined;
    }
    const timer = setTimeout(() => setPanelKey(null), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  if (panelKey === null) {
    return null;
  }
  return (
    <Portal>
      <SheetPanel
        key={`${sheetId}-${panelKey}`}
        {...(isOpen ? props : lastOpenProps.current)}
        isOpen={isOpen}
      />
    </Portal>
  );
}
