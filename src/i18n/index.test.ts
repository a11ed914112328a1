import { z } from 'zod';

import { zErrorCode } from '@/lib/api/generated/zod.gen';

import { getErrorMessage, isKnownError, t } from '.';

describe('t', () => {
  it.each(["O'Brien & <Sons>", '{{name}}', '$t(common.save)', '$&'])(
    'interpolates %s as plain text',
    (name) => {
      expect(t('common.removeItem', { name })).toBe(`Remove ${name}`);
    },
  );

  it('selects English plurals without Intl.PluralRules, as on Hermes', () => {
    const { PluralRules } = Intl;
    Object.assign(Intl, { PluralRules: undefined });
    let texts: string[] = [];

    jest.isolateModules(() => {
      const isolated = jest.requireActual('./translate');
      texts = [0, 1, 2].map((count) => isolated.t('common.dates.daysAgo', { count }));
    });
    Object.assign(Intl, { PluralRules });

    expect(texts).toEqual(['0 days ago', '1 day ago', '2 days ago']);
  });
});

describe('getErrorMessage', () => {
  it("selects the text by the error's code", () => {
    expect(getErrorMessage({ code: 'family_full', message: 'Ignored' })).toBe('Family is full');
  });

  it('has text for every code in the API schema', () => {
    expect(zErrorCode.options.filter((code) => !isKnownError({ code }))).toEqual([]);
  });

  it.each([null, 'text', new Error('Internal detail'), { code: 'toString' }])(
    'returns the generic text for %p',
    (error) => {
      expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
    },
  );
});

describe('zod messages', () => {
  const createFailingSchema = (params: object) => z.string().refine(() => false, { params });

  it.each([
    ['Fill this in', z.string().trim().min(1), '  '],
    ['Fill this in', z.email(), ''],
    ['Use at least 8 characters', z.string().min(8), 'short'],
    ['Use 3 characters or fewer', z.string().max(3), 'long'],
    ['Add no more than 1', z.array(z.string()).max(1), ['a', 'b']],
    ['Enter an email address like name@example.com', z.email(), 'ruth'],
    ['Check this for typing mistakes', z.string().regex(/^\d+$/), 'abc'],
    [
      'Use only digits, spaces and + - ( )',
      createFailingSchema({ messageKey: 'validation.phone' }),
      'abc',
    ],
    [
      'Use at least 6 characters',
      createFailingSchema({ messageKey: 'validation.tooShort', count: 6 }),
      'abc',
    ],
    ['Check this and try again', createFailingSchema({ messageKey: 'missing.key' }), 'abc'],
  ])('reports "%s"', (expected, schema, input) => {
    expect(schema.safeParse(input).error?.issues[0]?.message).toBe(expected);
  });
});
