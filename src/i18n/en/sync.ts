// English text for sync status and rejected changes.
export const sync = {
  loadFailure: {
    title: 'Couldn’t open your visits',
    message: 'This phone’s storage did not answer. Nothing has been deleted.',
  },
} as const;
