// English text for reminders and their notifications.
export const reminders = {
  newTitle: 'Set reminder',
  title: 'Reminder',
  when: 'When',
  message: 'Message (optional)',
  defaultMessage: 'Time for your follow-up visit',
  cancel: 'Cancel reminder',
  cancelled: 'Reminder cancelled',
  reminderAt: 'Reminder {{dateTime}}',
  remindMe: 'Remind me',
  timePassed: 'That time has already passed',
  notificationsOff: 'Notifications off',
  otherDevice: 'Set on another device',
  otherDeviceNotice: 'Set on another device. Saving moves it to this one.',
  exactAlarmsOff: 'Reminders may arrive late. Allow “Alarms & reminders” to get them on time.',
  allowExactAlarms: 'Allow',
  entryFailures: {
    reminder_in_past: 'Entry saved without a reminder, as that time has already passed.',
    reminder_limit: 'Entry saved without a reminder, as you already have 64.',
    other: 'The reminder was not updated. {{reason}}',
  },
} as const;
