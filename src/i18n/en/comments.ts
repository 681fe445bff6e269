export const comments = {
  title: 'Comments',
  count_zero: 'Add a comment',
  count_one: '{{count, number}} comment',
  count_other: '{{count, number}} comments',
  thumbCount: '{{count, number}}',
  thumbsUp: 'Thumbs up, {{count, number}}',
  thumbsDown: 'Thumbs down, {{count, number}}',
  placeholder: 'Write a comment',
  send: 'Post comment',
  label: '{{name}}, {{time}}: {{body}}',
  options: 'Options for the comment by {{name}}',
  ownOptions: 'Options for your comment',
  menuTitle: 'Comment by {{name}}',
  ownMenuTitle: 'Your comment',
  empty: {
    title: 'No comments yet',
    message: 'Ask a question or leave a note for everyone who can see this list.',
  },
  offline: {
    title: "You're offline",
    message: 'Comments load when you reconnect. You can still write one.',
  },
  delete: {
    title: 'Delete your comment?',
    message: "It's removed for everyone. This can't be undone.",
    confirm: 'Delete comment',
  },
} as const;
