import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { showErrorToast } from '../../context/toast';
import { useBackgroundPhotos } from '../../hooks/useBackgroundPhotos';
import { useImageExport } from '../../hooks/useImageExport';
import { useImageStyle } from '../../hooks/useImageStyle';
import { useTextFit } from '../../hooks/useTextFit';
import { getSizePercent } from '../../services/image/fontSizeSearch';
import {
  applyBackground,
  createStoredStyle,
} from '../../services/image/imageStyle';
import { IMAGE_RATIOS, type ImageStyle } from '../../types/image';
import type { Quote } from '../../types/quote';
import { UserFacingError } from '../../utils/errors';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SegmentedControl } from '../common/SegmentedControl';
import { BuilderFooter } from './BuilderFooter';
import { getExportScale } from './canvas/canvasMetrics';
import { ExportCanvas } from './canvas/ExportCanvas';
import { TextFitProbe } from './canvas/TextFitProbe';
import { ControlPanel } from './controls/ControlPanel';
import { ImagePreview } from './ImagePreview';
import { PhotoServiceSheets } from './PhotoServiceSheets';

interface ImageBuilderProps {
  quote: Quote;
  initialStyle: ImageStyle;
}

const RATIO_SEGMENTS = IMAGE_RATIOS.map(ratio => ({
  value: ratio,
  label: ratio,
}));
/** On a shorter screen the ratio control moves into the header, to leave room for the canvas. */
const MIN_REGULAR_HEIGHT = 700;

export function ImageBuilder({
  quote,
  initialStyle,
}: ImageBuilderProps): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const [imageStyle, updateStyle] = useImageStyle(initialStyle, quote.id);
  const { image, measurement } = useTextFit(quote, imageStyle);
  const imageExport = useImageExport(measurement ? null : image, quote.author);
  const photos = useBackgroundPhotos(photo =>
    updateStyle(style => applyBackground(style, photo)),
  );

  function handlePhotoError(): void {
    imageExport.cancelExport();
    updateStyle(style => createStoredStyle(style, quote.id));
    showErrorToast(
      new UserFacingError('That photo couldn’t be opened. Try another one.'),
    );
  }

  const ratioControl = (
    <SegmentedControl
      label="Image shape"
      segments={RATIO_SEGMENTS}
      value={imageStyle.ratio}
      onChange={ratio => updateStyle(style => ({ ...style, ratio }))}
      style={isCompact ? styles.compactRatioControl : styles.ratioControl}
    />
  );
  const footer = (
    <BuilderFooter
      activeAction={imageExport.action}
      isExportDisabled={photos.isLoading}
      onExport={imageExport.startExport}
    >
      <ControlPanel
        quote={quote}
        imageStyle={imageStyle}
        sizePercent={image ? getSizePercent(image) : 100}
        photos={photos}
        onUpdate={updateStyle}
      />
    </BuilderFooter>
  );

  return (
    <View style={styles.root}>
      {measurement && (
        <TextFitProbe measurement={measurement} scale={getExportScale()} />
      )}
      {imageExport.image && (
        <ExportCanvas
          image={imageExport.image}
          onReady={imageExport.completeExport}
          onPhotoError={handlePhotoError}
        />
      )}
      <Screen footer={footer}>
        <ScreenHeader
          title="Make image"
          leading="close"
          trailing={isCompact && ratioControl}
        />
        <ImagePreview image={image} onPhotoError={handlePhotoError} />
        {!isCompact && ratioControl}
      </Screen>
      <PhotoServiceSheets photos={photos} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  ratioControl: { alignSelf: 'center', width: 228, marginBottom: 12 },
  // Without a width, Yoga gives a row of growing segments the whole header.
  compactRatioControl: { width: 148 },
});
