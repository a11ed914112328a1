import { getDirectionsLinks } from './directions';

const COORDINATES = { lat: -33.8568, lng: 151.2153 };

it('offers only Google Maps outside iOS', () => {
  expect(getDirectionsLinks(COORDINATES, null)).toEqual([
    {
      provider: 'google',
      url: 'https://www.google.com/maps/dir/?api=1&destination=-33.856800%2C151.215300&dir_action=navigate',
    },
  ]);
});

it('offers Apple Maps and Google Maps on iOS', () => {
  const links = getDirectionsLinks(COORDINATES, '26.0');

  expect(links.map((link) => link.provider)).toEqual(['apple', 'google']);
});

it.each(['18.4', '18.4.1', '18.10', '26'])('uses the directions path on iOS %s', (version) => {
  const [appleLink] = getDirectionsLinks(COORDINATES, version);

  expect(appleLink?.url).toBe(
    'https://maps.apple.com/directions?destination=-33.856800,151.215300',
  );
});

it.each(['17.7', '18', '18.3.2'])('uses the daddr parameter on iOS %s', (version) => {
  const [appleLink] = getDirectionsLinks(COORDINATES, version);

  expect(appleLink?.url).toBe('https://maps.apple.com/?daddr=-33.856800,151.215300');
});
