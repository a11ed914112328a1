import { screen } from '@testing-library/react-native';

import { launchDevice, type SignedInDevice } from '@test/createTestDevice';
import { renderEntryEditor, renderNewEntryEditor, saveEntry } from '@test/journalScreens';
import { navigateTo, renderDevice } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

async function restartApp({ storage }: SignedInDevice) {
  const device = await launchDevice(storage);
  await screen.unmount();
  return renderDevice(device);
}

async function renderUnsavedEntry() {
  const app = await renderNewEntryEditor();
  await fillField('Topics discussed', 'Half a sentence');
  return app;
}

function getDraftKeys({ storage }: SignedInDevice) {
  return [...storage.values.keys()].filter((key) => key.includes(':draft:'));
}

describe('after a restart', () => {
  it('names the visit of an unsaved entry on the Dashboard', async () => {
    await restartApp(await renderUnsavedEntry());

    expect(await screen.findByText('Unsaved entry for Marta Okafor')).toBeOnTheScreen();
  });

  it('continues an unsaved entry from Visit Detail', async () => {
    const app = await renderUnsavedEntry();
    await restartApp(app);
    await navigateTo('VisitDetail', { visitId: app.visit.id });

    await pressButton('Continue');

    expect(screen.getByLabelText('Topics discussed')).toHaveDisplayValue('Half a sentence');
  });

  it('saves unsaved changes to the entry that was being edited', async () => {
    const app = await renderEntryEditor({ topics: 'Psalm 37' });
    await fillField('Follow-up plan', 'Lesson 1');
    const restartedApp = await restartApp(app);
    await navigateTo('VisitDetail', { visitId: app.visit.id });

    await pressButton('Continue');

    expect(await saveEntry(restartedApp)).toMatchObject([
      { recordId: app.entry.id, fields: { followUpPlan: 'Lesson 1' } },
    ]);
  });

  it('asks before discarding the restored text', async () => {
    const app = await renderUnsavedEntry();
    await restartApp(app);
    await navigateTo('JournalEntryEditor', { visitId: app.visit.id });

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('the stored draft', () => {
  it('stays after "Keep editing"', async () => {
    const app = await renderUnsavedEntry();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getDraftKeys(app)).toHaveLength(1);
  });

  it('is removed by Discard', async () => {
    const app = await renderUnsavedEntry();

    await pressButton('Close');
    await pressButton('Discard');

    expect(getDraftKeys(app)).toEqual([]);
  });

  it('is removed by Save', async () => {
    const app = await renderUnsavedEntry();

    await pressButton('Save');

    expect(getDraftKeys(app)).toEqual([]);
  });

  it('is removed when the text is erased', async () => {
    const app = await renderUnsavedEntry();

    await fillField('Topics discussed', '');

    expect(getDraftKeys(app)).toEqual([]);
  });

  it('is removed with its entry', async () => {
    const app = await renderEntryEditor({});
    await fillField('Topics discussed', 'Half a sentence');

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(getDraftKeys(app)).toEqual([]);
  });
});
