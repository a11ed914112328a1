import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { updateVisit } from '@/store/visitActions';
import { createSignedInDevice, getPendingMutations, syncOnce } from '@test/createTestDevice';
import { buildVisit, type ServerData } from '@test/factories';
import { navigateTo, renderDevice } from '@test/renderApp';
import { setWindowSize } from '@test/setWindowSize';
import { pressButton } from '@test/userActions';

const visit = buildVisit({ name: 'Marta' });

beforeEach(() => setWindowSize());

/** `pulledData` arrives in the sync that refuses an edit of the visit's notes. */
async function renderRejection(pulledData: ServerData = {}) {
  const phone = await createSignedInDevice({ visits: [visit] });
  await updateVisit(phone.session, visit.id, { notes: 'Side door' });
  await syncOnce(phone, pulledData, 'visit_deleted');
  await renderDevice(phone);
  await navigateTo('Rejections');
  return phone;
}

it('shows the change, the reason and the text', async () => {
  await renderRejection();

  expect(screen.getByText(/^Edited visit/)).toBeOnTheScreen();
  expect(screen.getByText('The visit had been deleted.')).toBeOnTheScreen();
  expect(screen.getByText('Side door')).toBeOnTheScreen();
});

it('copies the text under the visit’s name', async () => {
  await renderRejection();

  await pressButton('Copy text');

  expect(setStringAsync).toHaveBeenCalledWith('Marta\nNotes: Side door');
});

it('discards a change after a confirmation', async () => {
  await renderRejection();

  await pressButton('Discard');
  await pressButton('Discard');

  expect(await screen.findByRole('heading', { name: 'Nothing to sort out' })).toBeOnTheScreen();
});

it('keeps a change if the discard is cancelled', async () => {
  const { getState } = await renderRejection();

  await pressButton('Discard');
  await pressButton('Cancel');

  expect(getState().rejections).toHaveLength(1);
});

it('queues a change again on Retry', async () => {
  const phone = await renderRejection();

  await pressButton('Retry');

  expect(getPendingMutations(phone)).toMatchObject([{ fields: { notes: 'Side door' } }]);
});

it('offers no retry once the visit is gone', async () => {
  await renderRejection({ tombstones: [{ recordType: 'visit', recordId: visit.id }] });

  expect(screen.queryByRole('button', { name: /Retry|Restore/ })).not.toBeOnTheScreen();
});

it('restores a deleted visit before it retries the change', async () => {
  const phone = await renderRejection({
    visits: [{ ...visit, deleted: true, deletedAt: new Date().toISOString() }],
  });

  await pressButton('Restore visit and retry');

  expect(getPendingMutations(phone)).toMatchObject([
    { type: 'visit.restore' },
    { type: 'visit.update' },
  ]);
});

it('leads from Visit Detail to the refused changes of that visit only', async () => {
  const otherVisit = buildVisit({ name: 'Mr Tanaka' });
  const phone = await createSignedInDevice({ visits: [visit, otherVisit] });
  await updateVisit(phone.session, visit.id, { notes: 'Side door' });
  await updateVisit(phone.session, otherVisit.id, { notes: 'Front door' });
  await syncOnce(phone, {}, 'validation_failed');
  await renderDevice(phone);
  await navigateTo('VisitDetail', { visitId: visit.id });

  await pressButton('Review');

  expect(screen.getByText(/door$/)).toHaveTextContent('Side door');
});
