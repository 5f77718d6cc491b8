import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import { pressControl, renderApp } from '../support/renderApp';

const KEYBOARD_HEIGHT = 336;

function getMaxHeight(element) {
  return (
    StyleSheet.flatten(element.props.style)?.maxHeight ??
    getMaxHeight(element.parent)
  );
}

beforeEach(() => {
  jest
    .mocked(useKeyboardState)
    .mockImplementation(select =>
      select({ isVisible: true, height: KEYBOARD_HEIGHT }),
    );
});

test('a toast is placed above the keyboard', async () => {
  await renderApp();
  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(
    KEYBOARD_HEIGHT,
  );
});

test('a sheet is no taller than the space above the keyboard', async () => {
  await renderApp({ quotes: [{ text: 'Begin at once', author: 'Seneca' }] });
  await pressControl('Browse', 'tab');
  await pressControl('Options for Seneca');
  await pressControl('Rename');
  expect(getMaxHeight(await screen.findByLabelText('Name'))).toBeLessThan(
    Dimensions.get('window').height - KEYBOARD_HEIGHT,
  );
});
