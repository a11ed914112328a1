import { createSignedInDevice } from '@test/createTestDevice';
import { buildFavourite, buildReminder, buildVisit, type ServerData } from '@test/factories';

import { deleteVisit, undoVisitDeletion } from './visitActions';

const visit = buildVisit();

async function deleteAndUndo(data: ServerData) {
  const { session, getState } = await createSignedInDevice({ visits: [visit], ...data });
  const summary = getState().summariesById.get(visit.id)!;
  await deleteVisit(session, visit.id);
  await undoVisitDeletion(session, summary);
  return getState().summariesById.get(visit.id)!;
}

describe('undoing a deletion', () => {
  it('restores the star', async () => {
    const summary = await deleteAndUndo({ favourites: [buildFavourite({ visitId: visit.id })] });

    expect(summary.isFavourite).toBe(true);
  });

  it('restores an upcoming reminder on the device that set it', async () => {
    const fields = { fireAt: '2099-01-15T10:30:00Z', message: 'Take a Bible', deviceId: 'tablet' };

    const summary = await deleteAndUndo({
      reminders: [buildReminder({ visitId: visit.id, ...fields })],
    });

    expect(summary.reminders).toMatchObject([fields]);
  });

  it('omits a reminder that has fired', async () => {
    const summary = await deleteAndUndo({
      reminders: [buildReminder({ visitId: visit.id, fireAt: '2026-01-15T10:30:00Z' })],
    });

    expect(summary.reminders).toEqual([]);
  });
});
