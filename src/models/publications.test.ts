import { buildJournalEntry } from '@test/factories';

import {
  addPublication,
  getPlacedPublications,
  type Publication,
  rankPublications,
  suggestPublications,
} from './publications';

function getTitles(publications: Publication[]) {
  return publications.map(({ title }) => title);
}

function rankTitles(titles: string[]) {
  return rankPublications(titles.map((title) => [buildJournalEntry({ publications: [title] })]));
}

describe('addPublication', () => {
  it('cleans the spacing of the title', () => {
    expect(addPublication(['Bible'], ' Study \u00a0 brochure ')).toEqual([
      'Bible',
      'Study brochure',
    ]);
  });

  it('ignores blank text', () => {
    expect(addPublication([], '  ')).toEqual([]);
  });

  it.each(['éveil tract', 'ÉVEIL TRACT', ' Éveil   tract', 'Eveil tract'])(
    'ignores the duplicate %p',
    (text) => {
      expect(addPublication(['Éveil tract'], text)).toEqual(['Éveil tract']);
    },
  );
});

describe('getPlacedPublications', () => {
  const journal = [
    buildJournalEntry({ at: '2026-10-09T10:00:00Z', publications: ['Tract', 'bible'] }),
    buildJournalEntry({ at: '2026-12-18T10:00:00Z', publications: ['Bible'] }),
  ];

  it('lists each publication once, most recently placed first', () => {
    expect(getTitles(getPlacedPublications(journal))).toEqual(['Bible', 'Tract']);
  });

  it('dates a publication by its latest entry', () => {
    expect(getPlacedPublications(journal)[0]?.placedAt).toBe('2026-12-18T10:00:00Z');
  });
});

describe('rankPublications', () => {
  it('puts the most used first', () => {
    expect(getTitles(rankTitles(['Tract', 'Bible', 'Bible']))).toEqual(['Bible', 'Tract']);
  });

  it('counts all spellings under the most used one', () => {
    const ranking = rankTitles(['Tract', 'Tract', 'bible', 'Bible', 'Bible']);

    expect(getTitles(ranking)).toEqual(['Bible', 'Tract']);
  });
});

describe('suggestPublications', () => {
  const ranking = rankTitles(['Bible', 'Brochure d’étude', 'Study brochure']);

  it('matches every word of the query, ignoring case and accents', () => {
    expect(getTitles(suggestPublications(ranking, 'ETUDE bro', []))).toEqual(['Brochure d’étude']);
  });

  it('omits the titles that the entry already has', () => {
    const suggestions = suggestPublications(ranking, '', ['bible', 'study  brochure']);

    expect(getTitles(suggestions)).toEqual(['Brochure d’étude']);
  });

  it('returns at most eight', () => {
    expect(suggestPublications(rankTitles([...'ABCDEFGHIJ']), '', [])).toHaveLength(8);
  });
});
