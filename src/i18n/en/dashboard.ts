// English text for the Visits tab and its filters.
export const dashboard = {} as const;
