// English text for follow-up plans.
export const followUps = {} as const;
