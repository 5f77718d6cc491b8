import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { ImageBackground } from '../../../types/image';
import { GradientFill } from '../../common/GradientFill';

export interface PhotoCallbacks {
  onPhotoLoad?: () => void;
  onPhotoError?: () => void;
}

interface CanvasBackgroundProps extends PhotoCallbacks {
  background: ImageBackground;
}

export function CanvasBackground({
  background,
  onPhotoLoad,
  onPhotoError,
}: CanvasBackgroundProps): ReactElement {
  switch (background.kind) {
    case 'solid':
      return (
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: background.color },
          ]}
        />
      );
    case 'gradient':
      return <GradientFill gradient={background.gradient} />;
    default:
      return (
        <Image
          testID="background-photo"
          source={{ uri: background.uri }}
          resizeMode="cover"
          // Android would otherwise halve a photo above 2,048 pixels. The picker bounds its size.
          resizeMethod={background.kind === 'devicePhoto' ? 'none' : 'auto'}
          // Android would otherwise capture the photo partway through its fade.
          fadeDuration={0}
          onLoad={onPhotoLoad}
          onError={onPhotoError}
          style={StyleSheet.absoluteFill}
        />
      );
  }
}
