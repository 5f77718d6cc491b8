import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast } from '../../context/toast';
import type { FramePhoto } from '../../types/frame';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function PhotoCredit({ photo }: { photo: FramePhoto }): ReactElement {
  const { linkService } = useServices();
  const label = `Photo by ${photo.photographer}`;
  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() =>
        linkService.openUrl(photo.photographerLink).catch(showErrorToast)
      }
      style={styles.link}
    >
      <AppText
        variant="small"
        color="onGradient"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      <Icon name="arrow-top-right" size={14} color="onGradient" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '60%',
    height: MIN_TOUCH_SIZE,
    marginLeft: 'auto',
    paddingHorizontal: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
