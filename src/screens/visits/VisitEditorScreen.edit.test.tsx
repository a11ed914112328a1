import { screen } from '@testing-library/react-native';

import { getPendingMutations } from '@test/createTestDevice';
import { buildFamily, buildLabel, buildVisit, FAMILY_ID } from '@test/factories';
import { NOW } from '@test/reminderFixtures';
import { navigateTo, receiveChanges, renderSignedInApp } from '@test/renderApp';
import { setWindowSize } from '@test/setWindowSize';
import { fillField, pressButton } from '@test/userActions';

jest.useFakeTimers({ now: NOW });

const visit = buildVisit({ name: 'Marta', scopeId: FAMILY_ID, phone: '555 0100' });
const personalVisit = buildVisit({ name: 'Tanaka' });
const labels = [
  buildLabel({ name: 'Personal' }),
  buildLabel({ name: 'Shared', scopeId: FAMILY_ID }),
];

async function openEditor(visitId = visit.id) {
  const app = await renderSignedInApp({
    family: buildFamily(),
    visits: [visit, personalVisit],
    labels,
  });
  await navigateTo('VisitDetail', { visitId });
  await pressButton('Edit');
  return app;
}

beforeEach(() => setWindowSize());

it('returns to Detail with the change', async () => {
  await openEditor();
  await fillField('Name or description', 'Marta Okafor');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Marta Okafor' })).toBeOnTheScreen();
});

it('saves nothing for an unchanged form', async () => {
  const app = await openEditor();

  await pressButton('Save');

  expect(getPendingMutations(app)).toEqual([]);
});

it('offers only the labels of the visit’s scope', async () => {
  await openEditor(personalVisit.id);

  expect(screen.getByRole('checkbox')).toHaveTextContent('Personal');
});

describe('after a live change', () => {
  it('sends only the fields that the user changed', async () => {
    const app = await openEditor();
    await fillField('Notes', 'Use the side door');
    await receiveChanges(app, { visits: [{ ...visit, phone: '555 0199', notes: 'Has a dog' }] });

    await pressButton('Save');

    expect(getPendingMutations(app).map(({ fields }) => fields)).toEqual([
      { notes: 'Use the side door' },
    ]);
  });

  it.each([
    ['was deleted', { visits: [{ ...visit, deleted: true }] }],
    ['is no longer shared', { family: null }],
  ])('says that the visit %s and keeps the typed text', async (reason, changes) => {
    const app = await openEditor();
    await fillField('Notes', 'Use the side door');

    await receiveChanges(app, changes);

    expect(screen.getByText(`This visit ${reason}`, { exact: false })).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Use the side door');
  });

  it('disables Save while the visit is deleted', async () => {
    const app = await openEditor();

    await receiveChanges(app, { visits: [{ ...visit, deleted: true }] });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('deletion', () => {
  it('asks first, naming the visit and Recently deleted', async () => {
    await openEditor(personalVisit.id);

    await pressButton('Delete visit');

    expect(screen.getByText('Delete “Tanaka”?')).toBeOnTheScreen();
    expect(screen.getByText(/stay in Recently deleted/)).toBeOnTheScreen();
  });

  it('warns that a shared visit is deleted for the whole family', async () => {
    await openEditor();

    await pressButton('Delete visit');

    expect(screen.getByText(/for the whole family/)).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    const app = await openEditor();
    await pressButton('Delete visit');

    await pressButton('Cancel');

    expect(getPendingMutations(app)).toEqual([]);
  });

  it('returns to a Dashboard without the visit, also from an edited form', async () => {
    await openEditor();
    await fillField('Notes', 'Moved away');
    await pressButton('Delete visit');

    await pressButton('Delete');

    expect(screen.getByRole('tab', { name: 'Visits' })).toBeSelected();
    expect(screen.queryByRole('button', { name: /^Marta/ })).not.toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await openEditor();
    await pressButton('Delete visit');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /^Marta/ })).toBeOnTheScreen();
  });
});
