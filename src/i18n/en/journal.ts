// English text for the journal and its entry editor.
export const journal = {} as const;
