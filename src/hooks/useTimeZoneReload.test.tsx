import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { changeAppState } from '@test/changeAppState';
import { navigateTo, renderSignedInApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const [launchCalendar] = getCalendars();

function enterForeground(timeZone: string | null) {
  jest.mocked(getCalendars).mockReturnValue([{ ...launchCalendar, timeZone }]);
  return changeAppState('active');
}

beforeEach(async () => {
  jest.mocked(getCalendars).mockReturnValue([launchCalendar]);
  await renderSignedInApp();
});

it.each([
  [0, launchCalendar.timeZone],
  [1, 'Pacific/Honolulu'],
])('reloads %i times on entering the foreground in %s', async (reloadCount, timeZone) => {
  await enterForeground(timeZone);

  expect(reloadAppAsync).toHaveBeenCalledTimes(reloadCount);
});

it('defers the reload until an open editor closes', async () => {
  await navigateTo('VisitEditor');
  await enterForeground('Pacific/Honolulu');
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await pressButton('Close');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
