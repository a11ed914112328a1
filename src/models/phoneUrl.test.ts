import { getPhoneUrl } from './phoneUrl';

it.each([
  ['07700 900142', 'tel:07700900142'],
  ['(555) 010-0100', 'tel:5550100100'],
  ['+44 (0)1233 555010', 'tel:+441233555010'],
  ['(+44) 7700 900142', 'tel:+447700900142'],
])('dials %p as %p', (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});
