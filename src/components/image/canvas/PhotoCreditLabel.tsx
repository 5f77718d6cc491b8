import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { IMAGE_TEXT_COLORS } from '../../../constants/imageOptions';
import { FONTS } from '../../../constants/theme';

interface PhotoCreditLabelProps {
  photographer: string;
  scale: number;
}

/** Has its own dark surface, so that it is readable whatever the overlay and the text color. */
export function PhotoCreditLabel({
  photographer,
  scale,
}: PhotoCreditLabelProps): ReactElement {
  return (
    <View
      style={[
        styles.label,
        {
          paddingVertical: 8 * scale,
          paddingHorizontal: 22 * scale,
          borderTopLeftRadius: 14 * scale,
        },
      ]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, { fontSize: 24 * scale, lineHeight: 34 * scale }]}
      >
        {`Photo by ${photographer}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    backgroundColor: 'rgba(0, 0, 0, 0.6)',
  },
  text: { fontFamily: FONTS.medium, color: IMAGE_TEXT_COLORS.White },
});
