import { t } from '@/i18n';

import { createFamilyFormSchema, joinFamilyFormSchema, normalizeInviteCode } from './familyForms';

describe('the invite code', () => {
  it.each(['K7M4QX', 'k7m4qx', ' K7M 4QX\n', 'K7M-4QX', 'K7M–4QX.', 'Ｋ７Ｍ４ＱＸ'])(
    'is read from %j',
    (inviteCode) => {
      expect(joinFamilyFormSchema.parse({ inviteCode })).toEqual({ inviteCode: 'K7M4QX' });
    },
  );

  it('is read from a whole pasted invitation', () => {
    const invitation = t('family.invite.message', { name: 'Home: Bennetts', code: 'K7M4QX' });

    expect(normalizeInviteCode(invitation)).toBe('K7M4QX');
  });

  it('has the digits 0 and 1 corrected to the letters O and I', () => {
    expect(normalizeInviteCode('K0M1QX')).toBe('KOMIQX');
  });

  it.each(['', 'K7M4Q', 'K7M4QXX'])('is refused as %j', (inviteCode) => {
    expect(joinFamilyFormSchema.safeParse({ inviteCode }).success).toBe(false);
  });
});

describe('the family name', () => {
  it('is trimmed', () => {
    expect(createFamilyFormSchema.parse({ name: ' Bennetts ' })).toEqual({ name: 'Bennetts' });
  });

  it.each(['  ', 'x'.repeat(41)])('is refused as %j', (name) => {
    expect(createFamilyFormSchema.safeParse({ name }).success).toBe(false);
  });
});
