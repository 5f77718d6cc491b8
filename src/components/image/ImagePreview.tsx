import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { IMAGE_HEIGHTS, IMAGE_WIDTH } from '../../constants/imageOptions';
import { IMAGE_TEMPLATES } from '../../constants/imageTemplates';
import { SHADOWS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { FittedImage } from '../../types/image';
import { getExportScale } from './canvas/canvasMetrics';
import { ScaledCanvas } from './canvas/ScaledCanvas';

interface ImagePreviewProps {
  /** Null until the text has been fitted for the first time. */
  image: FittedImage | null;
  onPhotoError: () => void;
}

const CANVAS_RADIUS = 6;

function describeImage({ style, layout }: FittedImage): string {
  const { label } = IMAGE_TEMPLATES[style.templateId];
  const credit =
    style.background.kind === 'servicePhoto'
      ? `, photo by ${style.background.photographer}`
      : '';
  return `Preview, ${label} style, ${style.ratio}${credit}. ${layout.text}`;
}

/** Shows the canvas as large as the space that it is given allows. */
export function ImagePreview({
  image,
  onPhotoError,
}: ImagePreviewProps): ReactElement {
  const { colors } = useTheme();
  const [bounds, setBounds] = useState<LayoutRectangle | null>(null);
  return (
    <View
      testID="preview-stage"
      onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
      style={styles.stage}
    >
      {image && bounds && (
        <View
          accessible
          role="img"
          aria-label={describeImage(image)}
          style={[styles.frame, { borderColor: colors.border }]}
        >
          <ScaledCanvas
            testID="preview-canvas"
            image={image}
            scale={getExportScale()}
            displayWidth={Math.min(
              bounds.width,
              (bounds.height * IMAGE_WIDTH) / IMAGE_HEIGHTS[image.style.ratio],
            )}
            borderRadius={CANVAS_RADIUS}
            onPhotoError={onPhotoError}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.lg,
    marginBottom: 12,
  },
  frame: {
    position: 'absolute',
    borderWidth: 1,
    borderRadius: CANVAS_RADIUS + 1,
    boxShadow: SHADOWS.floating,
  },
});
