import { normalizePhone } from './phone';

it.each([
  ['direction marks', '\u202a+44 1233 555010\u202c\u200e', '+44 1233 555010'],
  ['non-breaking spaces', '01233\u00a0555\u202f010', '01233 555 010'],
  ['typographic dashes', '555\u2011010\u20134\u22122', '555-010-4-2'],
  ['full-width characters', '＋８１（３）', '+81(3)'],
  ['Arabic and Devanagari digits', '٠٥٩ ०५९', '059 059'],
  ['surrounding spaces', ' 555 0100 ', '555 0100'],
])('normalizes a number with %s', (_, phone, expected) => {
  expect(normalizePhone(phone)).toBe(expected);
});
