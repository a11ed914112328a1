import { getQuickDate } from './nextVisit';

it('counts from today and takes the clock time of a backdated entry', () => {
  const entryDate = new Date(2027, 0, 5, 10, 40, 25);

  expect(getQuickDate(1, entryDate, new Date(2027, 0, 8, 23, 30))).toEqual(
    new Date(2027, 0, 9, 10, 40),
  );
});

it('keeps the clock time across a clock change', () => {
  // Auckland's clocks go back on 4 April 2027.
  const now = new Date(2027, 3, 1, 10, 30);

  expect(getQuickDate(7, now, now)).toEqual(new Date(2027, 3, 8, 10, 30));
});
