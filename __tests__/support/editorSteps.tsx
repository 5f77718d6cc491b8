import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectDrafts } from '../../src/database/draftRepository';
import { pressControl, renderApp } from './renderApp';

export function findField(label) {
  return screen.findByLabelText(label);
}

/** Focuses each field by its label, and replaces its text. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const field = await findField(label);
    await act(async () => {
      fireEvent(field, 'focus');
      fireEvent.changeText(field, text);
    });
  }
}

export function expectFieldValue(label, expectedValue) {
  return waitFor(() =>
    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue),
  );
}

/** Launches the app, and opens the Editor for a new quote. */
export async function renderNewQuote(options?) {
  const app = await renderApp(options);
  await pressControl(/^Add( quote)?$/);
  await findField('Quote');
  return app;
}

/** Launches the app, and opens the Editor for the first of `quotes`. */
export async function renderEditQuote(quotes) {
  const app = await renderApp({ quotes });
  await pressControl(new RegExp(`^${quotes[0].text}`));
  await pressControl('Edit');
  await findField('Quote');
  return app;
}

export async function saveAndOpenDetail() {
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Edit' });
}

export function waitForEditorToClose() {
  return waitFor(() => expect(screen.queryByLabelText('Quote')).toBeNull());
}

export function waitForDraftCount(context, expectedCount) {
  return waitFor(async () =>
    expect(await selectDrafts(context.database)).toHaveLength(expectedCount),
  );
}

/** Sends the app to the background, ends it there, and launches it again on the same data. */
export async function relaunchApp({ context, dependencies }) {
  await act(async () => {
    dependencies.appLifecycle.setForeground(false);
    await selectDrafts(context.database);
  });
  await screen.unmountAsync();
  dependencies.appLifecycle.setForeground(true);
  return renderApp({ dependencies });
}
