// English text for family sharing.
export const family = {
  formerMember: 'Former member',
} as const;
