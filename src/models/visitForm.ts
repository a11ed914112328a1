// The Visit Editor's values, their validation, and their conversion to mutation fields.
import { format } from 'date-fns/format';
import { z } from 'zod';

import type { VisitUpdateFields } from '@/lib/api/generated/types.gen';
import { zVisitCreateFields, zVisitType } from '@/lib/api/generated/zod.gen';

import { type Coordinates, getVisitCoordinates } from './coordinates';
import { getLabelKey } from './labels';
import { getChangedFields } from './mutations';
import { normalizePhone } from './phone';
import type { Label, Visit, VisitType } from './records';

export interface VisitFormValues {
  name: string;
  type: VisitType;
  labelIds: string[];
  address: string;
  coordinates: Coordinates | null;
  /** A calendar date, such as "2027-01-08". */
  firstContactAt: string;
  phone: string;
  notes: string;
}

// The name of the default label that the server creates in every scope.
const STUDY_LABEL_KEY = getLabelKey('Bible Study');
const PHONE_CHARACTERS = /^[0-9 +()-]*$/;

export function formatCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function createVisitFormSchema(
  initialValues: VisitFormValues,
): z.ZodType<VisitFormValues, VisitFormValues> {
  const { shape } = zVisitCreateFields;
  return z.object({
    name: z.string().trim().pipe(shape.name),
    type: zVisitType,
    labelIds: shape.labelIds.unwrap(),
    address: z.string().trim().pipe(shape.address.unwrap().unwrap()),
    coordinates: z
      .object({ lat: shape.lat.unwrap().unwrap(), lng: shape.lng.unwrap().unwrap() })
      .nullable(),
    // A stored date is accepted as it is, since today in another time zone can be tomorrow here.
    firstContactAt: shape.firstContactAt.refine(
      (date) => date === initialValues.firstContactAt || date <= formatCalendarDate(new Date()),
      { params: { messageKey: 'visits.editor.futureFirstContact' } },
    ),
    phone: z
      .string()
      .overwrite(normalizePhone)
      .refine((phone) => PHONE_CHARACTERS.test(phone), {
        params: { messageKey: 'validation.phone' },
      })
      .pipe(shape.phone.unwrap().unwrap()),
    notes: z.string().trim().pipe(shape.notes.unwrap().unwrap()),
  });
}

/** The values of `visit`, or those of a new visit that was first contacted today. */
export function getVisitFormValues(visit?: Visit): VisitFormValues {
  return {
    name: visit?.name ?? '',
    type: visit?.type ?? 'initial',
    labelIds: visit?.labelIds ?? [],
    address: visit?.address ?? '',
    coordinates: visit ? getVisitCoordinates(visit) : null,
    firstContactAt: visit?.firstContactAt ?? formatCalendarDate(new Date()),
    phone: visit?.phone ?? '',
    notes: visit?.notes ?? '',
  };
}

export function getVisitFields(values: VisitFormValues): Required<VisitUpdateFields> {
  const { coordinates, phone, ...fields } = values;
  return { ...fields, lat: null, lng: null, ...coordinates, phone: phone || null };
}

/** The server requires `lat` and `lng` together, so a change to either includes both. */
export function getChangedVisitFields(
  initialValues: VisitFormValues,
  values: VisitFormValues,
): VisitUpdateFields {
  const fields = getVisitFields(values);
  const changedFields = getChangedFields(getVisitFields(initialValues), fields);
  const hasMoved = 'lat' in changedFields || 'lng' in changedFields;
  return hasMoved ? { ...changedFields, lat: fields.lat, lng: fields.lng } : changedFields;
}

/** The label that the Bible study type preselects. Undefined once it is renamed or deleted. */
export function findStudyLabel(labels: readonly Label[]): Label | undefined {
  return labels.find((label) => getLabelKey(label.name) === STUDY_LABEL_KEY);
}
