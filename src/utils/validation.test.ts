import { getTextError, handleSchema, listSchema, taskSchema } from './validation';

describe('getTextError', () => {
  it.each([
    ['120 emoji', '🎉'.repeat(120), null],
    ['121 emoji', '🎉'.repeat(121), 'too_long'],
    ['120 letters between spaces', ` ${'a'.repeat(120)} `, null],
    ['only spaces', '   ', 'required'],
    ['a NUL', 'a\0b', 'invalid_characters'],
    ['a lone surrogate', 'a\ud83c', 'invalid_characters'],
    ['Arabic', 'اشترِ الحليب', null],
    ['markup', '<b>x</b>', null],
  ])('judges a task title of %s', (_name, title, expectedError) => {
    expect(getTextError('taskTitle', title)).toBe(expectedError);
  });
});

describe('handleSchema', () => {
  it('accepts a handle as people type it', () => {
    expect(handleSchema.parse(' @Sam_1 ')).toBe('sam_1');
  });

  it.each([
    ['', 'required'],
    ['ab', 'too_short'],
    ['a'.repeat(21), 'too_long'],
    ['sam reed', 'invalid_characters'],
  ])('rejects "%s" as %s', (handle, message) => {
    expect(handleSchema.safeParse(handle).error?.issues).toMatchObject([{ message }]);
  });
});

describe('form schemas', () => {
  it('trims text and stores blank notes as null', () => {
    const task = taskSchema.parse({ title: ' Pack ', notes: ' ', dueDate: null, assigneeId: null });

    expect(task).toMatchObject({ title: 'Pack', notes: null });
  });

  it.each([
    ['2027-02-29', 'invalid'],
    ['1969-12-31', 'out_of_range'],
    ['2200-01-01', 'out_of_range'],
  ])('rejects the deadline %s as %s', (deadline, message) => {
    const list = { title: 'Trip', description: '', deadline, visibility: 'private' };

    expect(listSchema.safeParse(list).error?.issues).toMatchObject([{ message }]);
  });
});
