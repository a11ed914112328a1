import Papa from 'papaparse';

import type { VisitSummary } from '@/models/visitSummary';
import { buildLabel, buildSummaries, buildSummary, buildVisit } from '@test/factories';

import { buildCsvExport } from './buildCsvExport';

function exportRows(...summaries: VisitSummary[]) {
  const { data, errors } = Papa.parse(buildCsvExport(summaries), { header: true });
  expect(errors).toEqual([]);
  return data;
}

it('starts with the byte order mark that makes a spreadsheet read UTF-8', () => {
  expect(buildCsvExport([])).toMatch(/^\uFEFFName,/);
});

it('keeps accents, quotes, commas and line breaks', () => {
  const notes = 'José said "mañana", 田中さん too.\n- Side door';

  expect(exportRows(buildSummary({ notes }))).toMatchObject([{ Notes: notes }]);
});

it('gives a visit without entries a row', () => {
  expect(exportRows(buildSummary({ name: 'Marta' }))).toMatchObject([
    { Name: 'Marta', 'Entry date': '' },
  ]);
});

it('gives each entry a row with its visit, newest first', () => {
  const summary = buildSummary({ name: 'Marta' }, [
    { at: '2026-02-01T10:00:00Z', topics: 'Lesson 1', publications: ['Bible', 'Tract'] },
    { at: '2026-03-01T10:00:00Z', outcome: 'not_at_home' },
  ]);

  expect(exportRows(summary)).toMatchObject([
    { Name: 'Marta', 'What happened': 'Not at home' },
    { Name: 'Marta', 'Topics discussed': 'Lesson 1', 'Publications placed': 'Bible, Tract' },
  ]);
});

it('names the labels', () => {
  const labels = [buildLabel({ name: 'Interested' }), buildLabel({ name: 'Pending' })];
  const visits = [buildVisit({ labelIds: labels.map(({ id }) => id) })];

  expect(exportRows(...buildSummaries({ visits, labels }))).toMatchObject([
    { Labels: 'Interested, Pending' },
  ]);
});

it('names a deleted author "Former member"', () => {
  const summary = buildSummary({}, [{ authorId: null, authorName: null }]);

  expect(exportRows(summary)).toMatchObject([{ Author: 'Former member' }]);
});

it('writes dates in the local time zone', () => {
  const summary = buildSummary({ firstContactAt: '2027-01-01' }, [
    {
      at: new Date(2027, 0, 8, 23, 30).toISOString(),
      nextVisitAt: new Date(2027, 0, 15, 0, 15).toISOString(),
    },
  ]);

  expect(exportRows(summary)).toMatchObject([
    {
      'First contact': '2027-01-01',
      'Last visit': '2027-01-08',
      'Entry date': '2027-01-08 23:30',
      'Next visit': '2027-01-15 00:15',
    },
  ]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nmore', '\t=1', '\r=1', '\n=1', '  =1', '＝1'])(
  'marks %j as text',
  (topics) => {
    expect(exportRows(buildSummary({}, [{ topics }]))).toMatchObject([
      { 'Topics discussed': `'${topics}` },
    ]);
  },
);

it('marks a phone number that would lose its leading zero as text', () => {
  expect(exportRows(buildSummary({ phone: '01632960001' }))).toMatchObject([
    { Phone: "'01632960001" },
  ]);
});

it('leaves zero and negative coordinates as numbers', () => {
  expect(exportRows(buildSummary({ lat: 0, lng: -0.874 }))).toMatchObject([
    { Latitude: '0', Longitude: '-0.874' },
  ]);
});
