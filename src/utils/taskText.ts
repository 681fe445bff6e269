import { isCalendarDate, isDateInRange, type CalendarDate } from './dates';

export interface TextTask {
  title: string;
  done: boolean;
  dueDate: CalendarDate | null;
}

export interface ParsedLine extends TextTask {
  /** The line names the list or a group of tasks, so it is not a task itself. */
  isHeading: boolean;
}

const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** Byte order marks, zero-width spaces, direction marks and attachment placeholders. */
const LINE_PADDING_PATTERN = /^[\s\u200b\u200e\u200f\u2060\ufffc]+/;
/** A spreadsheet quotes a cell that holds a line break or a quotation mark. */
const QUOTED_CELL_PATTERN = /^"([^"]*(?:""[^"]*)*)"(?=\t|$)/gm;
/** "[10/01/27, 20:11] Maya: ", which a chat puts before each copied message. */
const CHAT_PREFIX_PATTERN = /^\[[^\]]{0,20}\d[:.]\d\d[^\]]{0,20}\] [^:]{1,40}: /;
/** A Markdown rule, heading underline or code fence. */
const SEPARATOR_PATTERN = /^(?:[-=_*~] ?){3,}$|^```/;
const MARKDOWN_HEADING_PATTERN = /^#{1,6}\s+/;
const DUE_DATE_PATTERN = / 📅 (\d{4}-\d{2}-\d{2})$/;

const LIST_MARKER_PATTERNS = [
  /^[•◦▪▫‣⁃·●○■◆►▸➤→・\uf0a7\uf0b7]\ufe0f?/,
  /^[-*+–—>](?=\s|$)/,
  // Without a space, only before a word: "-5 °C" and "*bold*" are text.
  /^[-–—](?=[\p{L}[])|^\*(?=\p{L}[^*]*$)/u,
  // "1.5 kg" and "2 eggs" are quantities.
  /^\d{1,4}[.)](?=\s|\p{L}|$)|^\(\d{1,4}\)(?=\s)/u,
  /^[a-z][.)](?=\s)/,
  /^\d\ufe0f?\u20e3/,
];
const UNCHECKED_PATTERN = /^(?:\[\s?\]|[☐□◻⬜🔲]\ufe0f?|FALSE\t)/u;
const CHECKED_PATTERN = /^(?:\[[xX✓✔]\]|[☑☒✅✓✔]\ufe0f?|TRUE\t)/u;

export function hasLineBreak(text: string): boolean {
  return LINE_BREAK_PATTERN.test(text);
}

/** Replaces each line break with a space, for text that must be a single line. */
export function joinLines(text: string): string {
  return text.split(LINE_BREAK_PATTERN).join(' ');
}

function unquoteCells(text: string): string {
  return text.replace(QUOTED_CELL_PATTERN, (cell, content: string) =>
    hasLineBreak(content) || content.includes('""') ? joinLines(content).replace(/""/g, '"') : cell,
  );
}

function removeListMarker(line: string): string {
  const pattern = LIST_MARKER_PATTERNS.find((candidate) => candidate.test(line));
  return pattern ? line.replace(pattern, '').trimStart() : line;
}

function splitDueDate(text: string): Pick<TextTask, 'title' | 'dueDate'> {
  const dueDate = DUE_DATE_PATTERN.exec(text)?.[1];
  if (dueDate && isCalendarDate(dueDate) && isDateInRange(dueDate)) {
    return { title: text.replace(DUE_DATE_PATTERN, ''), dueDate };
  }
  return { title: text, dueDate: null };
}

function parseLine(line: string): ParsedLine & { hasMarker: boolean } {
  if (MARKDOWN_HEADING_PATTERN.test(line)) {
    const title = line.replace(MARKDOWN_HEADING_PATTERN, '');
    return { title, done: false, dueDate: null, isHeading: true, hasMarker: false };
  }
  const item = removeListMarker(line);
  const done = CHECKED_PATTERN.test(item);
  const text = item.replace(done ? CHECKED_PATTERN : UNCHECKED_PATTERN, '');
  const hasMarker = text !== line;
  const { title, dueDate } = splitDueDate(text.trim().replace(/\t+/g, ' '));
  return { title, done, dueDate, hasMarker, isHeading: !hasMarker && title.endsWith(':') };
}

/** Reads one task per line from text copied out of notes, a chat, a spreadsheet or Markdown. */
export function parseTaskText(text: string): ParsedLine[] {
  const lines = unquoteCells(text.trim())
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.replace(LINE_PADDING_PATTERN, '').replace(CHAT_PREFIX_PATTERN, '').trim())
    .filter((line) => !SEPARATOR_PATTERN.test(line))
    .map(parseLine)
    .filter((line) => line.title !== '');

  // A note's title is the only line above its bullets or checkboxes.
  const hasTitleLine =
    lines.length > 2 && lines.every((line, index) => line.hasMarker === index > 0);
  return lines.map(({ hasMarker, ...line }, index) =>
    hasTitleLine && index === 0 ? { ...line, isHeading: true } : line,
  );
}

/** A Markdown checklist that `parseTaskText` reads back. */
export function formatTaskText(listTitle: string, tasks: readonly TextTask[]): string {
  const taskLines = tasks.map(({ title, done, dueDate }) => {
    const line = `- [${done ? 'x' : ' '}] ${joinLines(title)}`;
    return dueDate === null ? line : `${line} 📅 ${dueDate}`;
  });
  return [`# ${joinLines(listTitle)}`, '', ...taskLines].join('\n');
}
