import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { getPendingMutations } from '@test/createTestDevice';
import { buildFamily, buildLabel, FAMILY_ID, OTHER_USER_ID } from '@test/factories';
import { getTimelineRows, renderEntryEditor, renderVisitDetail } from '@test/journalScreens';
import { NOW } from '@test/reminderFixtures';
import { receiveChanges } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

jest.useFakeTimers({ now: NOW });

describe('the heading', () => {
  it('shows the name, address, type, first contact and labels', async () => {
    const label = buildLabel();
    const visit = { address: '14 Linden Road', type: 'study' as const, labelIds: [label.id] };

    await renderVisitDetail({ visit, labels: [label] });

    expect(screen.getByRole('heading', { name: 'Marta Okafor' })).toBeOnTheScreen();
    expect(screen.getByText('14 Linden Road')).toBeOnTheScreen();
    expect(screen.getByText('Bible study • First contact 5 Jan 2026')).toBeOnTheScreen();
    expect(screen.getByText('Interested')).toBeOnTheScreen();
  });

  it('repeats the name in the top bar once it has scrolled away', async () => {
    await renderVisitDetail({ entries: [{}] });
    const timeline = screen.container.queryAll(({ type }) => type === 'RCTScrollView').at(-1)!;

    await fireEvent.scroll(timeline, { nativeEvent: { contentOffset: { y: 200 } } });

    expect(screen.getAllByRole('heading', { name: 'Marta Okafor' })).toHaveLength(2);
  });

  it.each([
    ['button', 'Call'],
    ['link', 'Call 07700 900142'],
  ])('calls from the %s "%s"', async (role, name) => {
    await renderVisitDetail({ visit: { phone: '07700 900142' } });

    await fireEvent.press(screen.getByRole(role, { name }));

    expect(openURL).toHaveBeenCalledWith('tel:07700900142');
  });

  it('says so when the device cannot call', async () => {
    await renderVisitDetail({ visit: { phone: '07700 900142' } });
    jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

    await pressButton('Call');

    expect(await screen.findByText('The call wasn’t started.')).toBeOnTheScreen();
  });
});

describe('the actions', () => {
  it('disables Directions with a hint when the visit has no location', async () => {
    await renderVisitDetail();

    expect(screen.getByRole('button', { name: 'Directions' })).toBeDisabled();
    expect(screen.getByText('Add a location')).toBeOnTheScreen();
  });

  it('offers directions to latitude and longitude 0', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'ios' ? '18.4' : 36);
    await renderVisitDetail({ visit: { lat: 0, lng: 0 } });

    await pressButton('Directions');

    expect(screen.getByText('Google Maps')).toBeOnTheScreen();
  });

  it.each([
    ['Edit', 'VisitEditor'],
    ['Add a location', 'VisitLocation'],
    ['Write the first entry', 'JournalEntryEditor'],
  ])('leads from "%s" to %s', async (buttonName, name) => {
    const { visit } = await renderVisitDetail();

    await pressButton(buttonName);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params: { visitId: visit.id } });
  });
});

describe('the notes card', () => {
  it('sums up the publications that the person has', async () => {
    await renderVisitDetail({
      entries: [{ publications: ['Bible', 'Tract'] }, { publications: ['tract'] }],
    });

    expect(screen.getByText('Has: Bible, Tract')).toBeOnTheScreen();
  });

  it('collapses long notes until "Show more" is pressed', async () => {
    const notes = 'Use the side door. '.repeat(30).trim();
    await renderVisitDetail({ visit: { notes } });
    expect(screen.getByText(notes)).toHaveProp('numberOfLines', 3);

    await pressButton('Show more');

    expect(screen.getByText(notes)).not.toHaveProp('numberOfLines', 3);
  });
});

describe('the timeline', () => {
  it('shows the date, author, topics, publications and plan of an entry', async () => {
    const entry = {
      authorId: OTHER_USER_ID,
      authorName: 'Daniel',
      topics: 'Psalm 37',
      publications: ['Bible'],
      followUpPlan: 'Lesson 1',
      nextVisitAt: '2026-02-08T10:00:00Z',
    };

    await renderVisitDetail({ entries: [entry] });

    expect(getTimelineRows()[0]).toHaveTextContent(
      /1 Feb 2026, 10:00\sam.*Daniel.*Psalm 37.*Bible.*Lesson 1 • 8 Feb 2026/,
    );
  });

  it('mounts only the newest rows of 500 entries', async () => {
    const entries = Array.from({ length: 500 }, (_, index) => ({
      at: new Date(2025, 0, 1 + index).toISOString(),
      topics: `Lesson ${index + 1}`,
    }));

    await renderVisitDetail({ entries });

    expect(getTimelineRows()[0]).toHaveTextContent(/Lesson 500/);
    expect(getTimelineRows().length).toBeLessThan(30);
  });

  it('shows an entry that arrives from another device', async () => {
    const app = await renderVisitDetail({ entries: [{}] });

    await receiveChanges(app, { journalEntries: [{ ...app.journal[0]!, topics: 'Psalm 83' }] });

    expect(screen.getByText('Psalm 83')).toBeOnTheScreen();
  });

  it('marks an entry whose change the server refused', async () => {
    const app = await renderEntryEditor({});
    await fillField('Topics discussed', 'Psalm 83');
    await pressButton('Save');

    await receiveChanges(app, {}, 'validation_failed');

    expect(getTimelineRows()[0]).toHaveTextContent(/Couldn’t sync/);
  });
});

describe('"Not at home"', () => {
  it('records the attempt with its weekday and time', async () => {
    await renderVisitDetail();

    await pressButton('Not at home');

    expect(getTimelineRows()[0]).toHaveTextContent(/Not at home • \w{3} \d+ \w+, \d+:\d\d/);
  });

  it('records a double tap once', async () => {
    const app = await renderVisitDetail();

    await pressButton('Not at home');
    await pressButton('Not at home');

    expect(getPendingMutations(app)).toHaveLength(1);
  });

  it('is removed by Undo', async () => {
    await renderVisitDetail();
    await pressButton('Not at home');

    await pressButton('Undo');

    expect(getTimelineRows()).toEqual([]);
  });
});

describe('an unavailable visit', () => {
  it('says that it was deleted while it was open', async () => {
    const app = await renderVisitDetail();

    await receiveChanges(app, { visits: [{ ...app.visit, deleted: true }] });

    expect(screen.getByRole('heading', { name: 'This visit was deleted' })).toBeOnTheScreen();
  });

  it('is restored with its journal', async () => {
    await renderVisitDetail({ visit: { deleted: true }, entries: [{ topics: 'Psalm 37' }] });

    await pressButton('Restore');

    expect(screen.getByText('Psalm 37')).toBeOnTheScreen();
  });

  it('says that it is no longer shared after the user leaves the family', async () => {
    const app = await renderVisitDetail({ visit: { scopeId: FAMILY_ID }, family: buildFamily() });

    await receiveChanges(app, { family: null });

    expect(screen.getByText(/no longer shared with you/)).toBeOnTheScreen();
  });
});
