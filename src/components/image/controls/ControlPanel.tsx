import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import type { BackgroundPhotos } from '../../../hooks/useBackgroundPhotos';
import type { UpdateImageStyle } from '../../../hooks/useImageStyle';
import {
  applyBackground,
  applyTemplate,
} from '../../../services/image/imageStyle';
import type { ImageStyle } from '../../../types/image';
import type { Quote } from '../../../types/quote';
import { SegmentedControl } from '../../common/SegmentedControl';
import { BackgroundControls } from './BackgroundControls';
import { LayoutControls } from './LayoutControls';
import { TemplateControls } from './TemplateControls';
import { TextControls } from './TextControls';

interface ControlPanelProps {
  quote: Quote;
  imageStyle: ImageStyle;
  sizePercent: number;
  photos: BackgroundPhotos;
  onUpdate: UpdateImageStyle;
}

const SECTIONS = [
  { value: 'style', label: 'Style' },
  { value: 'background', label: 'Background' },
  { value: 'text', label: 'Text' },
  { value: 'layout', label: 'Layout' },
] as const;

type Section = (typeof SECTIONS)[number]['value'];

export function ControlPanel({
  quote,
  imageStyle,
  sizePercent,
  photos,
  onUpdate,
}: ControlPanelProps): ReactElement {
  const [section, setSection] = useState<Section>('style');

  function handleChange(changes: Partial<ImageStyle>): void {
    onUpdate(style => ({ ...style, ...changes }));
  }

  return (
    <View style={styles.panel}>
      <SegmentedControl
        label="Controls"
        segments={SECTIONS}
        value={section}
        onChange={setSection}
        style={styles.sections}
      />
      <View style={styles.controls}>
        {section === 'style' && (
          <TemplateControls
            quote={quote}
            selectedId={imageStyle.templateId}
            onSelect={templateId =>
              onUpdate(style => applyTemplate(style, templateId, quote.id))
            }
          />
        )}
        {section === 'background' && (
          <BackgroundControls
            imageStyle={imageStyle}
            photos={photos}
            onSelect={background => {
              photos.cancelRequest();
              onUpdate(style => applyBackground(style, background));
            }}
            onChange={handleChange}
          />
        )}
        {section === 'text' && (
          <TextControls imageStyle={imageStyle} onChange={handleChange} />
        )}
        {section === 'layout' && (
          <LayoutControls
            imageStyle={imageStyle}
            quoteText={quote.text}
            sizePercent={sizePercent}
            onChange={handleChange}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  sections: { marginHorizontal: SPACING.md },
  // Every section has this height, so that the canvas keeps its size between them.
  controls: { minHeight: 106, justifyContent: 'space-evenly' },
});
