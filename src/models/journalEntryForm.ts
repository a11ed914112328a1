// The entry editor's values, their rules, and the record fields that they become.
import { z } from 'zod';

import { zJournalEntryUpdateFields } from '@/lib/api/generated/zod.gen';

import { addPublication } from './publications';
import type { JournalEntry } from './records';

export type JournalEntryFields = Pick<
  JournalEntry,
  'at' | 'outcome' | 'topics' | 'publications' | 'followUpPlan' | 'nextVisitAt'
>;

/** JSON values only, because a draft stores them. */
export interface JournalEntryValues extends JournalEntryFields {
  /** A title that is typed but not yet added to `publications`. */
  publicationInput: string;
  shouldRemind: boolean;
}

const fieldSchemas = zJournalEntryUpdateFields.required().shape;

export function getNewEntryValues(now: Date): JournalEntryValues {
  return {
    at: now.toISOString(),
    outcome: 'conversation',
    topics: '',
    publications: [],
    publicationInput: '',
    followUpPlan: '',
    nextVisitAt: null,
    shouldRemind: true,
  };
}

export function getEntryValues(entry: JournalEntry, shouldRemind: boolean): JournalEntryValues {
  const { outcome, topics, publications, followUpPlan } = entry;
  return {
    // The server's timestamp format differs, and changes are detected by comparing strings.
    at: new Date(entry.at).toISOString(),
    outcome,
    topics,
    publications,
    publicationInput: '',
    followUpPlan,
    nextVisitAt: entry.nextVisitAt && new Date(entry.nextVisitAt).toISOString(),
    shouldRemind,
  };
}

export function getEntryFields(values: JournalEntryValues): JournalEntryFields {
  const isConversation = values.outcome === 'conversation';
  return {
    at: values.at,
    outcome: values.outcome,
    topics: values.topics.trim(),
    publications: addPublication(values.publications, values.publicationInput),
    followUpPlan: isConversation ? values.followUpPlan.trim() : '',
    nextVisitAt: isConversation ? values.nextVisitAt : null,
  };
}

export function isBlankConversation(fields: JournalEntryFields): boolean {
  const { outcome, topics, publications, followUpPlan, nextVisitAt } = fields;
  return (
    outcome === 'conversation' &&
    !topics &&
    publications.length === 0 &&
    !followUpPlan &&
    !nextVisitAt
  );
}

/** The message for the limit that adding `text` to `titles` would exceed, if any. */
export function findPublicationError(titles: string[], text: string): string | undefined {
  const { error } = fieldSchemas.publications.safeParse(addPublication(titles, text));
  return error?.issues[0]?.message;
}

/** @param initialAt Always accepted, since it may come from a device whose clock is ahead. */
export function createJournalEntrySchema(
  initialAt: string,
): z.ZodType<JournalEntryValues, JournalEntryValues> {
  return z
    .object({
      at: fieldSchemas.at.refine((at) => at === initialAt || Date.parse(at) <= Date.now(), {
        params: { messageKey: 'journal.editor.futureEntry' },
      }),
      outcome: fieldSchemas.outcome,
      topics: z.string().trim().pipe(fieldSchemas.topics),
      publications: z.array(z.string()),
      publicationInput: z.string(),
      followUpPlan: z.string().trim().pipe(fieldSchemas.followUpPlan),
      nextVisitAt: fieldSchemas.nextVisitAt,
      shouldRemind: z.boolean(),
    })
    .refine(({ at, nextVisitAt }) => !nextVisitAt || Date.parse(nextVisitAt) >= Date.parse(at), {
      path: ['nextVisitAt'],
      params: { messageKey: 'journal.editor.earlyNextVisit' },
    })
    .superRefine(({ publications, publicationInput }, context) => {
      const message = findPublicationError(publications, publicationInput);
      if (message) {
        context.addIssue({ code: 'custom', path: ['publicationInput'], message });
      }
    });
}
