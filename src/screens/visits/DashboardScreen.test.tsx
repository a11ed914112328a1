import { fireEvent, screen, within } from '@testing-library/react-native';

import { getPendingMutations } from '@test/createTestDevice';
import {
  buildFamily,
  buildFavourite,
  buildJournalEntry,
  buildLabel,
  buildVisit,
  FAMILY_ID,
} from '@test/factories';
import { NOW } from '@test/reminderFixtures';
import { receiveChanges, renderSignedInApp } from '@test/renderApp';
import { setWindowSize } from '@test/setWindowSize';
import { pressButton, pressRadio, toggleCheckbox } from '@test/userActions';

jest.useFakeTimers({ now: NOW });

const study = buildLabel({ name: 'Bible Study' });
const pending = buildLabel({ name: 'Pending' });
const marta = buildVisit({
  name: 'Marta',
  address: '14 Linden Road, Ashford',
  firstContactAt: '2026-03-03',
  labelIds: [study.id],
});
const tanaka = buildVisit({ name: 'Tanaka', firstContactAt: '2026-03-02', labelIds: [pending.id] });
const jose = buildVisit({ name: 'José', firstContactAt: '2026-03-01' });
const data = { visits: [tanaka, jose, marta], labels: [study, pending] };
const overduePlan = buildJournalEntry({ visitId: marta.id, nextVisitAt: '2026-03-10T10:00:00Z' });
const attempt = buildJournalEntry({
  visitId: marta.id,
  at: '2026-03-10T10:00:00Z',
  outcome: 'not_at_home',
});

function getColumn(name: 'Newest' | 'Oldest' = 'Newest') {
  return within(screen.getByLabelText(name));
}

/** In order of mounting, which is the display order until FlashList recycles a cell. */
function getVisitNames(column = getColumn()) {
  return column.queryAllByText(/^(Marta|Tanaka|José)$/).map((text) => text.props.children);
}

function getCard(name: string) {
  return screen.getByRole('button', { name: new RegExp(`^${name}`) });
}

function searchFor(query: string) {
  return fireEvent.changeText(screen.getByRole('searchbox'), query);
}

beforeEach(() => setWindowSize());

