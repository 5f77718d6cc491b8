import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRADIENTS } from '../../constants/gradients';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { GradientFill } from '../common/GradientFill';
import { QuoteMark } from './QuoteMark';

/** Three fanned cards, for the states of an empty library. */
export function QuoteCardsIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.fan}>
      <View style={[styles.card, styles.left]}>
        <GradientFill gradient={GRADIENTS.teal} />
      </View>
      <View style={[styles.card, styles.right]}>
        <GradientFill gradient={GRADIENTS.orange} />
      </View>
      <View style={styles.card}>
        <GradientFill gradient={GRADIENTS.indigo} />
        <View>
          <QuoteMark color={colors.onGradient} width={42} opacity={1} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { width: 200, height: 164, alignItems: 'center' },
  card: {
    position: 'absolute',
    width: 120,
    height: 144,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  left: {
    transform: [
      { translateX: -30 },
      { translateY: 12 },
      { rotate: '-12deg' },
      { scale: 0.9 },
    ],
  },
  right: {
    transform: [
      { translateX: 30 },
      { translateY: 12 },
      { rotate: '12deg' },
      { scale: 0.9 },
    ],
  },
});
