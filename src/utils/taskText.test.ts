import fc from 'fast-check';

import { formatTaskText, parseTaskText } from './taskText';

function parseTasks(text) {
  return parseTaskText(text)
    .filter((line) => !line.isHeading)
    .map(({ isHeading, ...task }) => task);
}

function parseTitles(text) {
  return parseTasks(text).map((task) => task.title);
}

describe('parseTaskText', () => {
  it.each(['\n', '\r\n', '\r', '\u2028', '\u2029', '\v', '\n\n', '\n \t\n'])(
    'splits lines at %j',
    (lineBreak) => {
      expect(parseTitles(`Milk${lineBreak}Eggs${lineBreak}`)).toEqual(['Milk', 'Eggs']);
    },
  );

  it.each([
    ...['- ', '-', '* ', '*', '+ ', '– ', '> ', '• ', '•', '\t•\t', '◦ ', '▪️ ', '\uf0b7\t'],
    ...['1. ', '1.', '12) ', '(3) ', 'a) ', '1️⃣ ', '    - '],
    ...['[ ] ', '[] ', '- [ ] ', '-[ ]', '1. [ ] ', '☐ ', '⬜️ ', 'FALSE\t'],
    ...[
      '\ufeff',
      '\u200b',
      '\u00a0',
      '[10/01/27, 20:11:05] Maya: ',
      '[8:11 PM, 1/10/2027] Maya: - ',
    ],
  ])('removes the prefix %j', (prefix) => {
    expect(parseTasks(`${prefix}Milk`)).toEqual([{ title: 'Milk', done: false, dueDate: null }]);
  });

  it.each(['[x] ', '- [X] ', '2. [x] ', '☑ ', '☑️ ', '✅', '✓\t', '• ✔ ', 'TRUE\t'])(
    'reads the prefix %j as done',
    (prefix) => {
      expect(parseTasks(`${prefix}Milk`)).toEqual([{ title: 'Milk', done: true, dueDate: null }]);
    },
  );

  it.each([
    ...['2 eggs', '1.5 kg flour', '1,5 l milk', '1/2 lemon', '3-4 apples', '10:30 dentist'],
    ...['-5 °C sleeping bag', '+351 555 0100', '#1 priority', '*urgent* call', 'J. Smith'],
    ...['"Dune"', '55" screen', '<b>x</b>', 'حليب', '👨‍👩‍👧 dinner', '[work] report'],
  ])('keeps %j as it is', (title) => {
    expect(parseTitles(title)).toEqual([title]);
  });

  it('keeps a quantity that follows a marker', () => {
    expect(parseTitles('1. 2 eggs\n2. 1.5 kg flour')).toEqual(['2 eggs', '1.5 kg flour']);
  });

  it.each(['-', '- [ ]', '•', '3.', '---', '* * *', '===', '```md'])(
    'skips the line %j',
    (line) => {
      expect(parseTitles(`Milk\n${line}\nEggs`)).toEqual(['Milk', 'Eggs']);
    },
  );

  it.each(['## Dairy\nMilk\nEggs', 'Dairy:\nMilk\nEggs', 'Dairy\n- Milk\n- Eggs'])(
    'marks the heading in %j',
    (text) => {
      expect(parseTaskText(text).map((line) => line.isHeading)).toEqual([true, false, false]);
    },
  );

  it('joins the cells of a spreadsheet row', () => {
    expect(parseTitles('2\teggs\t\t')).toEqual(['2 eggs']);
  });

  it('joins the lines of a quoted spreadsheet cell', () => {
    expect(parseTitles('"Milk,\nthe oat one"\r\nEggs')).toEqual(['Milk, the oat one', 'Eggs']);
  });

  it('unescapes the quotation marks of a spreadsheet cell', () => {
    expect(parseTitles('"Read ""Dune"""\nEggs')).toEqual(['Read "Dune"', 'Eggs']);
  });

  it('never cuts a long line', () => {
    expect(parseTitles('a'.repeat(500))).toEqual(['a'.repeat(500)]);
  });

  it.each(['2027-02-30', '2300-01-01'])('keeps the invalid due date %s in the title', (date) => {
    expect(parseTitles(`Milk 📅 ${date}`)).toEqual([`Milk 📅 ${date}`]);
  });
});

describe('formatTaskText', () => {
  it('writes a Markdown checklist', () => {
    const text = formatTaskText('Groceries', [
      { title: 'Milk', done: true, dueDate: null },
      { title: 'Eggs', done: false, dueDate: '2027-06-10' },
    ]);

    expect(text).toBe('# Groceries\n\n- [x] Milk\n- [ ] Eggs 📅 2027-06-10');
  });

  it('writes text that parses back to the same tasks', () => {
    const markerLikeTitle = fc.constantFrom(
      '- a',
      '1. a',
      '[x] a',
      '# a',
      '---',
      'a:',
      '✅ a',
      '"a',
    );
    const title = fc
      .oneof(fc.string({ unit: 'grapheme' }), fc.string(), markerLikeTitle)
      .map((text) => text.trim())
      .filter((text) => text !== '');
    const task = fc.record({
      title,
      done: fc.boolean(),
      dueDate: fc.constantFrom(null, '2028-02-29'),
    });

    fc.assert(
      fc.property(title, fc.array(task), (listTitle, tasks) => {
        expect(parseTasks(formatTaskText(listTitle, tasks))).toEqual(tasks);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
