import { randomUUID } from 'node:crypto';

import type { MutationInput, Rejection } from '@/models/mutations';

export function buildRejection(
  input: MutationInput,
  overrides: Partial<Rejection> = {},
): Rejection {
  return {
    sequence: 0,
    mutation: { ...input, id: randomUUID() },
    savedAt: '2027-01-08T10:00:00Z',
    visitId: null,
    subjectName: 'Marta Okafor',
    errorCode: 'not_found',
    ...overrides,
  };
}
