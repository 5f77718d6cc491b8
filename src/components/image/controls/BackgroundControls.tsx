import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  IMAGE_BACKGROUNDS,
  MAX_OVERLAY_PERCENT,
} from '../../../constants/imageOptions';
import { useTheme } from '../../../context/ThemeContext';
import type { BackgroundPhotos } from '../../../hooks/useBackgroundPhotos';
import type { ImageBackground, ImageStyle } from '../../../types/image';
import { Icon } from '../../common/Icon';
import { CanvasBackground } from '../canvas/CanvasBackground';
import { OptionStrip } from './OptionStrip';
import { PercentSlider } from './PercentSlider';
import { Swatch } from './Swatch';

interface BackgroundControlsProps {
  imageStyle: ImageStyle;
  photos: BackgroundPhotos;
  onSelect: (background: ImageBackground) => void;
  onChange: (changes: Partial<ImageStyle>) => void;
}

export function BackgroundControls({
  imageStyle: { background, overlayPercent },
  photos,
  onSelect,
  onChange,
}: BackgroundControlsProps): ReactElement {
  const { colors } = useTheme();
  const hasServicePhoto = background.kind === 'servicePhoto';
  const photoButtons = (
    <>
      <Swatch
        role="button"
        label="Choose from your photos"
        color={colors.primaryTint}
        isSelected={background.kind === 'devicePhoto'}
        onPress={photos.pickDevicePhoto}
      >
        <Icon name="image-plus-outline" color="primary" />
      </Swatch>
      <Swatch
        role="button"
        label={hasServicePhoto ? 'Another online photo' : 'Online photo'}
        color={colors.primaryTint}
        isSelected={hasServicePhoto}
        isBusy={photos.isLoading}
        onPress={photos.loadServicePhoto}
      >
        {photos.isLoading ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon
            name={
              hasServicePhoto ? 'image-refresh-outline' : 'image-search-outline'
            }
            color="primary"
          />
        )}
      </Swatch>
    </>
  );
  return (
    <>
      <OptionStrip label="Background color" leading={photoButtons}>
        {Object.entries(IMAGE_BACKGROUNDS).map(([label, option]) => (
          <Swatch
            key={label}
            label={label}
            isSelected={JSON.stringify(option) === JSON.stringify(background)}
            onPress={() => onSelect(option)}
          >
            <CanvasBackground background={option} />
          </Swatch>
        ))}
      </OptionStrip>
      <PercentSlider
        label="Darken"
        value={overlayPercent}
        minValue={0}
        maxValue={MAX_OVERLAY_PERCENT}
        onChange={value => onChange({ overlayPercent: value })}
      />
    </>
  );
}
