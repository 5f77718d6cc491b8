import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { IconButton } from '../common/IconButton';

const BUTTON_SIZE = 56;
const BOTTOM_MARGIN = 12;

/** The side of the square, in the bottom right corner, that the button floats in. */
export const ADD_BUTTON_AREA_SIZE = BUTTON_SIZE + 2 * BOTTOM_MARGIN;

export function AddQuoteButton(): ReactElement {
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  return (
    <IconButton
      icon="plus"
      label="Add quote"
      size={28}
      color="onPrimary"
      onPress={() => navigation.navigate('Editor')}
      style={[styles.button, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.md,
    bottom: BOTTOM_MARGIN,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.floating,
  },
});
