// English text for family sharing.
export const family = {
  title: 'Family',
  formerMember: 'Former member',
  offline: 'Offline. Family changes need a connection.',
  loading: 'Looking for your family…',
  firstSyncFailure: {
    title: 'Couldn’t check for your family',
    message: 'This tab will be ready once this phone can sync.',
  },
  introduction: {
    title: 'One list for the whole family',
    message: 'Up to {{count}} people, with one invite code.',
    sharedTitle: 'Shared as it happens',
    sharedMessage:
      'Everyone sees and adds to the same visits, journals and labels, so anyone can make the next call.',
    privateTitle: 'Some things stay yours',
    privateMessage:
      'Nobody else sees your stars or reminders. You choose whether to share the visits you already have.',
    leaveTitle: 'Nothing is lost',
    leaveMessage: 'Anyone who leaves can keep their own copy of the family’s visits.',
  },
  create: {
    action: 'Create group',
    title: 'New group',
    name: 'Family name',
    placeholder: 'Such as “Bennett family”',
    hint: 'Next, you get a code to invite the others.',
    confirmation: 'Your group is ready',
  },
  join: {
    action: 'Join group',
    title: 'Join a group',
    hint: 'Ask anyone in the group. It is on their Family tab.',
    malformedCode: 'Enter the code’s {{length}} letters and numbers',
    confirmation: 'You have joined the family',
  },
  move: {
    title_one: 'You have {{count}} visit of your own',
    title_other: 'You have {{count}} visits of your own',
    share: 'Move to the family',
    shareHint_one: 'Everyone can read and add to it, journal included.',
    shareHint_other: 'Everyone can read and add to them, journals included.',
    keep: 'Keep to myself',
    keepHint_one: 'It is marked “Only me”. You can share it later.',
    keepHint_other: 'They are marked “Only me”. You can share each one later.',
    note: 'New visits go to the family. Your stars and reminders always stay private.',
    skippedTitle_one: '{{count}} visit was not moved',
    skippedTitle_other: '{{count}} visits were not moved',
    skippedMessage_one:
      'You are in the family now. This visit was shared with it before, so your own copy stays with you, marked “Only me”.',
    skippedMessage_other:
      'You are in the family now. These visits were shared with it before, so your own copies stay with you, marked “Only me”.',
  },
  invite: {
    title: 'Invite code',
    copied: 'Code copied',
    // The code comes last, after a colon, so that the whole message can be pasted as the code.
    message:
      'Join “{{name}}” on Porchlight. Open the Family tab, tap “Join group” and enter this code: {{code}}',
    full: 'Family is full. Nobody else can join until someone leaves.',
  },
  members: {
    title: 'Members · {{count}} of {{maximum}}',
    currentUser: '{{name}} (you)',
    owner: 'Owner',
    options: 'Options for {{name}}',
    inviteHint: 'Just you so far. Share the code to bring in the rest of your family.',
  },
  remove: {
    action: 'Remove member',
    hint: 'They stop seeing the family’s visits',
    title: 'Remove {{name}}?',
    message:
      'They can keep a copy of the visits as they are now, and will see no later changes. What they wrote stays. The invite code changes, so they can’t join again with the old one.',
    confirmation: '{{name}} was removed',
  },
  regenerate: {
    action: 'Regenerate code',
    title: 'Regenerate the code?',
    message: 'The old code stops working at once. Everyone who has already joined stays.',
    confirm: 'Regenerate',
    confirmation: 'Your new code is ready',
  },
  transfer: {
    action: 'Transfer ownership',
    hint: 'The group carries on with a new owner',
    memberHint: 'They manage the group instead of you',
    title: 'Choose the new owner',
    memberTitle: 'Make {{name}} the owner?',
    message: 'Only the owner can remove members, regenerate the code or dissolve the family.',
    confirm: 'Transfer',
    confirmation: '{{name}} is now the owner',
  },
  leave: {
    action: 'Leave family',
    title: 'Leave “{{name}}”?',
    message: 'The family keeps its visits, and you stop seeing their changes.',
    copy_one: 'Keep a copy of {{count}} visit',
    copy_other: 'Keep a copy of {{count}} visits',
    copyHint: 'With the journals, and your stars and reminders.',
    noCopy: 'Leave without a copy',
    noCopyHint: 'You lose the family’s visits, even those you added.',
    confirm: 'Leave',
    confirmation: 'You have left “{{name}}”',
    ownerTitle: 'Before you leave',
    ownerMessage: 'A family needs an owner',
    onlyMemberMessage: 'You are the only member',
  },
  dissolve: {
    action: 'Dissolve family',
    hint: 'Sharing ends for everyone',
    title: 'Dissolve “{{name}}”?',
    message:
      'Sharing ends for everyone, and this can’t be undone. Each member, including you, is asked whether to keep a copy of the visits.',
    confirm: 'Dissolve',
  },
  snapshot: {
    removed: 'You were removed from “{{name}}”',
    dissolved: '“{{name}}” was dissolved',
    message_one:
      'You can keep your own copy of its {{count}} visit, with the journal and your star and reminders.',
    message_other:
      'You can keep your own copy of its {{count}} visits, with the journals and your stars and reminders.',
    emptyMessage: 'It had no visits, so there is nothing to copy.',
    review_one: 'Keep a copy of its {{count}} visit?',
    review_other: 'Keep a copy of its {{count}} visits?',
    copy: 'Keep a copy',
    postpone: 'Not now',
    postponed: 'You can come back to this on the Family tab',
    discardTitle_one: 'Discard {{count}} visit?',
    discardTitle_other: 'Discard {{count}} visits?',
    discardMessage:
      'You will have no copy of the visits and journals of “{{name}}”, even those you wrote. This can’t be undone.',
    discardAcknowledgement: 'I don’t need a copy',
    discardConfirm: 'Discard for good',
    copied_one: '{{count}} visit added to your own list',
    copied_other: '{{count}} visits added to your own list',
  },
  shareVisit: {
    title: 'Only you can see this visit',
    message: 'Share it so that your family can read and add to its journal.',
    action: 'Share with family',
    confirmTitle: 'Share “{{name}}” with your family?',
    confirmMessage:
      'Everyone in “{{name}}” can then read and change this visit and its journal. It can’t be made private again. Your star and reminders stay yours.',
    confirmation: 'Shared with your family',
    duplicateTitle: 'This is your own copy',
    duplicateMessage: 'Your family already has this visit. What you write here is only for you.',
    deletedDuplicateMessage:
      'Your family already has this visit, in Recently deleted. What you write here is only for you.',
    openDuplicate: 'Open the family’s visit',
  },
} as const;
