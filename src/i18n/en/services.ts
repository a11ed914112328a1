// English text that the operating system shows for the app.
export const services = {
  notificationChannel: 'Reminders',
} as const;
