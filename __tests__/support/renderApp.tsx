import { render, screen, userEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { App } from '../../App';
import { createFakeDependencies } from '../../dev/fakes/createFakeDependencies';
import { openServiceContext } from '../../src/services/context';
import { addQuote } from './testContext';

export function createScreenDependencies() {
  return createFakeDependencies({ SheetTextInput: TextInput });
}

/**
 * Launches the whole app. `quotes` and `prepare(context)` fill the database before the launch.
 * Passing the `dependencies` of an unmounted app launches it again on the same data.
 */
export async function renderApp({
  quotes = [],
  prepare = undefined,
  dependencies = createScreenDependencies(),
} = {}) {
  const setupContext = await openServiceContext(dependencies);
  const quoteIds = [];
  for (const fields of quotes) {
    quoteIds.push(await addQuote(setupContext, fields));
  }
  await prepare?.(setupContext, quoteIds);
  await setupContext.database.destroy();

  let context;
  const onReady = readyContext => {
    context = readyContext;
  };
  render(<App dependencies={dependencies} onReady={onReady} />);
  // A share or a draft can already cover the tabs, and `name` never matches a hidden element.
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  return { context, dependencies, quoteIds, user: userEvent.setup() };
}

/** Waits for a control, then presses it. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}
