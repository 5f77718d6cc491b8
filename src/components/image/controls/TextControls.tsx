import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IMAGE_FONTS,
  IMAGE_TEXT_COLORS,
} from '../../../constants/imageOptions';
import { COMPACT_FONT_SCALE, RADIUS } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import {
  IMAGE_FONT_IDS,
  type ImageFont,
  type ImageStyle,
} from '../../../types/image';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';
import { OptionStrip } from './OptionStrip';
import { SelectionRing } from './SelectionRing';
import { Swatch } from './Swatch';

interface TextControlsProps {
  imageStyle: ImageStyle;
  onChange: (changes: Partial<ImageStyle>) => void;
}

const SAMPLE_FONT_SIZE = 16;

export function TextControls({
  imageStyle: { fontId, textColor },
  onChange,
}: TextControlsProps): ReactElement {
  const { colors } = useTheme();
  const colorIndex = Object.values(IMAGE_TEXT_COLORS).findIndex(
    color => color === textColor,
  );
  return (
    <>
      <OptionStrip label="Font" selectedIndex={IMAGE_FONT_IDS.indexOf(fontId)}>
        {IMAGE_FONT_IDS.map(id => (
          <FontOption
            key={id}
            font={IMAGE_FONTS[id]}
            isSelected={id === fontId}
            onPress={() => onChange({ fontId: id })}
          />
        ))}
      </OptionStrip>
      <OptionStrip label="Text color" selectedIndex={colorIndex + 1}>
        <Swatch
          shape="circle"
          label="Automatic color"
          color={colors.primaryTint}
          isSelected={textColor === null}
          onPress={() => onChange({ textColor: null })}
        >
          <Icon name="auto-fix" size={20} color="primary" />
        </Swatch>
        {Object.entries(IMAGE_TEXT_COLORS).map(([label, color]) => (
          <Swatch
            key={label}
            shape="circle"
            label={label}
            color={color}
            isSelected={color === textColor}
            onPress={() => onChange({ textColor: color })}
          />
        ))}
      </OptionStrip>
    </>
  );
}

interface FontOptionProps {
  font: ImageFont;
  isSelected: boolean;
  onPress: () => void;
}

function FontOption({
  font,
  isSelected,
  onPress,
}: FontOptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={font.label}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <SelectionRing isSelected={isSelected} radius={RADIUS.control - 2}>
        <View style={styles.font}>
          <AppText
            color={isSelected ? 'primary' : 'text'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={[
              styles.sample,
              {
                fontFamily: font.family,
                fontSize: SAMPLE_FONT_SIZE * font.opticalScale,
              },
            ]}
          >
            {font.isUppercase ? font.label.toUpperCase() : font.label}
          </AppText>
        </View>
      </SelectionRing>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  font: { height: 40, justifyContent: 'center' },
  sample: { paddingHorizontal: 12 },
});
