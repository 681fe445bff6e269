import { t } from '@/i18n';
import { formatRelativeDate, formatWeekdayDate } from '@/i18n/formatDates';
import type { AgendaItem, AgendaSection } from '@/store';
import type { CalendarDate } from '@/utils/dates';

export type AgendaRow = { key: string; isOverdue: boolean } & (
  | { type: 'heading'; label: string }
  | { type: 'task'; item: AgendaItem; isFirst: boolean; isLast: boolean }
);

/** "Today · Tue, Jun 1" for a day that has a name, otherwise "Thu, Jun 3". */
function formatDayHeading(day: CalendarDate, today: CalendarDate): string {
  const name = formatRelativeDate(day, today);
  const date = formatWeekdayDate(day, today);
  return name === date ? date : t('agenda.namedDay', { name, date });
}

/** Flattens the sections for a virtualized list. */
export function buildAgendaRows(sections: AgendaSection[], today: CalendarDate): AgendaRow[] {
  return sections.flatMap((section): AgendaRow[] => {
    const isOverdue = section.kind === 'overdue';
    const label = isOverdue ? t('agenda.overdue') : formatDayHeading(section.date, today);
    const taskRows = section.items.map((item, index, items): AgendaRow => ({
      type: 'task',
      key: item.task.id,
      item,
      isOverdue,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return [{ type: 'heading', key: label, label, isOverdue }, ...taskRows];
  });
}
