import librarySlice, {
  libraryLoaded,
  selectProjectSummaries,
  selectRecentSummaries,
} from './librarySlice';

const createTimestamp = (day) => new Date(Date.UTC(2027, 0, day)).toISOString();

// Project 1 was opened last, and project 12 was edited last.
const summaries = Array.from({ length: 12 }, (value, index) => ({
  id: String(index + 1),
  updatedAt: createTimestamp(index + 1),
  lastOpenedAt: createTimestamp(28 - index),
}));
const state = { library: librarySlice.reducer(undefined, libraryLoaded(summaries)) };

const joinIds = (projects) => projects.map(({ id }) => id).join(' ');

test('selectProjectSummaries sorts by updatedAt, newest first', () => {
  expect(joinIds(selectProjectSummaries(state))).toBe('12 11 10 9 8 7 6 5 4 3 2 1');
});

test('selectRecentSummaries returns the 10 projects that were opened last', () => {
  expect(joinIds(selectRecentSummaries(state))).toBe('1 2 3 4 5 6 7 8 9 10');
});
