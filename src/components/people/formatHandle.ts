import type { User } from '@/services/api/types';

/** "@maya". Empty for a user who has not completed Profile Setup. */
export function formatHandle({ handle }: Pick<User, 'handle'>): string {
  return handle === null ? '' : `@${handle}`;
}
