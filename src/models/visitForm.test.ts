import { buildVisit } from '@test/factories';

import {
  createVisitFormSchema,
  getChangedVisitFields,
  getVisitFormValues,
  type VisitFormValues,
} from './visitForm';

jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });

const initialValues = getVisitFormValues(buildVisit({ lat: 51, lng: 1, phone: '555 0100' }));

function getInvalidFields(changes: Partial<VisitFormValues>, storedValues = initialValues) {
  const { error } = createVisitFormSchema(storedValues).safeParse({ ...storedValues, ...changes });
  return error?.issues.map((issue) => issue.path[0]) ?? [];
}

describe('validation', () => {
  it.each([
    ['name', 80],
    ['address', 200],
    ['phone', 40],
    ['notes', 2000],
  ])('limits %s to %i characters after trimming', (name, maxLength) => {
    expect(getInvalidFields({ [name]: ` ${'1'.repeat(maxLength)} ` })).toEqual([]);
    expect(getInvalidFields({ [name]: '1'.repeat(maxLength + 1) })).toEqual([name]);
  });

  it.each([
    { lat: 90.1, lng: 0 },
    { lat: 0, lng: -180.1 },
  ])('refuses the coordinates %j', (coordinates) => {
    expect(getInvalidFields({ coordinates })).toEqual(['coordinates']);
  });

  it('accepts a first contact today', () => {
    expect(getInvalidFields({ firstContactAt: '2027-01-08' })).toEqual([]);
  });

  it('refuses a first contact tomorrow', () => {
    expect(getInvalidFields({ firstContactAt: '2027-01-09' })).toEqual(['firstContactAt']);
  });

  it('accepts a stored first contact that is tomorrow in this time zone', () => {
    const storedValues = { ...initialValues, firstContactAt: '2027-01-09' };

    expect(getInvalidFields({ name: 'Marta' }, storedValues)).toEqual([]);
  });
});

it.each([0, 23])('dates a new visit by the local day at hour %i', (hour) => {
  jest.setSystemTime(new Date(2027, 0, 8, hour, 30));

  expect(getVisitFormValues().firstContactAt).toBe('2027-01-08');
});

describe('changed fields', () => {
  function getChanges(changes: Partial<VisitFormValues>) {
    return getChangedVisitFields(initialValues, { ...initialValues, ...changes });
  }

  it('are empty for an unchanged form', () => {
    expect(getChanges({})).toEqual({});
  });

  it('include both coordinates when one changes', () => {
    expect(getChanges({ coordinates: { lat: 51, lng: 0 } })).toEqual({ lat: 51, lng: 0 });
  });

  it('clear both coordinates when the location is removed', () => {
    expect(getChanges({ coordinates: null })).toEqual({ lat: null, lng: null });
  });

  it('hold null for a cleared phone number', () => {
    expect(getChanges({ phone: '' })).toEqual({ phone: null });
  });
});
