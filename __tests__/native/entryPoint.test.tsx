import { nativeModules } from './nativeModules';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';

const WAIT_OPTIONS = { timeout: 30000 };

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [appName, provideRootComponent] = registerComponent.mock.lastCall;

function launchApp() {
  const Root = provideRootComponent();
  render(<Root />);
}

test('registers the component that the phone projects start', () => {
  expect(appName).toBe('Epigraph');
});

test('opens the empty library on the native adapters', async () => {
  launchApp();

  expect(
    await screen.findByText('No quotes yet', {}, WAIT_OPTIONS),
  ).toBeOnTheScreen();
});

test('writes an empty plan for the widgets at launch', async () => {
  const { writeSnapshot } = nativeModules.NativeWidgetStore;
  writeSnapshot.mockClear();

  launchApp();

  await waitFor(() => expect(writeSnapshot).toHaveBeenCalled(), WAIT_OPTIONS);
  expect(JSON.parse(writeSnapshot.mock.lastCall[0])).toMatchObject({
    version: 1,
    entries: [],
  });
});

test('opens the Editor when the empty widget launches the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('epigraph://new');

  launchApp();

  expect(
    await screen.findByText('New quote', {}, WAIT_OPTIONS),
  ).toBeOnTheScreen();
});
