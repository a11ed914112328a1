import { fireEvent, screen } from '@testing-library/react-native';

import { buildReminder, buildVisit } from '@test/factories';
import {
  getTimelineRows,
  pickDate,
  renderEntryEditor,
  renderNewEntryEditor,
  saveEntry,
} from '@test/journalScreens';
import { pressButton, pressRadio } from '@test/userActions';

const NOW = '2027-01-08T10:40:25.000Z';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

describe('the date of the entry', () => {
  it('is now, with its seconds', async () => {
    const app = await renderNewEntryEditor();

    expect(await saveEntry(app)).toMatchObject([{ fields: { at: NOW } }]);
  });

  it('keeps its seconds when the picker is confirmed unchanged', async () => {
    const app = await renderNewEntryEditor();

    await pickDate(/When, time/, new Date(NOW));

    expect(await saveEntry(app)).toMatchObject([{ fields: { at: NOW } }]);
  });

  it('sorts a backdated entry into position', async () => {
    await renderNewEntryEditor({ entries: [{ at: '2027-01-06T10:00:00Z' }] });
    await pickDate(/When, date/, new Date(2027, 0, 4));

    await pressButton('Save');

    expect(getTimelineRows()[1]).toHaveTextContent(/Mon 4 Jan/);
  });

  it('cannot be later today', async () => {
    const app = await renderNewEntryEditor();

    await pickDate(/When, time/, new Date(2027, 0, 8, 15, 0));

    expect(screen.getByText('Choose a time that has already passed')).toBeOnTheScreen();
    expect(await saveEntry(app)).toEqual([]);
  });

  it('removes "Not saved yet" once it is corrected and saved', async () => {
    await renderNewEntryEditor();
    await pickDate(/When, time/, new Date(2027, 0, 8, 15, 0));
    await pressButton('Save');
    const message = screen.getByText(/^Not saved yet/);
    await pickDate(/When, time/, new Date(2027, 0, 8, 9, 0));

    await pressButton('Save');

    expect(message).not.toBeOnTheScreen();
  });
});

describe('the next-visit date', () => {
  it.each([
    ['Tomorrow', '2027-01-09T10:40:00.000Z'],
    ['1 week', '2027-01-15T10:40:00.000Z'],
    ['2 weeks', '2027-01-22T10:40:00.000Z'],
  ])('is set by "%s" at the time of the entry', async (choice, nextVisitAt) => {
    const app = await renderNewEntryEditor();

    await pressRadio(choice);

    expect((await saveEntry(app))[0]?.fields).toMatchObject({ nextVisitAt });
  });

  it('can be any other day', async () => {
    await renderNewEntryEditor();

    await pickDate('Another day', new Date(2027, 1, 3));

    expect(screen.getByRole('button', { name: 'On, date: Wed 3 Feb' })).toBeOnTheScreen();
  });

  it('keeps a chosen time when another quick choice is pressed', async () => {
    await renderNewEntryEditor();
    await pressRadio('1 week');
    await pickDate(/On, time/, new Date(2027, 0, 15, 14, 30));

    await pressRadio('2 weeks');

    expect(screen.getByRole('button', { name: /On, time: 2:30/ })).toBeOnTheScreen();
  });

  it('cannot precede the entry', async () => {
    const app = await renderNewEntryEditor();
    await pickDate('Another day', new Date(NOW));

    await pickDate(/On, time/, new Date(2027, 0, 8, 9, 0));

    expect(screen.getByText('Choose a time after this conversation')).toBeOnTheScreen();
    expect(await saveEntry(app)).toEqual([]);
  });

  it('is checked again when the entry moves past it', async () => {
    await renderEntryEditor({ nextVisitAt: '2026-02-08T10:00:00Z' });

    await pickDate(/When, date/, new Date(2026, 1, 9));

    expect(screen.getByText('Choose a time after this conversation')).toBeOnTheScreen();
  });

  it('can be cleared', async () => {
    const app = await renderEntryEditor({ nextVisitAt: '2027-01-15T10:00:00Z' });

    await pressButton('Clear next visit');

    expect(await saveEntry(app)).toMatchObject([{ fields: { nextVisitAt: null } }]);
  });
});

describe('"Remind me"', () => {
  it('schedules a notification for the next visit by default', async () => {
    const { services } = await renderNewEntryEditor();
    await pressRadio('1 week');

    await pressButton('Save');

    expect(await services.notifier.listScheduled()).toMatchObject([
      { fireAt: new Date('2027-01-15T10:40:00Z') },
    ]);
  });

  it('can be declined', async () => {
    const app = await renderNewEntryEditor();
    await pressRadio('1 week');

    await fireEvent.press(screen.getByRole('switch', { name: 'Remind me' }));

    expect(await saveEntry(app)).toMatchObject([{ type: 'journalEntry.create' }]);
  });

  it('moves the reminder with the next-visit date', async () => {
    const visit = buildVisit();
    const nextVisitAt = '2027-01-15T10:00:00Z';
    const reminder = buildReminder({ visitId: visit.id, fireAt: nextVisitAt });
    const app = await renderEntryEditor({ nextVisitAt }, { visit, reminders: [reminder] });

    await pressRadio('2 weeks');

    expect((await saveEntry(app))[1]).toMatchObject({
      recordId: reminder.id,
      fields: { fireAt: '2027-01-22T10:00:00.000Z' },
    });
  });

  it('saves the entry once, and says why, when the reminder is refused', async () => {
    const otherVisit = buildVisit({ name: 'Mr Tanaka' });
    const reminders = Array.from({ length: 64 }, () => buildReminder({ visitId: otherVisit.id }));
    await renderNewEntryEditor({ visits: [otherVisit], reminders });
    await pressRadio('1 week');

    await pressButton('Save');

    expect(getTimelineRows()).toHaveLength(1);
    expect(screen.getByText(/Entry saved without a reminder/)).toBeOnTheScreen();
  });
});
