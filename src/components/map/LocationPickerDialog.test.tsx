import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildVisit } from '@test/factories';
import { FAKE_GEOCODE_MATCH } from '@test/fakes/FakeGeocoder';
import { FAKE_DEVICE_COORDINATES } from '@test/fakes/FakeLocationProvider';
import { dragMarker, getMapState, pressMap } from '@test/fakes/FakeMapView';
import {
  deferResult,
  getPinCoordinates,
  renderEditor,
  SAVED_COORDINATES,
} from '@test/locationSteps';
import { navigateTo, renderSignedInApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

const TAPPED_COORDINATES = { lat: 0, lng: 0 };

it('opens near another visit for a new visit', async () => {
  await renderSignedInApp({ visits: [buildVisit(SAVED_COORDINATES)] });
  await navigateTo('VisitEditor');

  await pressButton('Choose on the map');

  expect(getMapState()).toMatchObject({ initialRegion: SAVED_COORDINATES, markers: [] });
});

it.each([
  ['tap', () => pressMap(TAPPED_COORDINATES)],
  ['drag', () => dragMarker('location', TAPPED_COORDINATES)],
])('moves the pin with a %s', async (_, movePin) => {
  await renderEditor();
  await pressButton('Move the pin');

  await movePin();
  await pressButton('Done');

  expect(getPinCoordinates()).toEqual(TAPPED_COORDINATES);
});

it('offers several address matches above the map', async () => {
  const { services } = await renderEditor();
  const results = [FAKE_GEOCODE_MATCH, { lat: 52, lng: 2, displayName: 'Market Street, Wye' }];
  services.geocoder.result = { status: 'found', results };
  await pressButton('Move the pin');

  await pressButton('Find address');
  await pressButton('Market Street, Wye');

  expect(getPinCoordinates()).toEqual({ lat: 52, lng: 2 });
});

it('ignores a fix that arrives after a tap', async () => {
  const { services } = await renderEditor();
  const deliverResult = deferResult(services.locationProvider);
  await pressButton('Move the pin');
  await pressButton('Use my location');
  await pressMap(TAPPED_COORDINATES);

  await deliverResult();

  expect(getPinCoordinates()).toEqual(TAPPED_COORDINATES);
});

it('waits for a pending fix on Done', async () => {
  const { services } = await renderEditor();
  const deliverResult = deferResult(services.locationProvider);
  await pressButton('Move the pin');
  await pressButton('Use my location');
  await pressButton('Done');

  await deliverResult();

  expect(screen.queryByLabelText('Place the pin')).not.toBeOnTheScreen();
  expect(getPinCoordinates()).toEqual(FAKE_DEVICE_COORDINATES);
});

it('keeps the previous pin when a move is discarded', async () => {
  await renderEditor();
  await pressButton('Move the pin');
  await pressMap(TAPPED_COORDINATES);

  await pressButton('Close');
  await pressButton('Discard');

  expect(getPinCoordinates()).toEqual(SAVED_COORDINATES);
});

it('gives way to Sign-in when the server refuses the token', async () => {
  const { server, session } = await renderEditor();
  await pressButton('Move the pin');
  server.setError('POST /sync/pull', 401, 'invalid_token');

  await act(async () => session.sync.requestSync());

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('returns to the typed text on Android back', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderEditor();
    await fillField('Address', '3 Mill Lane');
    await pressButton('Move the pin');

    await act(addEventListener.mock.lastCall?.[1] as () => boolean);

    expect(screen.queryByLabelText('Place the pin')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('3 Mill Lane');
  });
}