describe('layout', () => {
  it('shows two columns in opposite orders from 600 points wide', async () => {
    setWindowSize({ width: 600 });

    await renderSignedInApp(data);

    expect(getVisitNames(getColumn('Newest'))).toEqual(['Marta', 'Tanaka', 'José']);
    expect(getVisitNames(getColumn('Oldest'))).toEqual(['José', 'Tanaka', 'Marta']);
  });

  it('shows one column at a time under 600 points wide', async () => {
    setWindowSize({ width: 599 });
    await renderSignedInApp(data);

    await pressRadio('Oldest');

    expect(screen.getByLabelText('Oldest')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Newest')).not.toBeOnTheScreen();
  });

  it('keeps the search above the list at the default text size', async () => {
    await renderSignedInApp(data);

    expect(screen.getByLabelText('Newest')).not.toContainElement(screen.getByRole('searchbox'));
  });

  it('scrolls the search with the list at 200% text size', async () => {
    setWindowSize({ fontScale: 2 });

    await renderSignedInApp(data);

    expect(screen.getByLabelText('Newest')).toContainElement(screen.getByRole('searchbox'));
  });

  it('gives the space of the follow-ups card to search results', async () => {
    await renderSignedInApp({ ...data, journalEntries: [overduePlan] });
    const followUpsCard = screen.getByRole('button', { name: /follow-up/ });

    await searchFor('marta');

    expect(followUpsCard).not.toBeOnTheScreen();
  });
});

describe('a card', () => {
  it('shows the short address, open plan, labels and last visit', async () => {
    const at = new Date().toISOString();
    const entry = buildJournalEntry({ visitId: marta.id, at, followUpPlan: 'Bring a Bible' });

    await renderSignedInApp({ ...data, journalEntries: [entry] });

    expect(getCard('Marta')).toHaveTextContent(
      ['Marta', '14 Linden Road', 'Bring a Bible', 'Bible Study', 'Today'].join(''),
    );
  });

  it('says when there is no address', async () => {
    await renderSignedInApp(data);

    expect(getCard('José')).toHaveTextContent(/No address/);
  });

  it('marks an overdue follow-up', async () => {
    await renderSignedInApp({ ...data, journalEntries: [overduePlan] });

    expect(getCard('Marta')).toHaveTextContent(/Overdue/);
  });

  it('says when nobody was at home on the last visit', async () => {
    await renderSignedInApp({ ...data, journalEntries: [attempt] });

    expect(getCard('Marta')).toHaveTextContent(/Not at home/);
  });

  it('omits "Not at home" after a later conversation', async () => {
    const conversation = buildJournalEntry({ visitId: marta.id, at: '2026-03-12T10:00:00Z' });

    await renderSignedInApp({ ...data, journalEntries: [attempt, conversation] });

    expect(getCard('Marta')).not.toHaveTextContent(/Not at home/);
  });

  it('counts the labels after the fourth', async () => {
    const labels = [...'ABCDEF'].map((name) => buildLabel({ name }));
    const labelIds = labels.map(({ id }) => id);

    await renderSignedInApp({ visits: [{ ...marta, labelIds }], labels });

    expect(getCard('Marta')).toHaveTextContent(/ABCD\+2 more/);
  });

  it('opens Visit Detail', async () => {
    await renderSignedInApp(data);

    await fireEvent.press(getCard('Tanaka'));

    expect(screen.getByRole('heading', { name: 'Tanaka' })).toBeOnTheScreen();
  });

  it.each([
    ['favourite.create', []],
    ['favourite.delete', [buildFavourite({ visitId: marta.id })]],
  ])('saves %s from its star', async (type, favourites) => {
    const app = await renderSignedInApp({ ...data, favourites });

    await toggleCheckbox('Favourite: Marta');

    expect(getPendingMutations(app)).toMatchObject([{ type, recordId: marta.id }]);
  });
});

describe('filters', () => {
  it('narrow both columns to a label', async () => {
    setWindowSize({ width: 820 });
    await renderSignedInApp(data);

    await toggleCheckbox('Bible Study');

    expect(getVisitNames(getColumn('Newest'))).toEqual(['Marta']);
    expect(getVisitNames(getColumn('Oldest'))).toEqual(['Marta']);
  });

  it('combine several labels with OR', async () => {
    await renderSignedInApp(data);

    await toggleCheckbox('Bible Study');
    await toggleCheckbox('Pending');

    expect(getVisitNames()).toEqual(['Marta', 'Tanaka']);
  });

  it('narrow to favourites', async () => {
    await renderSignedInApp({ ...data, favourites: [buildFavourite({ visitId: tanaka.id })] });

    await toggleCheckbox('Favourites only');

    expect(getVisitNames()).toEqual(['Tanaka']);
  });

  it('show the journal line that matches the search', async () => {
    const entry = buildJournalEntry({ visitId: jose.id, topics: 'Weather\nRead Psalm 37' });
    await renderSignedInApp({ ...data, journalEntries: [entry] });

    await searchFor('psalm');

    expect(within(getCard('José')).getByText('Read Psalm 37')).toBeOnTheScreen();
  });

  it('can be cleared when no visits match', async () => {
    await renderSignedInApp(data);
    await toggleCheckbox('Pending');
    await searchFor('marta');
    expect(screen.getByRole('heading', { name: 'No visits match' })).toBeOnTheScreen();

    await pressButton('Clear filters');

    expect(getVisitNames()).toHaveLength(3);
  });
});

describe('in a family', () => {
  const familyPending = buildLabel({ name: 'Pending', scopeId: FAMILY_ID });
  const familyJose = { ...jose, scopeId: FAMILY_ID, labelIds: [familyPending.id] };
  const familyData = {
    family: buildFamily(),
    visits: [marta, tanaka, familyJose],
    labels: [study, pending, familyPending],
  };

  it('opens the Family tab from the pill beside the title', async () => {
    await renderSignedInApp(familyData);

    await pressButton('Bennett family');

    expect(screen.getByRole('tab', { name: 'Family' })).toBeSelected();
  });

  it('marks only personal visits "Only me"', async () => {
    await renderSignedInApp(familyData);

    expect(getCard('Tanaka')).toHaveTextContent(/Only me/);
    expect(getCard('José')).not.toHaveTextContent(/Only me/);
  });

  it('filters both scopes with one chip per label name', async () => {
    await renderSignedInApp(familyData);

    await toggleCheckbox('Pending');

    expect(getVisitNames().sort()).toEqual(['José', 'Tanaka']);
  });

  it('removes the card of a visit that another member deletes', async () => {
    const app = await renderSignedInApp(familyData);

    await receiveChanges(app, { visits: [{ ...familyJose, deleted: true }] });

    expect(getVisitNames()).toEqual(['Marta', 'Tanaka']);
  });
});
