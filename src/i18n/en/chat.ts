export const chat = {
  title: 'Chats',
  newChat: 'New chat',
  ownPreview: 'You: {{body}}',
  draft: 'Draft:',
  unread_one: '{{count, number}} unread message',
  unread_other: '{{count, number}} unread messages',
  empty: {
    title: 'No chats yet',
    message: 'Message anyone on Duely, one to one.',
    action: 'Start a chat',
  },
  recipients: {
    placeholder: 'Search by handle',
    following: {
      label: 'People you follow',
      emptyTitle: 'Who do you want to message?',
      emptyMessage: 'Search for them by handle. People you follow also show up here.',
    },
    search: {
      label: 'People',
      emptyTitle: 'Nobody found',
      emptyMessage: 'Check the spelling of their handle and try again.',
    },
  },
  thread: {
    placeholder: 'Message',
    send: 'Send message',
    viewProfile: 'View profile',
    blocked: "You blocked this person, so you can't message each other.",
    empty: {
      title: 'Say hello to {{name}}',
      message: 'This chat is just between the two of you.',
    },
    unavailable: {
      title: 'This chat is no longer available',
      message: 'The other person deleted their account, and your messages went with it.',
    },
  },
  message: {
    label: '{{name}}: {{body}}',
    menuTitle: 'Message from {{name}}',
    ownMenuTitle: 'Your message',
    waiting: 'Waiting to send',
    sent: '{{time}} · Sent',
    read: '{{time}} · Read',
    notSent: 'Not sent',
    refused: 'Not sent. {{reason}}',
  },
  history: {
    load: 'Show earlier',
    retry: "Couldn't load earlier ones. Try again",
    offline: 'Earlier ones load when you reconnect',
    jumpToNewest: 'Jump to newest',
    newCount: '{{count, number}} new',
    jumpToNew: 'Jump to newest, {{count, number}} new',
  },
  link: {
    open: 'Open {{link}}',
    failed: 'No app on this phone can open that link.',
  },
} as const;
