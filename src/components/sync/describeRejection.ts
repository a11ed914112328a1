// Puts a refused mutation into the user's words: what it was, why it failed and what it held.
import { getErrorMessage, t } from '@/i18n';
import { formatDate, formatTime } from '@/i18n/dates';
import type {
  JournalEntryUpdateFields,
  LabelUpdateFields,
  ReminderUpdateFields,
  VisitCreateFields,
} from '@/lib/api/generated/types.gen';
import { formatCoordinates, getVisitCoordinates } from '@/models/coordinates';
import type { Rejection } from '@/models/mutations';
import type { RecordSet } from '@/models/records';
import { getSwatchName } from '@/ui/swatches';

type MutationFields = Partial<VisitCreateFields> &
  JournalEntryUpdateFields &
  LabelUpdateFields &
  ReminderUpdateFields;

export interface FieldText {
  label: string;
  text: string;
}

interface RejectionDescription {
  change: string;
  reason: string;
  fields: FieldText[];
}

function getReason({ errorCode }: Rejection): string {
  switch (errorCode) {
    case 'not_found':
    case 'validation_failed':
    case 'visit_deleted':
      return t(`sync.reasons.${errorCode}`);
    default:
      return getErrorMessage({ code: errorCode });
  }
}

/** Returns no item for an absent field, and an empty text for a null one. */
function describeField<Value>(
  label: string,
  value: Value | null | undefined,
  formatValue: (value: Value) => string = String,
): FieldText[] {
  return value === undefined ? [] : [{ label, text: value === null ? '' : formatValue(value) }];
}

function describeFields(
  fields: MutationFields,
  labels: RecordSet['labels'],
  now: Date,
): FieldText[] {
  const { lat, lng = null } = fields;
  const coordinates = lat === undefined ? undefined : getVisitCoordinates({ lat, lng });
  const fireAt = fields.state === 'cancelled' ? null : fields.fireAt;
  // Never "Today": the text can be copied and read on another day.
  const formatTimestamp = (value: string): string =>
    t('common.dates.dateTime', { date: formatDate(value, now), time: formatTime(value) });
  const formatLabelIds = (labelIds: string[]): string =>
    labelIds.flatMap((labelId) => labels.get(labelId)?.name ?? []).join(', ');

  return [
    describeField(t('sync.fields.name'), fields.name),
    describeField(t('sync.fields.type'), fields.type, (type) => t(`visits.types.${type}`)),
    describeField(t('sync.fields.labels'), fields.labelIds, formatLabelIds),
    describeField(t('sync.fields.address'), fields.address),
    describeField(t('sync.fields.location'), coordinates, formatCoordinates),
    describeField(t('sync.fields.phone'), fields.phone),
    describeField(t('sync.fields.firstContactAt'), fields.firstContactAt, (date) =>
      formatDate(date, now),
    ),
    describeField(t('sync.fields.notes'), fields.notes),
    describeField(t('sync.fields.at'), fields.at, formatTimestamp),
    describeField(t('sync.fields.outcome'), fields.outcome, (outcome) =>
      t(`journal.outcomes.${outcome}`),
    ),
    describeField(t('sync.fields.topics'), fields.topics),
    describeField(t('sync.fields.publications'), fields.publications?.join(', ')),
    describeField(t('sync.fields.followUpPlan'), fields.followUpPlan),
    describeField(t('sync.fields.nextVisitAt'), fields.nextVisitAt, formatTimestamp),
    describeField(t('sync.fields.color'), fields.color, (color) =>
      t(`common.swatches.${getSwatchName(color)}`),
    ),
    describeField(t('sync.fields.fireAt'), fireAt, formatTimestamp),
    describeField(t('sync.fields.message'), fields.message),
  ].flat();
}

export function describeRejection(
  rejection: Rejection,
  labels: RecordSet['labels'],
  now: Date,
): RejectionDescription {
  const { mutation } = rejection;
  const fields = describeFields(mutation.fields ?? {}, labels, now);
  return {
    change: t(`sync.changes.${mutation.type}`),
    reason: getReason(rejection),
    // An empty value clears the field in an update, and was never filled in otherwise.
    fields: mutation.type.endsWith('.update')
      ? fields.map(({ label, text }) => ({
          label,
          text: text || t('sync.rejections.clearedValue'),
        }))
      : fields.filter(({ text }) => text !== ''),
  };
}
