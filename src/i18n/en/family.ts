// English text for family sharing.
export const family = {} as const;
