import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { IMAGE_HEIGHTS, IMAGE_WIDTH } from '../../../constants/imageOptions';
import { IMAGE_TEMPLATES } from '../../../constants/imageTemplates';
import { getFontSize } from '../../../services/image/fontSizeSearch';
import { getTextColor } from '../../../services/image/textColor';
import { getTextAlign } from '../../../services/image/textLayout';
import type { FittedImage } from '../../../types/image';
import { CanvasBackground, type PhotoCallbacks } from './CanvasBackground';
import { PhotoCreditLabel } from './PhotoCreditLabel';
import { QuoteBlock } from './QuoteBlock';
import { TemplateArtwork } from './TemplateArtwork';

interface QuoteCanvasProps extends PhotoCallbacks {
  image: FittedImage;
  /** Layout units for each image pixel. It must be the scale at which the text was measured. */
  scale: number;
  testID?: string;
  onLayout?: () => void;
  ref?: Ref<View>;
}

/** Draws the image, for the preview, the thumbnails and the export alike. */
export function QuoteCanvas({
  image,
  scale,
  onPhotoLoad,
  onPhotoError,
  ...viewProps
}: QuoteCanvasProps): ReactElement {
  const { style, layout } = image;
  const { area } = layout;
  const imageHeight = IMAGE_HEIGHTS[style.ratio];
  const color = getTextColor(style);
  const textAlign = getTextAlign(style.alignment, layout.text);
  const { anchor } = IMAGE_TEMPLATES[style.templateId];
  return (
    <View
      {...viewProps}
      collapsable={false}
      style={[
        styles.canvas,
        { width: IMAGE_WIDTH * scale, height: imageHeight * scale },
      ]}
    >
      <CanvasBackground
        background={style.background}
        onPhotoLoad={onPhotoLoad}
        onPhotoError={onPhotoError}
      />
      <View style={[styles.overlay, { opacity: style.overlayPercent / 100 }]} />
      <TemplateArtwork
        templateId={style.templateId}
        area={area}
        imageHeight={imageHeight}
        scale={scale}
        color={color}
        textAlign={textAlign}
      />
      <View
        testID="text-area"
        style={[
          anchor === 'bottom' ? styles.bottomArea : styles.centeredArea,
          {
            left: area.left * scale,
            top: area.top * scale,
            width: area.width * scale,
            height: area.height * scale,
          },
        ]}
      >
        <QuoteBlock
          layout={layout}
          fontSize={getFontSize(image)}
          scale={scale}
          color={color}
          textAlign={textAlign}
        />
      </View>
      {style.background.kind === 'servicePhoto' && (
        <PhotoCreditLabel
          photographer={style.background.photographer}
          scale={scale}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden', backgroundColor: 'black' },
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: 'black' },
  centeredArea: { position: 'absolute', justifyContent: 'center' },
  bottomArea: { position: 'absolute', justifyContent: 'flex-end' },
});
