// The rules of the forms that create and join a family.
import { z } from 'zod';

import { zCreateFamilyRequest, zFamily } from '@/lib/api/generated/zod.gen';

const INVITE_CODE_LENGTH = Number(zFamily.shape.inviteCode.maxLength);

/** Extracts the code from what was typed, or from a pasted invitation that ends in ": CODE". */
export function normalizeInviteCode(text: string): string {
  const normalizedText = text.normalize('NFKC').toUpperCase();
  return (
    normalizedText
      .slice(normalizedText.lastIndexOf(':') + 1)
      .replace(/[^A-Z0-9]/g, '')
      // No code contains 0 or 1, so these digits can only be misread letters.
      .replaceAll('0', 'O')
      .replaceAll('1', 'I')
  );
}

export const createFamilyFormSchema = z.object({
  name: z.string().trim().pipe(zCreateFamilyRequest.shape.name),
});

export const joinFamilyFormSchema = z.object({
  inviteCode: z
    .string()
    .overwrite(normalizeInviteCode)
    .refine((code) => code.length === INVITE_CODE_LENGTH, {
      params: { messageKey: 'family.join.malformedCode', length: INVITE_CODE_LENGTH },
    }),
});
