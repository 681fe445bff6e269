import { t } from '@/i18n';
import type { List, SearchResults, TaskMatch } from '@/store';
import { normalizeForSearch } from '@/utils/text';

const LEADING_WORD_COUNT = 3;

export type SearchRow = { key: string } & (
  | { type: 'heading'; label: string }
  | { type: 'list'; list: List }
  | { type: 'task'; match: TaskMatch; isFirst: boolean; isLast: boolean }
);

/** Flattens the results for a virtualized list. A kind with no result has no heading. */
export function buildSearchRows({ lists, tasks }: SearchResults): SearchRow[] {
  const rowsByKind: Record<'lists' | 'tasks', SearchRow[]> = {
    lists: lists.map((list) => ({ type: 'list', key: list.id, list })),
    tasks: tasks.map((match, index) => ({
      type: 'task',
      key: match.task.id,
      match,
      isFirst: index === 0,
      isLast: index === tasks.length - 1,
    })),
  };
  return (['lists', 'tasks'] as const).flatMap((kind): SearchRow[] => {
    const rows = rowsByKind[kind];
    const label = t(`lists.search.${kind}`, { count: rows.length });
    return rows.length === 0 ? [] : [{ type: 'heading', key: kind, label }, ...rows];
  });
}

/** `notes` on one line, starting a few words before the first that matches `query`. */
export function getNotesExcerpt(notes: string, query: string): string {
  const queryWords = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  const words = notes.split(/\s+/);
  const matchIndex = words
    .map(normalizeForSearch)
    .findIndex((word) => queryWords.some((queryWord) => word.includes(queryWord)));
  const startIndex = Math.max(0, matchIndex - LEADING_WORD_COUNT);
  return (startIndex > 0 ? '…' : '') + words.slice(startIndex).join(' ');
}
