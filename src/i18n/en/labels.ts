// English text for labels and their editor.
export const labels = {} as const;
