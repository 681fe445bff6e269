export const agenda = {
  title: 'Agenda',
  scopes: {
    forMe: 'For me',
    everyone: 'Everyone',
  },
  overdue: 'Overdue',
  namedDay: '{{name}} · {{date}}',
  completed: 'Done: {{title}}',
  card: {
    label: 'Agenda: {{summary}}',
    dueToday: '{{count, number}} due today',
    overdue: '{{count, number}} overdue',
    next: 'Next up: {{date}}',
  },
  empty: {
    forMe: {
      title: 'Nothing due for you',
      message: 'Dated tasks show up here when they are yours, or unassigned on a list you own.',
    },
    everyone: {
      title: 'All caught up',
      message: 'Give a task a due date and it shows up here.',
    },
  },
} as const;
