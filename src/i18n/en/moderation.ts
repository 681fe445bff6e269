export const moderation = {
  block: {
    action: 'Block',
    title: 'Block {{name}}?',
    subtitle: "They won't be told. You can unblock them in Settings.",
    effects: {
      follows: "You stop following each other, and won't appear in each other's search or feed.",
      contact: "Neither of you can message, share with, or comment on the other's public lists.",
      sharedLists:
        'Lists you are both in keep working, notifications included, until one of you leaves.',
    },
    done: 'Blocked {{name}}',
  },
  unblock: {
    action: 'Unblock',
    label: 'Unblock {{name}}',
    done: 'Unblocked {{name}}',
  },
  blockedPeople: {
    title: 'Blocked people',
    hint: "They can't follow you, message you or share lists with you.",
    emptyTitle: "You haven't blocked anyone",
    emptyMessage: 'To block someone, open the menu on their profile.',
  },
  report: {
    action: 'Report',
    titles: {
      user: 'Report this person',
      list: 'Report this list',
      comment: 'Report this comment',
      message: 'Report this message',
    },
    subtitle: 'Choose a reason. Your report is confidential.',
    reasonLabel: "What's wrong?",
    reasons: {
      spam: 'Spam or a scam',
      harassment: 'Harassment or bullying',
      inappropriate: 'Inappropriate content',
      other: 'Something else',
    },
    detailsLabel: 'Details (optional)',
    submit: 'Send report',
    done: 'Report sent. Thank you.',
  },
} as const;
