import { screen } from '@testing-library/react-native';

import { SWATCH_COLORS } from '@/ui/swatches';
import { getPendingMutations } from '@test/createTestDevice';
import {
  buildFamily,
  buildLabel,
  buildVisit,
  FAMILY_ID,
  PERSONAL_SCOPE_ID,
  type ServerData,
} from '@test/factories';
import { receiveChanges, renderSignedInApp } from '@test/renderApp';
import { setWindowSize } from '@test/setWindowSize';
import { fillField, pressButton, pressRadio, pressTab } from '@test/userActions';

const label = buildLabel({ name: 'Interested' });
const labels = [label, buildLabel({ name: 'Pending' })];
const visits = [
  buildVisit({ name: 'Marta Okafor', labelIds: [label.id] }),
  buildVisit({ name: 'Mr Tanaka', labelIds: [label.id] }),
  buildVisit({ name: 'Mrs Whitlock' }),
];

async function openLabelsTab(data: ServerData = {}) {
  const app = await renderSignedInApp({ labels, ...data });
  await pressTab('Labels');
  return app;
}

async function saveLabelName(name: string) {
  await fillField('Name', name);
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Labels' });
}

beforeEach(() => setWindowSize());

describe('the list', () => {
  it('shows each label’s usage count', async () => {
    await openLabelsTab({ visits });

    expect(screen.getByRole('button', { name: /Interested.*2 visits/ })).toBeOnTheScreen();
    expect(screen.getByText('Not used yet')).toBeOnTheScreen();
  });

  it('leads to a label’s visits', async () => {
    await openLabelsTab({ visits });

    await pressButton(/Interested.*2 visits/);

    expect(await screen.findByText('Mr Tanaka')).toBeOnTheScreen();
    expect(screen.queryByText('Mrs Whitlock')).toBeNull();
  });

  it('leads to the editor of a label without visits', async () => {
    await openLabelsTab({ visits });

    await pressButton(/Pending.*Not used yet/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pending');
  });

  it('also counts the visits of a same-named label in the other scope', async () => {
    const familyLabel = buildLabel({ name: 'interested', scopeId: FAMILY_ID });
    const familyVisit = buildVisit({ scopeId: FAMILY_ID, labelIds: [familyLabel.id] });

    await openLabelsTab({
      family: buildFamily(),
      labels: [label, familyLabel],
      visits: [...visits, familyVisit],
    });

    expect(screen.getByText('1 visit, plus 2 “Only me”')).toBeOnTheScreen();
    expect(screen.getByText('2 visits, plus 1 shared')).toBeOnTheScreen();
  });

  it('offers to add the first label when it is empty', async () => {
    await openLabelsTab({ labels: [] });

    await pressButton('Add your first label');

    expect(screen.getByRole('heading', { name: 'New label' })).toBeOnTheScreen();
  });

  it('shows a refused write on one row', async () => {
    const app = await openLabelsTab();
    await pressButton('Edit Interested');
    await saveLabelName('Evenings');

    await receiveChanges(app, {}, 'label_name_taken');

    expect(screen.getAllByRole('alert', { name: 'Couldn’t sync 1 change' })).toHaveLength(1);
  });
});

describe('a new label', () => {
  it('is saved with its name and colour', async () => {
    const app = await openLabelsTab();
    await pressButton('Add label');

    await pressRadio('Pink');
    await saveLabelName(' Evenings ');

    const fields = {
      scopeId: PERSONAL_SCOPE_ID,
      name: 'Evenings',
      color: SWATCH_COLORS.pink.light,
    };
    expect(getPendingMutations(app)).toMatchObject([{ type: 'label.create', fields }]);
  });

  it('is refused under a name that arrives while it is typed', async () => {
    const app = await openLabelsTab();
    await pressButton('Add label');
    await fillField('Name', ' evenings ');
    await receiveChanges(app, { labels: [buildLabel({ name: 'Evenings' })] });

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'A label with this name already exists.',
    );
  });

  it('belongs to a member’s family by default', async () => {
    const app = await openLabelsTab({ family: buildFamily(), visits });
    await pressButton('Add label');

    await saveLabelName('Evenings');

    expect(getPendingMutations(app)).toMatchObject([{ fields: { scopeId: FAMILY_ID } }]);
  });

  it('can be personal while a member has personal visits', async () => {
    const app = await openLabelsTab({ family: buildFamily(), visits });
    await pressButton('Add label');

    await pressRadio('“Only me” visits');
    await saveLabelName('Evenings');

    expect(getPendingMutations(app)).toMatchObject([{ fields: { scopeId: PERSONAL_SCOPE_ID } }]);
  });
});

describe('an existing label', () => {
  it('is renamed without reverting a colour that arrives meanwhile', async () => {
    const app = await openLabelsTab();
    await pressButton('Edit Interested');
    await receiveChanges(app, { labels: [{ ...label, color: SWATCH_COLORS.red.light }] });

    await saveLabelName('Keen');

    expect(getPendingMutations(app).map(({ fields }) => fields)).toEqual([{ name: 'Keen' }]);
  });

  it('is recoloured', async () => {
    const app = await openLabelsTab();
    await pressButton('Edit Interested');

    await pressRadio('Indigo');
    await saveLabelName('Interested');

    expect(getPendingMutations(app).map(({ fields }) => fields)).toEqual([
      { color: SWATCH_COLORS.indigo.light },
    ]);
  });

  it('is saved as a new label if it was deleted meanwhile', async () => {
    const app = await openLabelsTab();
    await pressButton('Edit Interested');
    await receiveChanges(app, { tombstones: [{ recordType: 'label', recordId: label.id }] });
    expect(screen.getByText(/This label was deleted/)).toBeOnTheScreen();

    await saveLabelName('Keen');

    const fields = { scopeId: PERSONAL_SCOPE_ID, name: 'Keen', color: label.color };
    expect(getPendingMutations(app)).toEqual([
      expect.objectContaining({ type: 'label.create', fields }),
    ]);
  });

  it('is deleted after a confirmation that gives its usage count', async () => {
    const app = await openLabelsTab({ visits });
    await pressButton('Edit Interested');
    await pressButton('Delete label');
    expect(screen.getByText(/It will be removed from 2 visits/)).toBeOnTheScreen();

    await pressButton('Delete');

    await screen.findByRole('heading', { name: 'Labels' });
    expect(getPendingMutations(app)).toMatchObject([{ type: 'label.delete', recordId: label.id }]);
  });

  it('is kept when the deletion is cancelled', async () => {
    const app = await openLabelsTab();
    await pressButton('Edit Interested');
    await pressButton('Delete label');

    await pressButton('Cancel');

    expect(getPendingMutations(app)).toEqual([]);
  });
});
