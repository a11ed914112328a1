// English text for sign-in, sign-up and password reset.
export const auth = {} as const;
