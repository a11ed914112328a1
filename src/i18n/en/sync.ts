// English text for sync status and rejected changes.
export const sync = {} as const;
