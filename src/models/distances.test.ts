import { convertDistance } from './distances';

it.each([
  [0, 'metric', 10, 'metres'],
  [347, 'metric', 350, 'metres'],
  [998, 'metric', 1, 'kilometres'],
  [2340, 'metric', 2.3, 'kilometres'],
  [23_400, 'metric', 23, 'kilometres'],
  [100, 'uk', 110, 'yards'],
  [800, 'uk', 0.5, 'miles'],
  [100, 'us', 330, 'feet'],
  [400, 'us', 0.2, 'miles'],
] as const)('shows %d m in the %s system as %d %s', (metres, system, value, unit) => {
  expect(convertDistance(metres, system)).toEqual({ value, unit });
});
