import { fireEvent, screen } from '@testing-library/react-native';

import { getPendingMutations } from '@test/createTestDevice';
import { buildJournalEntry, buildVisit, OTHER_USER_ID } from '@test/factories';
import {
  getTimelineRows,
  renderEntryEditor,
  renderNewEntryEditor,
  saveEntry,
} from '@test/journalScreens';
import { NOW } from '@test/reminderFixtures';
import { receiveChanges } from '@test/renderApp';
import { fillField, pressButton, pressRadio } from '@test/userActions';

jest.useFakeTimers({ now: NOW });

describe('a new entry', () => {
  it('shows on the timeline after Save', async () => {
    await renderNewEntryEditor();
    await fillField('Topics discussed', 'Psalm 37');

    await pressButton('Save');

    expect(getTimelineRows()[0]).toHaveTextContent(/Today.*You.*Psalm 37/);
  });

  it('shows the previous plan and who planned it', async () => {
    const entry = { followUpPlan: 'Lesson 4', authorId: OTHER_USER_ID, authorName: 'Daniel' };

    await renderNewEntryEditor({ entries: [entry] });

    expect(screen.getByText('Daniel planned: “Lesson 4”')).toBeOnTheScreen();
  });

  it.each([
    ['Keep editing', 0],
    ['Save anyway', 1],
  ])('follows "%s" when it is blank and would settle a plan', async (choice, mutationCount) => {
    const app = await renderNewEntryEditor({ entries: [{ followUpPlan: 'Lesson 4' }] });
    await pressButton('Save');

    await pressButton(choice);

    expect(getPendingMutations(app)).toHaveLength(mutationCount);
  });

  it('refuses over-long topics with an inline message', async () => {
    const app = await renderNewEntryEditor();
    await fillField('Topics discussed', 'a'.repeat(2001));

    expect(await saveEntry(app)).toEqual([]);
    expect(screen.getByText('Use 2000 characters or fewer')).toBeOnTheScreen();
  });

  it('stays open with its text when storage is full', async () => {
    const app = await renderNewEntryEditor();
    app.storage.setFull(true);
    await fillField('Topics discussed', 'Psalm 37');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save on this phone/);
    expect(screen.getByLabelText('Topics discussed')).toHaveDisplayValue('Psalm 37');
  });

  it('is saved after its visit, deleted meanwhile, is restored', async () => {
    const app = await renderNewEntryEditor();
    await fillField('Topics discussed', 'Psalm 37');
    await receiveChanges(app, { visits: [{ ...app.visit, deleted: true }] });

    await pressButton('Restore');
    await pressButton('Save');

    expect(getTimelineRows()[0]).toHaveTextContent(/Psalm 37/);
  });

  it('keeps its text and says so when the visit is no longer shared', async () => {
    const app = await renderNewEntryEditor();
    await fillField('Topics discussed', 'Psalm 37');

    await receiveChanges(app, { tombstones: [{ recordType: 'visit', recordId: app.visit.id }] });

    expect(screen.getByRole('alert')).toHaveTextContent(/no longer shared with you/);
    expect(screen.getByLabelText('Topics discussed')).toHaveDisplayValue('Psalm 37');
  });
});

describe('publications', () => {
  async function submitTitle(title: string) {
    await fillField('Add a publication', title);
    await fireEvent(screen.getByLabelText('Add a publication'), 'submitEditing');
  }

  it('saves the chips and the text that is still in the input', async () => {
    const app = await renderNewEntryEditor();
    await submitTitle('Bible');
    await fillField('Add a publication', 'Tract');

    expect(await saveEntry(app)).toMatchObject([{ fields: { publications: ['Bible', 'Tract'] } }]);
  });

  it('removes a chip', async () => {
    const app = await renderEntryEditor({ publications: ['Bible', 'Tract'] });

    await pressButton('Remove Bible');

    expect(await saveEntry(app)).toMatchObject([{ fields: { publications: ['Tract'] } }]);
  });

  it('replaces the typed text with a suggestion from another visit', async () => {
    const otherVisit = buildVisit({ name: 'Mr Tanaka' });
    const entry = buildJournalEntry({ visitId: otherVisit.id, publications: ['Invitation'] });
    const app = await renderNewEntryEditor({ visits: [otherVisit], journalEntries: [entry] });
    await fillField('Add a publication', 'inv');

    await pressButton('Invitation');

    expect(await saveEntry(app)).toMatchObject([{ fields: { publications: ['Invitation'] } }]);
  });

  it('marks a suggestion that the person already has with its date', async () => {
    await renderNewEntryEditor({ entries: [{ publications: ['Bible'] }] });

    expect(screen.getByRole('button', { name: /Bible/ })).toHaveTextContent(/placed 1 Feb 2026/);
  });

  it('refuses a 21st title and keeps it in the input', async () => {
    await renderEntryEditor({ publications: [...'ABCDEFGHIJKLMNOPQRST'] });

    await submitTitle('Bible');

    expect(screen.getByText('Add no more than 20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a publication')).toHaveDisplayValue('Bible');
  });

  it('clears the limit message when a chip is removed', async () => {
    await renderEntryEditor({ publications: [...'ABCDEFGHIJKLMNOPQRST'] });
    await submitTitle('Bible');

    await pressButton('Remove A');

    expect(screen.queryByText('Add no more than 20')).toBeNull();
  });
});

describe('an existing entry', () => {
  it('keeps the typed text during a sync and sends only that field', async () => {
    const app = await renderEntryEditor({ topics: 'Psalm 37' });
    await fillField('Topics discussed', 'Psalm 83');

    await receiveChanges(app, { journalEntries: [{ ...app.entry, followUpPlan: 'Lesson 1' }] });

    expect((await saveEntry(app))[0]?.fields).toEqual({ topics: 'Psalm 83' });
  });

  it('is named in the confirmation of its deletion', async () => {
    await renderEntryEditor({});

    await pressButton('Delete entry');

    expect(screen.getByText(/The entry from .*1 Feb 2026 at 10:00/)).toBeOnTheScreen();
  });

  it('is deleted after the confirmation', async () => {
    const app = await renderEntryEditor({});
    await pressButton('Delete entry');

    await pressButton('Delete');

    expect(getPendingMutations(app)).toMatchObject([{ type: 'journalEntry.delete' }]);
  });

  it('is added again if another device deleted it meanwhile', async () => {
    const app = await renderEntryEditor({ topics: 'Psalm 37' });

    await receiveChanges(app, {
      tombstones: [{ recordType: 'journalEntry', recordId: app.entry.id }],
    });

    expect(screen.getByText(/This entry was deleted/)).toBeOnTheScreen();
    expect(await saveEntry(app)).toMatchObject([
      { type: 'journalEntry.create', fields: { topics: 'Psalm 37' } },
    ]);
  });
});

describe('a not-at-home entry', () => {
  it('takes a note and no plan', async () => {
    await renderEntryEditor({ outcome: 'not_at_home' });

    expect(screen.getByLabelText('Note (optional)')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Follow-up plan')).toBeNull();
  });

  it('can become a conversation', async () => {
    const app = await renderEntryEditor({ outcome: 'not_at_home' });

    await pressRadio('Conversation');

    expect((await saveEntry(app))[0]?.fields).toEqual({ outcome: 'conversation' });
  });
});
