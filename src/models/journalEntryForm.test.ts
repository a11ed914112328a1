import '@/i18n';
import { buildJournalEntry } from '@test/factories';

import {
  createJournalEntrySchema,
  getEntryFields,
  getEntryValues,
  getNewEntryValues,
  type JournalEntryValues,
} from './journalEntryForm';

const FUTURE = '2099-01-01T10:00:00.000Z';
const TWENTY_TITLES = Array.from({ length: 20 }, (_, index) => `Tract ${index}`);
const blankValues = getNewEntryValues(new Date('2026-02-01T10:40:25.500Z'));

function getErrors(overrides: Partial<JournalEntryValues>, initialAt = blankValues.at) {
  const { error } = createJournalEntrySchema(initialAt).safeParse({ ...blankValues, ...overrides });
  return Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []);
}

it('dates a new entry to the millisecond', () => {
  expect(blankValues.at).toBe('2026-02-01T10:40:25.500Z');
});

it('converts the timestamps of the server to the format of the form', () => {
  const entry = buildJournalEntry({
    at: '2026-02-01T10:00:00.123000Z',
    nextVisitAt: '2026-02-08T10:00:00Z',
  });

  expect(getEntryValues(entry, true)).toMatchObject({
    at: '2026-02-01T10:00:00.123Z',
    nextVisitAt: '2026-02-08T10:00:00.000Z',
  });
});

describe('the schema', () => {
  it('accepts an entry without text', () => {
    expect(getErrors({})).toEqual({});
  });

  it('refuses a conversation in the future', () => {
    expect(getErrors({ at: FUTURE })).toEqual({ at: 'Choose a time that has already passed' });
  });

  it('accepts an unchanged future time from a device whose clock is ahead', () => {
    expect(getErrors({ at: FUTURE }, FUTURE)).toEqual({});
  });

  it('refuses a next visit before the entry', () => {
    expect(getErrors({ nextVisitAt: '2026-02-01T10:39:00.000Z' })).toEqual({
      nextVisitAt: 'Choose a time after this conversation',
    });
  });

  describe.each([
    ['topics', 2000],
    ['followUpPlan', 1000],
    ['publicationInput', 80],
  ])('%s', (name, limit) => {
    it(`accepts ${limit} characters between spaces`, () => {
      expect(getErrors({ [name]: ` ${'a'.repeat(limit)} ` })).toEqual({});
    });

    it('refuses one character more', () => {
      expect(getErrors({ [name]: 'a'.repeat(limit + 1) })).toEqual({
        [name]: `Use ${limit} characters or fewer`,
      });
    });
  });

  it('refuses a 21st publication', () => {
    expect(getErrors({ publications: TWENTY_TITLES, publicationInput: 'Bible' })).toEqual({
      publicationInput: 'Add no more than 20',
    });
  });

  it('does not count a duplicate as a 21st publication', () => {
    expect(getErrors({ publications: TWENTY_TITLES, publicationInput: 'tract 3' })).toEqual({});
  });
});

describe('getEntryFields', () => {
  it('keeps the title that is still in the input', () => {
    const values = { ...blankValues, publications: ['Bible'], publicationInput: 'Tract ' };

    expect(getEntryFields(values).publications).toEqual(['Bible', 'Tract']);
  });

  it('gives a not-at-home entry no plan', () => {
    const values = { ...blankValues, followUpPlan: 'Call again', nextVisitAt: FUTURE };

    expect(getEntryFields({ ...values, outcome: 'not_at_home' })).toMatchObject({
      followUpPlan: '',
      nextVisitAt: null,
    });
  });
});
