import { fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { buildVisitGrid } from '@test/buildVisitGrid';
import { buildVisit } from '@test/factories';
import { FAKE_DEVICE_COORDINATES } from '@test/fakes/FakeLocationProvider';
import { getMapState, panMap } from '@test/fakes/FakeMapView';
import { getMarkerNames, renderMap, searchVisits } from '@test/mapSteps';
import { receiveChanges } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const marta = buildVisit({ lat: 51.25, lng: 1 });
const tanaka = buildVisit({ name: 'Mr Tanaka', lat: 50.75, lng: 0 });
const data = { visits: [marta, tanaka] };
const DISTANT_REGION = { lat: 40, lng: -3, latDelta: 0.1, lngDelta: 0.1 };

describe('camera', () => {
  it('opens fitted to the pins', async () => {
    await renderMap(data);

    expect(getMapState().initialRegion).toMatchObject({ lat: 51, lng: 0.5, lngDelta: 1.25 });
  });

  it('stays still when a sync adds a visit', async () => {
    const app = await renderMap({ visits: [marta] });

    await receiveChanges(app, { visits: [tanaka] });

    expect(getMapState().cameraMoves).toEqual([]);
  });

  it('stays still when a sync moves the selected visit', async () => {
    const app = await renderMap(data);
    await pressButton('Marta Okafor');

    await receiveChanges(app, { visits: [{ ...marta, lat: 40 }] });

    expect(getMapState().cameraMoves).toEqual([]);
  });

  it('fits only the first pins that arrive after it opened empty', async () => {
    const app = await renderMap();

    await receiveChanges(app, { visits: [marta] });
    await receiveChanges(app, { visits: [tanaka] });

    expect(getMapState().cameraMoves).toMatchObject([{ lat: 51.25, lng: 1 }]);
  });

  it('does not fit the first pins after the user has zoomed in', async () => {
    const app = await renderMap();
    await panMap(DISTANT_REGION);

    await receiveChanges(app, data);

    expect(getMapState().cameraMoves).toEqual([]);
  });

  it('pans south when the callout would cover the selected pin', async () => {
    await renderMap(data);

    await pressButton('Mr Tanaka');

    expect(getMapState().cameraMoves[0]?.lat).toBeLessThan(51);
  });

  it('moves to a match that is out of view on request', async () => {
    await renderMap(data);
    await panMap(DISTANT_REGION);
    await searchVisits('tanaka');

    await pressButton('Show the match');

    expect(getMapState().cameraMoves).toMatchObject([{ lat: 50.75, lng: 0 }]);
  });

  it('offers no move when every match is in view', async () => {
    await renderMap(data);

    await searchVisits('tanaka');

    expect(screen.queryByRole('button', { name: /^Show/ })).not.toBeOnTheScreen();
  });

  it('returns to the pins after the user has panned away from all of them', async () => {
    await renderMap(data);
    await panMap(DISTANT_REGION);

    await pressButton('Show all visits');

    expect(getMapState().cameraMoves).toMatchObject([{ lat: 51, lng: 0.5 }]);
  });

  it('zooms in when a cluster is tapped', async () => {
    await renderMap({ visits: buildVisitGrid(400) });
    const { lngDelta } = getMapState().initialRegion;

    await fireEvent.press(screen.getAllByRole('button', { name: /visits, zoom in/ })[0]!);

    expect(getMapState().cameraMoves[0]?.lngDelta).toBeLessThan(lngDelta);
  });
});

describe('Use my location', () => {
  it('reads no location until it is tapped', async () => {
    const { services } = await renderMap(data);

    await pressButton('Marta Okafor');

    expect(services.locationProvider.readCount).toBe(0);
  });

  it('centres the map once', async () => {
    const app = await renderMap({ visits: [marta] });

    await pressButton('Use my location');
    await receiveChanges(app, { visits: [tanaka] });

    expect(getMapState().cameraMoves).toMatchObject([FAKE_DEVICE_COORDINATES]);
  });

  it.each([
    ['keeps a close zoom', 0.002, 0.002],
    ['zooms in from a wide view', 5, 0.01],
  ])('%s', async (_description, span, expectedSpan) => {
    await renderMap(data);
    await panMap({ ...DISTANT_REGION, latDelta: span, lngDelta: span });

    await pressButton('Use my location');

    expect(getMapState().cameraMoves).toEqual([
      { ...FAKE_DEVICE_COORDINATES, latDelta: expectedSpan, lngDelta: expectedSpan },
    ]);
  });

  it('marks the position', async () => {
    await renderMap(data);

    await pressButton('Use my location');

    expect(getMarkerNames()).toContain('Your location');
  });

  it('adds the distance to the callout, in the measurement system of the device', async () => {
    await renderMap(data);

    await pressButton('Use my location');
    await pressButton('Marta Okafor');

    expect(screen.getByText('8.9 mi away')).toBeOnTheScreen();
  });

  it('leads to Settings when the permission is denied', async () => {
    const { services } = await renderMap(data);
    services.locationProvider.result = { status: 'denied' };

    await pressButton('Use my location');
    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('reports a missing fix', async () => {
    const { services } = await renderMap(data);
    services.locationProvider.result = { status: 'no_fix' };

    await pressButton('Use my location');

    expect(screen.getByText(/could not find where you are/)).toBeOnTheScreen();
  });
});
