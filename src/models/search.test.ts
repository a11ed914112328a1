import { buildSummary } from '@test/factories';

import { findJournalMatch, matchesSearch, parseSearchTerms } from './search';

describe('matchesSearch', () => {
  const summary = buildSummary(
    { name: 'José O’Brien', address: 'Hauptstraße 4', phone: '(555) 01-23', notes: 'Side door' },
    [{ topics: '聖書の預言について', publications: ['Invitation'], followUpPlan: 'Ask Łukasz' }],
  );

  it.each([
    ['the name, without case or accents', 'JOSE'],
    ['a straight apostrophe', "o'brien"],
    ['a name typed without its apostrophe', 'obrien'],
    ['words typed with punctuation', 'O’Brien, José.'],
    ['a phone number pasted in another format', '\u202a555\u20110123\u202c'],
    ['the address', 'hauptstrasse'],
    ['the phone number, typed as digits', '5550123'],
    ['the notes', 'side'],
    ['topics in a script without spaces', '預言'],
    ['a publication', 'invit'],
    ['a plan', 'lukasz'],
    ['words from several fields in any order', '  invitation door  jose '],
  ])('matches %s', (_description, query) => {
    expect(matchesSearch(summary, parseSearchTerms(query))).toBe(true);
  });

  it('requires every word', () => {
    expect(matchesSearch(summary, parseSearchTerms('jose brochure'))).toBe(false);
  });

  it('keeps a verse reference whole', () => {
    const verseSummary = buildSummary({}, [{ topics: 'John 16:3' }]);

    expect(matchesSearch(verseSummary, parseSearchTerms('john 3:16'))).toBe(false);
  });

  it('treats pattern characters as text', () => {
    expect(matchesSearch(summary, parseSearchTerms('.*'))).toBe(false);
  });
});

describe('findJournalMatch', () => {
  it('returns null when the visit’s own fields explain the match', () => {
    const summary = buildSummary({ name: 'Marta' }, [{ topics: 'Marta was busy' }]);

    expect(findJournalMatch(summary, ['marta'])).toBeNull();
  });

  it('returns the line with the most terms', () => {
    const summary = buildSummary({}, [{ topics: 'Read a psalm\nPsalm 37 again' }]);

    expect(findJournalMatch(summary, ['psalm', '37'])).toBe('Psalm 37 again');
  });

  it('prefers an older line that has more terms', () => {
    const summary = buildSummary({}, [
      { at: '2026-05-01T10:00:00Z', topics: 'Read a psalm' },
      { at: '2026-04-01T10:00:00Z', topics: 'Psalm 37' },
    ]);

    expect(findJournalMatch(summary, ['psalm', '37'])).toBe('Psalm 37');
  });

  it('prefers the newer of two lines with the same terms', () => {
    const summary = buildSummary({}, [
      { at: '2026-04-01T10:00:00Z', topics: 'Psalm 37' },
      { at: '2026-05-01T10:00:00Z', topics: 'Psalm 83' },
    ]);

    expect(findJournalMatch(summary, ['psalm'])).toBe('Psalm 83');
  });

  it('starts a long line three words before the match', () => {
    const summary = buildSummary({}, [
      { topics: 'Finished the café lesson. She asked why there is suffering today.' },
    ]);

    expect(findJournalMatch(summary, ['suffer'])).toBe('…why there is suffering today.');
  });

  it('shortens a long line without spaces', () => {
    const summary = buildSummary({}, [{ topics: `${'あ'.repeat(40)}預言` }]);

    expect(findJournalMatch(summary, ['預言'])).toBe(`…${'あ'.repeat(12)}預言`);
  });
});
