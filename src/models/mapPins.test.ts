import { buildSummary } from '@test/factories';

import { buildPins, findSelection, getVisitsWithoutLocation, sortByAddress } from './mapPins';

const firstFlat = buildSummary({ lat: 51.147, lng: 0.874 });
const secondFlat = buildSummary({ lat: 51.147001, lng: 0.874 });
const neighbour = buildSummary({ lat: 51.14705, lng: 0.874 });
const withoutLocation = buildSummary();

it('gives visits 5 m apart a pin each', () => {
  expect(buildPins([firstFlat, neighbour])).toHaveLength(2);
});

it('gives visits 10 cm apart one shared pin', () => {
  expect(buildPins([firstFlat, secondFlat])).toMatchObject([
    { summaries: [firstFlat, secondFlat] },
  ]);
});

it('builds no pin for a visit without a location', () => {
  expect(buildPins([withoutLocation])).toEqual([]);
});

it('does not count a visit at latitude and longitude 0 as without location', () => {
  const summaries = [buildSummary({ lat: 0, lng: 0 }), withoutLocation];

  expect(getVisitsWithoutLocation(summaries)).toEqual([withoutLocation]);
});

it('selects a visit of a shared pin with its own coordinates', () => {
  const selection = findSelection(buildPins([firstFlat, secondFlat]), secondFlat.visit.id);

  expect(selection).toMatchObject({ summary: secondFlat, coordinates: { lat: 51.147001 } });
});

it('selects nothing for a visit that has no pin', () => {
  expect(findSelection(buildPins([firstFlat]), neighbour.visit.id)).toBeNull();
});

it('sorts flats by number', () => {
  const summaries = ['Flat 10', 'flat 2', 'Flat 1'].map((address) => buildSummary({ address }));

  const addresses = sortByAddress(summaries).map(({ visit }) => visit.address);

  expect(addresses).toEqual(['Flat 1', 'flat 2', 'Flat 10']);
});
