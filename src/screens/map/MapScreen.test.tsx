import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { buildJournalEntry, buildLabel, buildVisit } from '@test/factories';
import { getMapState, pressMap } from '@test/fakes/FakeMapView';
import { getMarkerNames, renderMap, searchVisits } from '@test/mapSteps';
import { receiveChanges } from '@test/renderApp';
import { pressButton, pressTab, toggleCheckbox } from '@test/userActions';

const study = buildLabel({ name: 'Bible Study', color: '#833BBF' });
const interested = buildLabel({ name: 'Interested', color: '#17753F' });
const marta = buildVisit({
  address: '14 Linden Road, Ashford',
  lat: 51.147,
  lng: 0.874,
  labelIds: [study.id, interested.id],
});
const tanaka = buildVisit({ name: 'Mr Tanaka', lat: 51.14, lng: 0.86 });
const data = { visits: [marta, tanaka], labels: [interested, study] };

function queryCallout(name: string) {
  return screen.queryByRole('heading', { name });
}

function getMarker(name: string) {
  return getMapState().markers.find((marker) => marker.accessibilityLabel === name)!;
}

describe('pins', () => {
  it('shows a pin for each visit with a location', async () => {
    await renderMap({ visits: [marta, tanaka, buildVisit({ name: 'Mei' })] });

    expect(getMarkerNames()).toEqual(['Marta Okafor', 'Mr Tanaka']);
  });

  it('fills a pin with the colour of the first label', async () => {
    await renderMap(data);

    const pin = screen.getByRole('button', { name: 'Marta Okafor' });
    const [icon] = pin.queryAll((element) => element.type === 'Ionicons');

    expect(icon?.parent?.children[0]).toHaveStyle({ backgroundColor: '#833BBF' });
  });

  it('redraws a pin when its label is recoloured', async () => {
    const app = await renderMap(data);
    const { appearanceKey } = getMarker('Marta Okafor');

    await receiveChanges(app, { labels: [{ ...study, color: '#BE2F2A' }] });

    expect(getMarker('Marta Okafor').appearanceKey).not.toBe(appearanceKey);
  });

  it('enlarges the selected pin', async () => {
    await renderMap(data);

    await pressButton('Marta Okafor');

    expect(getMarker('Marta Okafor').content.props).toMatchObject({ isLarge: true });
  });

  it('keeps the other markers unchanged when a pin is selected', async () => {
    await renderMap(data);
    const marker = getMarker('Mr Tanaka');

    await pressButton('Marta Okafor');

    expect(getMarker('Mr Tanaka')).toBe(marker);
  });

  it('follows a filter that is set on the Dashboard', async () => {
    await renderMap(data);

    await pressTab('Visits');
    await toggleCheckbox('Bible Study');
    await pressTab('Map');

    expect(getMarkerNames()).toEqual(['Marta Okafor']);
  });

  it('explains the blank map while offline', async () => {
    await renderMap(data);

    expect(screen.getByText(/Offline\. Streets may be missing/)).toBeOnTheScreen();
  });
});

describe('callout', () => {
  it.each([
    [0, 'Visited today'],
    [1, 'Visited yesterday'],
    [4, 'Visited 4 days ago'],
  ])('shows the short address and a last visit %d days ago', async (dayCount, text) => {
    const at = subDays(new Date(), dayCount).toISOString();
    await renderMap({ ...data, journalEntries: [buildJournalEntry({ visitId: marta.id, at })] });

    await pressButton('Marta Okafor');

    expect(screen.getByText(`14 Linden Road · ${text}`)).toBeOnTheScreen();
  });

  it('says when nobody was at home on the last visit', async () => {
    const at = new Date().toISOString();
    const attempt = buildJournalEntry({ visitId: marta.id, at, outcome: 'not_at_home' });
    await renderMap({ ...data, journalEntries: [attempt] });

    await pressButton('Marta Okafor');

    expect(screen.getByText(/Not at home today/)).toBeOnTheScreen();
  });

  it('opens the visit', async () => {
    await renderMap(data);

    await pressButton('Mr Tanaka');
    await pressButton('Open');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'VisitDetail',
      params: { visitId: tanaka.id },
    });
  });

  it('gives directions to the latest coordinates of the visit', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'ios' ? '18.4' : 36);
    const app = await renderMap(data);
    await pressButton('Mr Tanaka');

    await receiveChanges(app, { visits: [{ ...tanaka, lat: 52, lng: 1 }] });
    await pressButton('Directions');
    await pressButton('Google Maps');

    expect(openURL).toHaveBeenCalledWith(expect.stringContaining('=52.000000%2C1.000000&'));
  });

  it.each([
    ['its close button', () => pressButton('Close')],
    ['a tap on the map', () => pressMap({ lat: 51, lng: 1 })],
    ['a search that excludes its visit', () => searchVisits('tanaka')],
  ])('closes after %s', async (_, closeCallout) => {
    await renderMap(data);
    await pressButton('Marta Okafor');

    await closeCallout();

    expect(queryCallout('Marta Okafor')).not.toBeOnTheScreen();
  });

  it('stays closed when its visit matches the search again', async () => {
    await renderMap(data);
    await pressButton('Marta Okafor');

    await searchVisits('tanaka');
    await searchVisits('');

    expect(queryCallout('Marta Okafor')).not.toBeOnTheScreen();
  });

  it('closes when another device deletes its visit', async () => {
    const app = await renderMap(data);
    await pressButton('Marta Okafor');

    await receiveChanges(app, { visits: [{ ...marta, deleted: true }] });

    expect(queryCallout('Marta Okafor')).not.toBeOnTheScreen();
  });

  it('keeps its visit when a sync adds a newer one to the same pin', async () => {
    const app = await renderMap(data);
    await pressButton('Marta Okafor');
    const { lat, lng } = marta;

    await receiveChanges(app, {
      visits: [buildVisit({ name: 'Flat 2', lat, lng, firstContactAt: '2026-06-01' })],
    });

    expect(queryCallout('Marta Okafor')).toBeOnTheScreen();
    expect(getMarkerNames()).toContain('Marta Okafor and 1 more');
  });

  it.each(['Flat 1', 'Flat 2'])('reaches %s at identical coordinates', async (name) => {
    const visits = [1, 2].map((flatNumber) =>
      buildVisit({ name: `Flat ${flatNumber}`, lat: 51, lng: 1 }),
    );
    await renderMap({ visits });

    await pressButton(/and 1 more/);
    await pressButton('1 more visit here');
    await pressButton(`${name} No address`);

    expect(queryCallout(name)).toBeOnTheScreen();
  });
});

describe('without pins', () => {
  it('says that there are no visits yet', async () => {
    await renderMap();

    expect(screen.getByRole('heading', { name: 'No visits yet' })).toBeOnTheScreen();
  });

  it('offers to clear a search that matches nothing', async () => {
    await renderMap(data);
    await searchVisits('nobody');

    await pressButton('Clear filters');

    expect(getMarkerNames()).toHaveLength(2);
  });

  it('leads to placing the visits if none has a location', async () => {
    await renderMap({ visits: [buildVisit()] });

    await pressButton('Add locations');

    expect(screen.getByRole('heading', { name: 'Without location' })).toBeOnTheScreen();
  });
});
