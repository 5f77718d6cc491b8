import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRightToLeft } from '../../utils/text';
import { QuoteMark } from './QuoteMark';

interface OpeningMarkProps {
  text: string;
  color: string;
}

/** The quotation mark above `text`, on the side where it starts. */
export function OpeningMark({ text, color }: OpeningMarkProps): ReactElement {
  return (
    <View style={isRightToLeft(text) && styles.mirrored}>
      <QuoteMark color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
