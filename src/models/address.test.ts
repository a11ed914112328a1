import { getShortAddress } from './address';

it.each([
  ['14 Linden Road, Ashford, TN24 8AB', '14 Linden Road'],
  ['14 Linden Road\nAshford', '14 Linden Road'],
  ['Flat 2, 14 Linden Road, Ashford', 'Flat 2, 14 Linden Road'],
  ['14b, rue des Lilas, Lyon', '14b, rue des Lilas'],
  ['Northgate, Ashford', 'Northgate'],
  ['Apt. 4B', 'Apt. 4B'],
  ['東京都港区芝公園4-2-8', '東京都港区芝公園4-2-8'],
  [' , ', ''],
])('shortens %j to %j', (address, expected) => {
  expect(getShortAddress(address)).toBe(expected);
});
