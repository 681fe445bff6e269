export const QUERY_TAGS = [
  'Blocks',
  'Comments',
  'Discover',
  'NotificationPrefs',
  'Notifications',
  'People',
  'Profile',
  'PublicLists',
  'Suggestions',
] as const;

export type QueryTag = (typeof QUERY_TAGS)[number];
