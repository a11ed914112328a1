import { fireEvent, screen, within } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { getPendingMutations } from '@test/createTestDevice';
import { FAKE_GEOCODE_MATCH } from '@test/fakes/FakeGeocoder';
import { FAKE_DEVICE_COORDINATES } from '@test/fakes/FakeLocationProvider';
import {
  deferResult,
  getPinCoordinates,
  renderEditor,
  SAVED_COORDINATES,
} from '@test/locationSteps';
import { fillField, pressButton } from '@test/userActions';

it('saves a removed location as null', async () => {
  const app = await renderEditor();

  await pressButton('Remove location');
  await pressButton('Save');

  expect(getPendingMutations(app)).toMatchObject([{ fields: { lat: null, lng: null } }]);
});

describe('Use my location', () => {
  it('reads no location until it is tapped', async () => {
    const { services } = await renderEditor({ lat: null, lng: null });

    await pressButton('Choose on the map');

    expect(services.locationProvider.readCount).toBe(0);
  });

  it('moves the pin to the device', async () => {
    await renderEditor();

    await pressButton('Use my location');

    expect(getPinCoordinates()).toEqual(FAKE_DEVICE_COORDINATES);
  });

  it.each([
    ['denied', /not allowed to use your location/],
    ['no_fix', /could not find where you are/],
  ] as const)('explains %s and keeps the pin', async (status, message) => {
    const { services } = await renderEditor();
    services.locationProvider.result = { status };

    await pressButton('Use my location');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getPinCoordinates()).toEqual(SAVED_COORDINATES);
  });

  it('leads to Settings when the permission is denied', async () => {
    const { services } = await renderEditor();
    services.locationProvider.result = { status: 'denied' };

    await pressButton('Use my location');
    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('ignores a fix that arrives after the location was removed', async () => {
    const { services } = await renderEditor();
    const deliverResult = deferResult(services.locationProvider);
    await pressButton('Use my location');
    await pressButton('Remove location');

    await deliverResult();

    expect(screen.getByRole('button', { name: 'Choose on the map' })).toBeOnTheScreen();
  });

  it('accepts a fix that arrives while the address is being typed', async () => {
    const { services } = await renderEditor();
    const deliverResult = deferResult(services.locationProvider);
    await pressButton('Use my location');
    await fillField('Address', '3 Market Street');

    await deliverResult();

    expect(getPinCoordinates()).toEqual(FAKE_DEVICE_COORDINATES);
  });
});

describe('Find address', () => {
  it('looks up the typed address without its surrounding spaces', async () => {
    const { services } = await renderEditor();
    await fillField('Address', ' 14 Linden Road ');

    await pressButton('Find address');

    expect(services.geocoder.requestedAddresses).toEqual(['14 Linden Road']);
  });

  it('moves the pin to a single match', async () => {
    await renderEditor();

    await pressButton('Find address');

    expect(getPinCoordinates()).toEqual({
      lat: FAKE_GEOCODE_MATCH.lat,
      lng: FAKE_GEOCODE_MATCH.lng,
    });
  });

  it.each([
    ['Market Street, Wye', { lat: 52, lng: 2 }],
    ['Close', SAVED_COORDINATES],
  ])('follows the choice "%s" among several matches', async (name, coordinates) => {
    const { services } = await renderEditor();
    const results = [FAKE_GEOCODE_MATCH, { lat: 52, lng: 2, displayName: 'Market Street, Wye' }];
    services.geocoder.result = { status: 'found', results };
    await pressButton('Find address');

    await fireEvent.press(
      within(screen.getByLabelText('Which one is it?')).getByRole('button', { name }),
    );

    expect(getPinCoordinates()).toEqual(coordinates);
  });

  it.each([
    ['not_found', /was not found/],
    ['offline', /needs a connection/],
    ['unavailable', /unavailable just now/],
  ] as const)('explains %s and keeps the pin', async (status, message) => {
    const { services } = await renderEditor();
    services.geocoder.result = { status, results: [] };

    await pressButton('Find address');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getPinCoordinates()).toEqual(SAVED_COORDINATES);
  });

  it.each([
    ['a blank', '  ', /no address to find/],
    ['an over-long', 'a'.repeat(201), /too long to find/],
  ])('refuses %s address without a request', async (_, address, message) => {
    const { services } = await renderEditor({ address });

    await pressButton('Find address');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.geocoder.requestedAddresses).toEqual([]);
  });

  it.each([
    ['the address was edited', () => fillField('Address', '3 Mill Lane'), SAVED_COORDINATES],
    ['the picker was opened', () => pressButton('Move the pin'), SAVED_COORDINATES],
    ['GPS placed the pin', () => pressButton('Use my location'), FAKE_DEVICE_COORDINATES],
  ])('ignores a reply that arrives after %s', async (_, performAction, coordinates) => {
    const { services } = await renderEditor();
    const deliverResult = deferResult(services.geocoder);
    await pressButton('Find address');
    await performAction();

    await deliverResult();

    expect(getPinCoordinates()).toEqual(coordinates);
  });
});

describe('Save during a lookup', () => {
  async function saveWithoutFix() {
    const { services } = await renderEditor();
    services.locationProvider.result = { status: 'no_fix' };
    const deliverResult = deferResult(services.locationProvider);
    await pressButton('Use my location');
    await pressButton('Save');
    await deliverResult();
  }

  it('waits for the fix and includes it', async () => {
    const app = await renderEditor();
    const deliverResult = deferResult(app.services.locationProvider);
    await pressButton('Use my location');
    await pressButton('Save');

    await deliverResult();

    expect(getPendingMutations(app)).toMatchObject([{ fields: FAKE_DEVICE_COORDINATES }]);
  });

  it('says that nothing is saved if there is no fix', async () => {
    await saveWithoutFix();

    expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).not.toBeBusy();
  });

  it('removes "Not saved yet" on the second Save', async () => {
    await saveWithoutFix();

    await pressButton('Save');

    expect(screen.queryByText(/^Not saved yet/)).not.toBeOnTheScreen();
  });

  it('is cancelled by discarding the editor', async () => {
    const app = await renderEditor();
    const deliverResult = deferResult(app.services.locationProvider);
    await fillField('Address', '3 Mill Lane');
    await pressButton('Use my location');
    await pressButton('Save');
    await pressButton('Close');
    await pressButton('Discard');

    await deliverResult();

    expect(getPendingMutations(app)).toEqual([]);
  });
});
