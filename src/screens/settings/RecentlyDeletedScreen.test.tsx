import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { getPendingMutations } from '@test/createTestDevice';
import { buildJournalEntry, buildVisit, type ServerData } from '@test/factories';
import { navigateTo, renderSignedInApp } from '@test/renderApp';
import { setWindowSize } from '@test/setWindowSize';
import { pressButton } from '@test/userActions';

beforeEach(() => setWindowSize());

function buildDeletedVisit() {
  return buildVisit({ deleted: true, deletedAt: subHours(new Date(), 50).toISOString() });
}

async function renderRecentlyDeleted(data: ServerData) {
  const app = await renderSignedInApp(data);
  await navigateTo('RecentlyDeleted');
  return app;
}

it('shows a visit’s remaining days and entry count', async () => {
  const visit = buildDeletedVisit();

  await renderRecentlyDeleted({
    visits: [visit],
    journalEntries: [buildJournalEntry({ visitId: visit.id })],
  });

  expect(screen.getByText('28 days left')).toBeOnTheScreen();
  expect(screen.getByText('1 entry')).toBeOnTheScreen();
});

it('restores a visit and removes it from the list', async () => {
  const visit = buildDeletedVisit();
  const app = await renderRecentlyDeleted({ visits: [visit] });

  await pressButton('Restore Marta Okafor');

  expect(getPendingMutations(app)).toMatchObject([{ type: 'visit.restore', recordId: visit.id }]);
  expect(screen.getByRole('heading', { name: 'No deleted visits' })).toBeOnTheScreen();
});

it('mounts only the cards near the viewport', async () => {
  await renderRecentlyDeleted({ visits: Array.from({ length: 300 }, buildDeletedVisit) });

  expect(screen.getAllByText('Restore').length).toBeLessThan(30);
});
