import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { isPhotoBackground, type FittedImage } from '../../../types/image';
import { getExportScale } from './canvasMetrics';
import { QuoteCanvas } from './QuoteCanvas';

interface ExportCanvasProps {
  image: FittedImage;
  /** Called once, after layout and after the photo has loaded. */
  onReady: (canvas: View) => void;
  onPhotoError: () => void;
}

/** Draws the image at full size for capture. Render it behind an opaque sibling. */
export function ExportCanvas({
  image,
  onReady,
  onPhotoError,
}: ExportCanvasProps): ReactElement {
  const canvasRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isPhotoPending, setIsPhotoPending] = useState(
    isPhotoBackground(image.style.background),
  );
  const notifyReady = useEffectEvent(() => {
    if (canvasRef.current) {
      onReady(canvasRef.current);
    }
  });

  useEffect(() => {
    if (!isLaidOut || isPhotoPending) {
      return undefined;
    }
    // Native views mount on the frame after their layout event.
    const frameId = requestAnimationFrame(() => notifyReady());
    return () => cancelAnimationFrame(frameId);
  }, [isLaidOut, isPhotoPending]);

  return (
    <View aria-hidden style={styles.container}>
      <QuoteCanvas
        ref={canvasRef}
        testID="export-canvas"
        image={image}
        scale={getExportScale()}
        onLayout={() => setIsLaidOut(true)}
        onPhotoLoad={() => setIsPhotoPending(false)}
        onPhotoError={onPhotoError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
