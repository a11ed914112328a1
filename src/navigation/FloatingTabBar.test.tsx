import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { sizes } from '@/ui/tokens';
import { buildFamily } from '@test/factories';
import { navigateTo, renderSignedInApp } from '@test/renderApp';
import { setWindowSize } from '@test/setWindowSize';
import { pressButton, pressTab } from '@test/userActions';

/** Returns the `bottom` style of the nearest ancestor of the snackbar's text that has one. */
function getSnackbarBottom(element = screen.getByText('Code copied')): unknown {
  return StyleSheet.flatten(element.props.style)?.bottom ?? getSnackbarBottom(element.parent!);
}

beforeEach(async () => {
  setWindowSize();
  await renderSignedInApp({ family: buildFamily() });
  await pressTab('Family');
  await pressButton('Copy');
});

it('keeps a snackbar above itself', () => {
  expect(getSnackbarBottom()).toBeGreaterThan(sizes.tabBar);
});

it('reserves no space beneath a snackbar while another screen covers it', async () => {
  await navigateTo('Privacy');

  expect(getSnackbarBottom()).toBeLessThan(sizes.tabBar);
});
