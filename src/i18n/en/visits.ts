// English text for visit details and the visit editor.
export const visits = {} as const;
