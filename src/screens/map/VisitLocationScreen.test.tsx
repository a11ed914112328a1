import { screen } from '@testing-library/react-native';

import { getPendingMutations } from '@test/createTestDevice';
import { buildVisit } from '@test/factories';
import { FAKE_GEOCODE_MATCH } from '@test/fakes/FakeGeocoder';
import { FAKE_DEVICE_COORDINATES } from '@test/fakes/FakeLocationProvider';
import { getMapState, pressMap } from '@test/fakes/FakeMapView';
import { deferResult } from '@test/locationSteps';
import { getMarkerNames, renderMap, searchVisits } from '@test/mapSteps';
import { receiveChanges } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const mei = buildVisit({ name: 'Mei', address: '2 Market Street' });
const TAPPED_COORDINATES = { lat: 0, lng: 0 };

async function renderLocationScreen() {
  const app = await renderMap({ visits: [mei] });
  await pressButton('1 without location');
  await pressButton(/^Mei/);
  return app;
}

it('lists the visits without a location that match the search', async () => {
  await renderMap({
    visits: [mei, buildVisit({ name: 'Linda' }), buildVisit({ name: 'Meir', lat: 51, lng: 1 })],
  });
  await searchVisits('mei');

  await pressButton('1 without location');

  expect(screen.getByRole('button', { name: /Mei|Linda/ })).toHaveTextContent(/2 Market Street/);
});

it('saves only the coordinates, 0 included', async () => {
  const app = await renderLocationScreen();

  await pressMap(TAPPED_COORDINATES);
  await pressButton('Save');

  expect(getPendingMutations(app)).toEqual([
    { id: expect.any(String), type: 'visit.update', recordId: mei.id, fields: TAPPED_COORDINATES },
  ]);
});

it('leads back to the new pin after the last visit is placed', async () => {
  await renderLocationScreen();
  await pressMap(TAPPED_COORDINATES);
  await pressButton('Save');

  await pressButton('Back to the map');

  expect(getMarkerNames()).toEqual(['Mei']);
});

it('moves the camera to the address that is found', async () => {
  await renderLocationScreen();
  const { lat, lng } = FAKE_GEOCODE_MATCH;

  await pressButton('Find address');

  expect(getMapState().cameraMoves).toMatchObject([{ lat, lng }]);
});

it('waits for a pending fix on Save', async () => {
  const app = await renderLocationScreen();
  const deliverResult = deferResult(app.services.locationProvider);
  await pressButton('Use my location');
  await pressButton('Save');

  await deliverResult();

  expect(getPendingMutations(app)).toMatchObject([{ fields: FAKE_DEVICE_COORDINATES }]);
});

it('asks for a pin before saving', async () => {
  await renderLocationScreen();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Place the pin before saving.');
});

it('asks before discarding a placed pin', async () => {
  await renderLocationScreen();
  await pressMap(TAPPED_COORDINATES);

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps the pin when storage is full', async () => {
  const app = await renderLocationScreen();
  await pressMap(TAPPED_COORDINATES);
  app.storage.setFull(true);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(getMapState().markers).toMatchObject([{ coordinates: TAPPED_COORDINATES }]);
});

it('keeps the pin when another device places the same visit', async () => {
  const app = await renderLocationScreen();
  await pressMap(TAPPED_COORDINATES);

  await receiveChanges(app, { visits: [{ ...mei, lat: 51, lng: 1 }] });

  expect(getMapState().markers).toMatchObject([{ coordinates: TAPPED_COORDINATES }]);
});

it('saves nothing if the visit is deleted while Save waits for a fix', async () => {
  const app = await renderLocationScreen();
  const deliverResult = deferResult(app.services.locationProvider);
  await pressButton('Use my location');
  await pressButton('Save');
  await receiveChanges(app, { visits: [{ ...mei, deleted: true }] });

  await deliverResult();

  expect(getPendingMutations(app)).toEqual([]);
});

it('refuses to save after another device deletes the visit', async () => {
  const app = await renderLocationScreen();
  await pressMap(TAPPED_COORDINATES);
  const deletedAt = new Date().toISOString();
  await receiveChanges(app, { visits: [{ ...mei, deleted: true, deletedAt }] });

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/This visit was deleted/);
  expect(getPendingMutations(app)).toEqual([]);
});
