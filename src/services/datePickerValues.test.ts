// Tests the range and result rules of the date pickers.
import type { DatePickerProps } from './DatePicker';
import { applySelection, getInitialSelection, getSelectableRange } from './datePickerValues';

const value = new Date(2027, 3, 1, 10, 30, 45);

function buildProps(overrides: Partial<DatePickerProps>) {
  return { mode: 'date', value, ...overrides } as DatePickerProps;
}

describe('applySelection', () => {
  it('keeps the local time when the day moves across a clock change', () => {
    expect(applySelection('date', value, new Date(2027, 3, 8))).toEqual(
      new Date(2027, 3, 8, 10, 30),
    );
  });

  it('keeps the local day when the time changes', () => {
    const selection = new Date(2000, 0, 1, 23, 59);

    expect(applySelection('time', value, selection)).toEqual(new Date(2027, 3, 1, 23, 59));
  });
});

describe('getSelectableRange', () => {
  it('covers whole days', () => {
    expect(getSelectableRange(buildProps({ minimumDate: value, maximumDate: value }))).toEqual({
      minimumDate: new Date(2027, 3, 1),
      maximumDate: new Date(2027, 3, 1, 23, 59, 59, 999),
    });
  });

  it('has no limits in time mode', () => {
    expect(getSelectableRange(buildProps({ mode: 'time', minimumDate: value }))).toEqual({});
  });
});

describe('getInitialSelection', () => {
  it.each([
    ['no limit', {}, value],
    ['a later minimum', { minimumDate: new Date(2027, 3, 5) }, new Date(2027, 3, 5)],
    ['an earlier maximum', { maximumDate: new Date(2027, 2, 5) }, new Date(2027, 2, 5)],
  ])('starts on the nearest selectable day with %s', (_name, limits, expectedDay) => {
    expect(getInitialSelection(buildProps(limits)).toDateString()).toBe(expectedDay.toDateString());
  });
});
