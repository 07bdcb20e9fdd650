import { createSelector, createSlice } from '@reduxjs/toolkit';

const MAX_RECENT_PROJECTS = 10;

const librarySlice = createSlice({
  name: 'library',
  initialState: { isLoaded: false, summariesById: {} },
  reducers: {
    /** A summary that is already in memory is newer than the index, and stays. */
    libraryLoaded: (state, { payload: summaries }) => ({
      isLoaded: true,
      summariesById: {
        ...Object.fromEntries(summaries.map((summary) => [summary.id, summary])),
        ...state.summariesById,
      },
    }),
    summaryStored(state, { payload: summary }) {
      state.summariesById[summary.id] = summary;
    },
    summaryRemoved(state, { payload: projectId }) {
      delete state.summariesById[projectId];
    },
  },
});

export const { libraryLoaded, summaryRemoved, summaryStored } = librarySlice.actions;

// The app writes timestamps in UTC, so their text order is their time order.
function sortNewestFirst(summariesById, field) {
  return Object.values(summariesById).sort(
    (first, second) => Number(first[field] < second[field]) - Number(first[field] > second[field]),
  );
}

const selectSummariesById = (state) => state.library.summariesById;

export const selectIsLibraryLoaded = (state) => state.library.isLoaded;
export const selectProjectSummary = (state, projectId) => selectSummariesById(state)[projectId];

export const selectProjectSummaries = createSelector([selectSummariesById], (summariesById) =>
  sortNewestFirst(summariesById, 'updatedAt'),
);

export const selectRecentSummaries = createSelector([selectSummariesById], (summariesById) =>
  sortNewestFirst(summariesById, 'lastOpenedAt').slice(0, MAX_RECENT_PROJECTS),
);

export default librarySlice;
