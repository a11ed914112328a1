// English text for the Visits tab and its filters.
export const dashboard = {
  addVisit: 'Add visit',
  sortOrder: 'Sort order',
  newest: 'Newest',
  oldest: 'Oldest',
  filters: {
    search: 'Search names, places, journals',
    favouritesOnly: 'Favourites only',
    clear: 'Clear filters',
  },
  loading: 'Fetching your visits…',
  firstSyncFailure: {
    title: 'Couldn’t fetch your visits',
    message: 'They will appear once this phone can sync. You can add new ones meanwhile.',
  },
  empty: {
    title: 'No visits yet',
    message: 'Add the first person you spoke with, and keep every conversation in one place.',
    action: 'Add a visit',
  },
  noMatch: {
    title: 'No visits match',
    message: 'Try fewer words or a different label.',
  },
} as const;
