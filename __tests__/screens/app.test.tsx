import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { AppErrorBoundary } from '../../src/components/app/AppErrorBoundary';
import { AppText } from '../../src/components/common/AppText';
import { THEMES } from '../../src/constants/theme';
import {
  createScreenDependencies,
  pressControl,
  renderApp,
} from '../support/renderApp';

it('opens the library on Retry after the database failed to open', async () => {
  const dependencies = createScreenDependencies();
  jest
    .spyOn(dependencies.sqlDriver, 'open')
    .mockRejectedValueOnce(new Error('unable to open database file'));
  render(<App dependencies={dependencies} />);
  await screen.findByText('Couldn’t open your library');
  await pressControl('Retry');
  expect(await screen.findByText('No quotes yet')).toBeOnTheScreen();
});

it('says to free storage when a full disk keeps the database from opening', async () => {
  const dependencies = createScreenDependencies();
  jest
    .spyOn(dependencies.sqlDriver, 'open')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  render(<App dependencies={dependencies} />);
  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

it('says to update the app when the database is of a newer version', async () => {
  const dependencies = createScreenDependencies();
  await (
    await dependencies.sqlDriver.open()
  ).execute('PRAGMA user_version = 999', []);
  render(<App dependencies={dependencies} />);
  expect(
    await screen.findByText(/newer version of Epigraph/),
  ).toBeOnTheScreen();
});

it('renders again on Retry after a component threw', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  let isFailing = true;
  function FailingComponent() {
    if (isFailing) {
      throw new Error('render failed');
    }
    return <AppText>Recovered</AppText>;
  }
  render(
    <AppErrorBoundary>
      <FailingComponent />
    </AppErrorBoundary>,
  );
  isFailing = false;
  await pressControl('Retry');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

it('keeps the chosen theme across launches', async () => {
  const { dependencies } = await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl(/^Appearance/);
  await pressControl('Dark', 'radio');
  await waitFor(() =>
    expect(screen.getByText('Everyday')).toHaveStyle({
      color: THEMES.dark.colors.textMuted,
    }),
  );
  screen.unmount();
  await renderApp({ dependencies });
  expect(await screen.findByText('No quotes yet')).toHaveStyle({
    color: THEMES.dark.colors.text,
  });
});
