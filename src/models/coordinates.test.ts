import { formatCoordinates, getDistanceMetres, getVisitCoordinates } from './coordinates';

it('accepts latitude and longitude 0 as a location', () => {
  expect(getVisitCoordinates({ lat: 0, lng: 0 })).toEqual({ lat: 0, lng: 0 });
});

it('returns no coordinates for a visit without a location', () => {
  expect(getVisitCoordinates({ lat: null, lng: null })).toBeNull();
});

it('formats a value close to 0 without an exponent', () => {
  expect(formatCoordinates({ lat: 51.4779, lng: -9e-7 })).toBe('51.477900,-0.000001');
});

it.each([
  ['London to Paris', { lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }, 344],
  ['across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
  ['between antipodes', { lat: 12, lng: 0 }, { lat: -12, lng: 180 }, 20_015],
])('measures the distance %s', (_, from, to, kilometres) => {
  expect(Math.round(getDistanceMetres(from, to) / 1000)).toBe(kilometres);
});
