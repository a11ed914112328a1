// English text for settings and the account.
export const settings = {
  phoneSection: 'This phone',
  dataSection: 'Your data',
  notifications: {
    title: 'Notifications',
    on: 'On',
    off: 'Off',
  },
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your visits stay safe in your account. This phone won’t show them or remind you until you sign in again, which needs a connection.',
    pending_one:
      '{{count}} change is waiting to sync. It is kept here and sent when you next sign in.',
    pending_other:
      '{{count}} changes are waiting to sync. They are kept here and sent when you next sign in.',
    rejected_one: '{{count}} change couldn’t sync. It is kept here for your next sign-in.',
    rejected_other: '{{count}} changes couldn’t sync. They are kept here for your next sign-in.',
    drafts_one: '{{count}} journal entry that you have not saved will be discarded.',
    drafts_other: '{{count}} journal entries that you have not saved will be discarded.',
  },
  account: {
    title: 'Account',
    changeName: 'Change name',
    changePassword: 'Change password',
    currentPassword: 'Current password',
    incorrectPassword: 'That password is not right',
    passwordNote: 'You stay signed in here. Your other devices will ask for the new password.',
    passwordChanged: 'Password changed',
    offline: 'Offline. Changes to your account need a connection.',
  },
  deletion: {
    title: 'Delete account',
    personalTitle: 'Deleted for good',
    personalMessage:
      'Your account, stars and reminders, and every visit, journal and label that only you can see.',
    familyTitle: 'What you shared stays',
    familyMessage:
      'You leave “{{name}}”. The family keeps its visits, and your entries there show as written by “Former member”.',
    formerFamilyMessage:
      'If you were ever in a family, it keeps its visits, and your entries there show as written by “Former member”.',
    ownerTitle: 'Your family needs an owner',
    ownerMessage:
      'You are the owner of “{{name}}”. Transfer ownership or dissolve the family, then come back here.',
    openFamily: 'Go to Family',
    passwordHint: 'To make sure that it is you.',
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: '{{email}} and its personal visits will be deleted. This cannot be undone.',
  },
  recentlyDeleted: {
    title: 'Recently deleted',
    hint: 'Deleted visits stay here for {{dayCount}} days. Restoring one brings back its journal, but not its stars or reminders.',
    emptyTitle: 'No deleted visits',
    emptyMessage:
      'A visit that you delete stays here for {{dayCount}} days, in case you change your mind.',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    restore: 'Restore',
    restoreLabel: 'Restore {{name}}',
    restored: 'Visit restored',
  },
  export: {
    title: 'Export my data',
    hint: 'Works offline. Anyone with the file can read it.',
    incomplete: 'This phone has not finished its first sync, so some visits may be missing.',
    failed: 'Couldn’t share the file. Check that this phone has free space, then try again.',
    csv: {
      title: 'Spreadsheet (CSV)',
      subtitle: 'Visits and journals, to read or print',
    },
    json: {
      title: 'Complete copy (JSON)',
      subtitle: 'Everything, deleted visits included',
    },
    yes: 'Yes',
  },
  privacy: {
    title: 'Privacy',
    heading: 'Your notes are your own',
    summary: 'No adverts, analytics or background tracking.',
    phone: {
      title: 'On this phone',
      message:
        'Your visits and unfinished entries are saved here, so that they work without signal. Anyone who can unlock this phone can read them. A reminder can show the visit’s name and your note on the lock screen.',
    },
    family: {
      title: 'With your family',
      message:
        'Members see your name and the family’s visits and journals, and may keep a copy when they leave. They never see your stars, reminders or “Only me” visits.',
    },
    server: {
      title: 'On the server',
      message:
        'A copy of your account and visits keeps your devices in step. Whoever runs the server can read it. Your password is not stored in a readable form.',
    },
    location: {
      title: 'Location and maps',
      message:
        'Your location is read only when you tap “Use my location”. Google or Apple sees the map areas and directions that you open. “Find address” sends that address to a lookup service.',
    },
    control: {
      title: 'Yours to take or delete',
      message:
        'You can export your data or delete your account at any time. Write down only what the people you visit would be happy for you to keep.',
    },
  },
} as const;
