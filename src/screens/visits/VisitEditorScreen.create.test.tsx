import { screen } from '@testing-library/react-native';
import { isToday } from 'date-fns/isToday';

import { getPendingMutations, launchDevice, type SignedInDevice } from '@test/createTestDevice';
import { buildFamily, buildLabel, FAMILY_ID, type ServerData } from '@test/factories';
import { confirmDatePicker, getDatePickerProps } from '@test/fakes/FakeDatePicker';
import { FAKE_DEVICE_COORDINATES } from '@test/fakes/FakeLocationProvider';
import { NOW } from '@test/reminderFixtures';
import { renderSignedInApp } from '@test/renderApp';
import { fillField, pressButton, pressRadio, toggleCheckbox } from '@test/userActions';

jest.useFakeTimers({ now: NOW });

const study = buildLabel({ name: 'Bible Study' });
const interested = buildLabel({ name: 'Interested' });

async function openEditor(data: ServerData = { labels: [study, interested] }) {
  const app = await renderSignedInApp(data);
  await pressButton('Add visit');
  await fillField('Name or description', 'Corner bakery');
  return app;
}

function getSavedFields(app: SignedInDevice) {
  return getPendingMutations(app).map((mutation) => mutation.fields);
}

it('focuses the name', async () => {
  await openEditor();

  expect(screen.getByLabelText('Name or description')).toHaveProp('autoFocus', true);
});

it('saves every field in one mutation', async () => {
  const app = await openEditor();
  await pressRadio('Follow-up');
  await toggleCheckbox('Interested');
  await fillField('Address', ' 2 Market Street ');
  await pressButton('Use my location');
  await pressButton('First contact, date: Today');
  await confirmDatePicker(new Date(2026, 11, 28));
  await fillField('Phone (optional)', '\u202a555\u00a0010\u20114\u202c');
  await fillField('Notes', 'Busy before ten');

  await pressButton('Save');

  expect(getSavedFields(app)).toMatchObject([
    {
      name: 'Corner bakery',
      type: 'followup',
      labelIds: [interested.id],
      address: '2 Market Street',
      ...FAKE_DEVICE_COORDINATES,
      firstContactAt: '2026-12-28',
      phone: '555 010-4',
      notes: 'Busy before ten',
    },
  ]);
});

it('replaces itself with the Detail of the saved visit', async () => {
  await openEditor();

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Corner bakery' })).toBeOnTheScreen();
  expect(screen.queryByText('New visit', { includeHiddenElements: true })).toBeNull();
});

it('keeps the visit when the app is killed straight after Save', async () => {
  const app = await openEditor();
  await pressButton('Save');

  const { getState } = await launchDevice(app.storage);

  expect(getState().summaries).toMatchObject([{ visit: { name: 'Corner bakery' } }]);
});

it('clears a Dashboard filter that would hide the saved visit', async () => {
  await renderSignedInApp();
  await toggleCheckbox('Favourites only');
  await pressButton('Add visit');
  await fillField('Name or description', 'Corner bakery');

  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('checkbox', { name: 'Favourites only' })).not.toBeChecked();
});

it('stays open with its text when storage fails', async () => {
  const app = await openEditor();
  app.storage.setFull(true);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save on this phone/);
  expect(screen.getByLabelText('Name or description')).toHaveDisplayValue('Corner bakery');
});

it('asks before discarding typed text', async () => {
  await openEditor();

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it.each([
  ['Name or description', 'Fill this in', '   '],
  ['Name or description', 'Use 80 characters or fewer', 'a'.repeat(81)],
  ['Phone (optional)', 'Use only digits, spaces and + - ( )', '555 CALL'],
])('refuses %s with "%s" and keeps the text', async (label, message, text) => {
  const app = await openEditor();
  await fillField(label, text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText(label)).toHaveProp('value', text);
  expect(getSavedFields(app)).toEqual([]);
});

it('offers no first-contact date after today', async () => {
  await openEditor();

  await pressButton('First contact, date: Today');

  expect(isToday(getDatePickerProps().maximumDate!)).toBe(true);
});

describe('the Bible study type', () => {
  it('preselects its label as the first', async () => {
    const app = await openEditor();
    await toggleCheckbox('Interested');

    await pressRadio('Bible study');
    await pressButton('Save');

    expect(getSavedFields(app)).toMatchObject([{ labelIds: [study.id, interested.id] }]);
  });

  it('deselects the preselected label when another type is chosen', async () => {
    await openEditor();
    await pressRadio('Bible study');

    await pressRadio('Follow-up');

    expect(screen.getByRole('checkbox', { name: 'Bible Study' })).not.toBeChecked();
  });

  it('keeps a label that the user selected when another type is chosen', async () => {
    await openEditor();
    await toggleCheckbox('Bible Study');
    await pressRadio('Bible study');

    await pressRadio('Follow-up');

    expect(screen.getByRole('checkbox', { name: 'Bible Study' })).toBeChecked();
  });
});

it('saves the visit of a family member to the family, with the family’s label', async () => {
  const familyLabel = buildLabel({ name: 'Interested', scopeId: FAMILY_ID });
  const app = await openEditor({ family: buildFamily(), labels: [interested, familyLabel] });
  await toggleCheckbox('Interested');

  await pressButton('Save');

  expect(getSavedFields(app)).toMatchObject([{ scopeId: FAMILY_ID, labelIds: [familyLabel.id] }]);
});
