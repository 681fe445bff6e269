export const lists = {
  title: 'Lists',
  newList: 'New list',
  tabs: {
    mine: 'Mine',
    shared: 'Shared',
    favorites: 'Favorites',
  },
  empty: {
    mine: {
      title: 'No lists yet — create your first',
      message: 'Keep it to yourself, or share it and tick things off together.',
    },
    shared: {
      title: 'Nothing shared with you yet',
      message: 'People can add you to a list by your handle, @{{handle}}.',
    },
    favorites: {
      title: 'No favorites yet',
      message: 'Tap the star on any list to keep it here.',
      action: 'Discover lists',
    },
  },
  unavailable: {
    title: 'This list is no longer available',
    message: 'It was deleted, or you no longer have access to it.',
  },
  card: {
    offline: 'Offline',
    availableOffline: 'available offline',
    favorite: 'favorite',
    progress: '{{doneCount, number}} of {{taskCount, number}} done',
    doneCount: '{{count, number}}',
    taskCount: '/{{count, number}}',
    upCount: '{{count, number}}',
    members_one: '{{count, number}} member',
    members_other: '{{count, number}} members',
  },
  favorite: {
    add: 'Add to favorites',
    remove: 'Remove from favorites',
  },
  visibility: {
    label: 'Visibility',
    private: 'Private',
    public: 'Public',
    hints: {
      private: 'Only members can see this list.',
      public: 'Anyone on Duely can see and comment on this list. Only members can edit it.',
    },
    confirmation: {
      title: 'Make this list public?',
      message:
        'Anyone on Duely will be able to see its tasks, notes, members and comments, and to comment on it or copy it. Only members can edit it.',
      confirm: 'Make public',
      cancel: 'Keep private',
    },
  },
  form: {
    editList: 'Edit list',
    create: 'Create',
    title: 'Title',
    titlePlaceholder: 'Weekly groceries, trip to Lisbon…',
    description: 'Description',
    descriptionPlaceholder: 'Optional',
  },
  copy: {
    useTitle: 'Use “{{title}}”',
    duplicateTitle: 'Duplicate “{{title}}”',
    pendingTitle: 'Use this list',
    subtitle: 'You get your own private copy, with nothing ticked.',
    defaultTitle: '{{title}} (copy)',
    deadline: 'Your deadline',
    unchangedDates_one: '{{count, number}} task keeps its due date',
    unchangedDates_other: '{{count, number}} tasks keep their due dates',
    moreMoves: 'and {{count, number}} more',
    allMovesLabel: 'Show all {{count, number}} dates',
    allMovesTitle: 'Dates in your copy',
    offline: 'Copying a list needs a connection.',
    create: 'Create my list',
    created: 'Your copy is ready',
  },
  search: {
    open: 'Search',
    placeholder: 'Search lists and tasks',
    lists: 'Lists · {{count, number}}',
    tasks: 'Tasks · {{count, number}}',
    prompt: {
      title: 'Find anything on your lists',
      message: 'Search list titles, tasks and notes. It works offline too.',
    },
    noResults: {
      title: 'Nothing found',
      message: 'Check the spelling, or try a shorter word.',
    },
  },
} as const;
