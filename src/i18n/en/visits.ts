// English text for visit cards and the visit editor.
export const visits = {
  noAddress: 'No address',
  onlyMe: 'Only me',
  moreLabels: '+{{count}} more',
  favourite: 'Favourite: {{name}}',
  types: {
    initial: 'Initial visit',
    followup: 'Follow-up',
    study: 'Bible study',
  },
  editor: {
    newTitle: 'New visit',
    editTitle: 'Edit visit',
    name: 'Name or description',
    namePlaceholder: 'Who did you meet?',
    type: 'Type',
    labels: 'Labels',
    noLabels: 'No labels yet. Create some on the Labels tab.',
    address: 'Address',
    invalidLocation: 'That pin is off the map. Place it again.',
    firstContact: 'First contact',
    futureFirstContact: 'Choose today or an earlier day',
    phone: 'Phone (optional)',
    notes: 'Notes',
    notesPlaceholder: 'What to know before you knock',
  },
  deletion: {
    action: 'Delete visit',
    title: 'Delete “{{name}}”?',
    message:
      'The visit and its journal stay in Recently deleted, in Settings, for 30 days. Its star and reminders are removed.',
    familyMessage:
      'It is deleted for the whole family, with everyone’s stars and reminders. The visit and its journal stay in Recently deleted, in Settings, for 30 days.',
    confirmation: 'Visit deleted',
  },
} as const;
