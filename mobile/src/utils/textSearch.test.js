import { matchesQuery } from './textSearch';

test.each(['cafe', ' MENU  café ', "ana's", 'anas', ''])(
  '%j matches “Ana’s Café menu”',
  (query) => {
    expect(matchesQuery('Ana’s Café menu', query)).toBe(true);
  },
);

test('every word of the query must match', () => {
  expect(matchesQuery('Café menu', 'cafe poster')).toBe(false);
});
