import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IMAGE_HEIGHTS, IMAGE_WIDTH } from '../../../constants/imageOptions';
import { IMAGE_TEMPLATES } from '../../../constants/imageTemplates';
import { COMPACT_FONT_SCALE } from '../../../constants/theme';
import { useTextFit } from '../../../hooks/useTextFit';
import { createTemplateStyle } from '../../../services/image/imageStyle';
import { IMAGE_TEMPLATE_IDS, type ImageTemplateId } from '../../../types/image';
import type { Quote } from '../../../types/quote';
import { collapseWhitespace, truncateText } from '../../../utils/text';
import { AppText } from '../../common/AppText';
import { Touchable } from '../../common/Touchable';
import { ScaledCanvas } from '../canvas/ScaledCanvas';
import { TextFitProbe } from '../canvas/TextFitProbe';
import { OptionStrip } from './OptionStrip';
import { SelectionRing } from './SelectionRing';

interface TemplateControlsProps {
  quote: Quote;
  selectedId: ImageTemplateId;
  onSelect: (templateId: ImageTemplateId) => void;
}

const THUMBNAIL_WIDTH = 60;
const THUMBNAIL_RADIUS = 6;
/** Laid out larger than it is shown, because text measures imprecisely at a few points. */
const THUMBNAIL_SCALE = (2 * THUMBNAIL_WIDTH) / IMAGE_WIDTH;
const EXCERPT_LENGTH = 56;
const AUTHOR_LENGTH = 24;

export function TemplateControls({
  quote,
  selectedId,
  onSelect,
}: TemplateControlsProps): ReactElement {
  return (
    <OptionStrip
      label="Template"
      selectedIndex={IMAGE_TEMPLATE_IDS.indexOf(selectedId)}
    >
      {IMAGE_TEMPLATE_IDS.map(templateId => {
        const isSelected = templateId === selectedId;
        const { label } = IMAGE_TEMPLATES[templateId];
        return (
          <Touchable
            key={templateId}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(templateId)}
            style={styles.option}
          >
            <SelectionRing isSelected={isSelected} radius={THUMBNAIL_RADIUS}>
              <TemplateThumbnail quote={quote} templateId={templateId} />
            </SelectionRing>
            <AppText
              variant="small"
              color={isSelected ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </OptionStrip>
  );
}

interface TemplateThumbnailProps {
  quote: Quote;
  templateId: ImageTemplateId;
}

function TemplateThumbnail({
  quote,
  templateId,
}: TemplateThumbnailProps): ReactElement {
  const style = useMemo(
    () => createTemplateStyle(templateId, quote.id),
    [quote.id, templateId],
  );
  const excerpt = useMemo(
    () => ({
      text: truncateText(collapseWhitespace(quote.text), EXCERPT_LENGTH),
      author: quote.author && truncateText(quote.author, AUTHOR_LENGTH),
      source: null,
    }),
    [quote.author, quote.text],
  );
  const { image, measurement } = useTextFit(excerpt, style);
  const aspectRatio = IMAGE_WIDTH / IMAGE_HEIGHTS[style.ratio];
  return (
    <View style={{ width: THUMBNAIL_WIDTH, aspectRatio }}>
      {image && (
        <ScaledCanvas
          image={image}
          scale={THUMBNAIL_SCALE}
          displayWidth={THUMBNAIL_WIDTH}
          borderRadius={THUMBNAIL_RADIUS}
        />
      )}
      {measurement && (
        <TextFitProbe measurement={measurement} scale={THUMBNAIL_SCALE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: 1 },
});
