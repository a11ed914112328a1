// English text for settings and the account.
export const settings = {} as const;
