import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { buildPlannedVisits, VISIT_ID } from '@test/reminderFixtures';
import { navigateTo, renderSignedInApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

import { navigationRef } from './navigationRef';

const tap = { id: 'reminder', visitId: VISIT_ID };

it('opens the visit of the notification that launched the app', async () => {
  const services = createFakeServices();
  services.notifier.emitTap(tap);

  await renderSignedInApp(buildPlannedVisits({}), services);

  expect(screen.getByRole('heading', { name: 'Marta Okafor' })).toBeOnTheScreen();
});

it('says so if the visit is gone', async () => {
  const { services } = await renderSignedInApp();

  await act(() => services.notifier.emitTap(tap));

  expect(screen.getByText('This visit is no longer available')).toBeOnTheScreen();
});

it('does not open a visit again while it is showing', async () => {
  const { services } = await renderSignedInApp(buildPlannedVisits({}));
  await navigateTo('VisitDetail', { visitId: VISIT_ID });

  await act(() => services.notifier.emitTap(tap));

  expect(navigationRef.getRootState()?.routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'VisitDetail' },
  ]);
});

it('keeps the text of an open editor beneath the visit', async () => {
  const { services } = await renderSignedInApp(buildPlannedVisits({}));
  await navigateTo('VisitDetail', { visitId: VISIT_ID });
  await navigateTo('VisitEditor');
  await fillField('Name or description', 'Blue door');

  await act(() => services.notifier.emitTap(tap));
  await pressButton('Back');

  expect(screen.getByLabelText('Name or description')).toHaveDisplayValue('Blue door');
});

describe('while a sheet of another visit is open', () => {
  async function openSheet() {
    const app = await renderSignedInApp(buildPlannedVisits({}, { visit: { name: 'Mr Tanaka' } }));
    await navigateTo('VisitDetail', { visitId: 'visit-1' });
    await pressButton('Set reminder');
    await fillField('Message (optional)', 'Ring first');
    return app.services.notifier;
  }

  it('shows the visit in place of the sheet and its confirmation', async () => {
    const notifier = await openSheet();
    await pressButton('Close');

    await act(() => notifier.emitTap(tap));

    expect(screen.getByRole('heading', { name: 'Marta Okafor' })).toBeOnTheScreen();
    expect(screen.queryByText('Discard changes?')).toBeNull();
  });

  it('returns to the sheet with its text', async () => {
    const notifier = await openSheet();
    await act(() => notifier.emitTap(tap));

    await pressButton('Back');

    expect(screen.getByLabelText('Message (optional)')).toHaveDisplayValue('Ring first');
  });

  if (Platform.OS === 'android') {
    it('removes the sheet’s Android back listener', async () => {
      const remove = jest.fn();
      jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
      const notifier = await openSheet();
      remove.mockClear();

      await act(() => notifier.emitTap(tap));

      expect(remove).toHaveBeenCalledTimes(1);
    });
  }
});
