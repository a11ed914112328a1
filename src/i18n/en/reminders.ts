// English text for reminders and their notifications.
export const reminders = {} as const;
