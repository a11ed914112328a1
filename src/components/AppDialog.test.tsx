import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';
import { setWindowSize } from '@test/setWindowSize';

import { AppDialog } from './AppDialog';

// Paper's test ids. On iOS, its surface consists of two nested views.
const INNER_VIEW_ID = 'modal-surface';
const OUTER_VIEW_ID = Platform.OS === 'ios' ? 'modal-surface-outer-layer' : INNER_VIEW_ID;

it.each([
  [320, 288],
  [820, 400],
])('in a window %i points wide, is %i points wide', async (windowWidth, expectedWidth) => {
  setWindowSize({ width: windowWidth });

  await renderWithProviders(<AppDialog title="Delete Marta?" actions={[]} />);

  expect(screen.getByTestId(OUTER_VIEW_ID)).toHaveStyle({ width: expectedWidth });
});

it('limits its height in points, to less than the window', async () => {
  setWindowSize({ height: 600 });

  await renderWithProviders(<AppDialog title="Delete Marta?" actions={[]} />);

  expect(screen.getByTestId(INNER_VIEW_ID)).toHaveStyle({ maxHeight: 568 });
});
