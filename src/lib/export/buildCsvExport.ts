// Visits and their journals as a spreadsheet, with dates in the device's time zone.
import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';

import { t } from '@/i18n';
import { sortJournal } from '@/models/journal';
import type { JournalEntry } from '@/models/records';
import type { VisitSummary } from '@/models/visitSummary';

type Cell = string | number | null;
type Column<Source> = [heading: string, getCell: (source: Source) => Cell];

// Excel reads a file without this mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// Text that a spreadsheet would evaluate: a formula, or digits that would lose their leading zero.
// Papa Parse prefixes it with an apostrophe. Its default pattern misses multi-line text.
const EVALUATED_TEXT_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠]|0\d+$)/;

function formatTimestamp(timestamp: string): string {
  return lightFormat(Date.parse(timestamp), 'yyyy-MM-dd HH:mm');
}

// Translated once, because a lookup for each entry would dominate the export's run time.
const OUTCOME_NAMES = t('journal.outcomes', { returnObjects: true });
const FORMER_MEMBER_NAME = t('family.formerMember');

const VISIT_COLUMNS: Column<VisitSummary>[] = [
  [t('sync.fields.name'), ({ visit }) => visit.name],
  [t('sync.fields.address'), ({ visit }) => visit.address],
  [t('sync.fields.phone'), ({ visit }) => visit.phone],
  [t('sync.fields.type'), ({ visit }) => t(`visits.types.${visit.type}`)],
  [t('sync.fields.labels'), ({ labels }) => labels.map((label) => label.name).join(', ')],
  [
    t('sync.fields.favourite'),
    ({ isFavourite }) => (isFavourite ? t('settings.export.yes') : null),
  ],
  [t('sync.fields.firstContactAt'), ({ visit }) => visit.firstContactAt],
  [t('sync.fields.lastVisitAt'), ({ lastVisitTime }) => lightFormat(lastVisitTime, 'yyyy-MM-dd')],
  [t('sync.fields.notes'), ({ visit }) => visit.notes],
  [t('sync.fields.lat'), ({ visit }) => visit.lat],
  [t('sync.fields.lng'), ({ visit }) => visit.lng],
];

const ENTRY_COLUMNS: Column<JournalEntry>[] = [
  [t('sync.fields.at'), (entry) => formatTimestamp(entry.at)],
  [t('sync.fields.author'), (entry) => entry.authorName ?? FORMER_MEMBER_NAME],
  [t('sync.fields.outcome'), (entry) => OUTCOME_NAMES[entry.outcome]],
  [t('sync.fields.topics'), (entry) => entry.topics],
  [t('sync.fields.publications'), (entry) => entry.publications.join(', ')],
  [t('sync.fields.followUpPlan'), (entry) => entry.followUpPlan],
  [t('sync.fields.nextVisitAt'), ({ nextVisitAt }) => nextVisitAt && formatTimestamp(nextVisitAt)],
];

function buildVisitRows(summary: VisitSummary): Cell[][] {
  const visitCells = VISIT_COLUMNS.map(([, getCell]) => getCell(summary));
  if (summary.journal.length === 0) {
    return [visitCells.concat(ENTRY_COLUMNS.map(() => null))];
  }
  return sortJournal(summary.journal).map((entry) =>
    visitCells.concat(ENTRY_COLUMNS.map(([, getCell]) => getCell(entry))),
  );
}

/** One row for each journal entry, newest first, and one for each visit without entries. */
export function buildCsvExport(summaries: readonly VisitSummary[]): string {
  const headings = [...VISIT_COLUMNS, ...ENTRY_COLUMNS].map(([heading]) => heading);
  const rows = [headings, ...summaries.flatMap(buildVisitRows)];
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: EVALUATED_TEXT_PATTERN });
}
