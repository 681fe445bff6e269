import { fireEvent, screen } from '@testing-library/react-native';

import { getButton, pressButton, renderListDetail, typeText } from '@/testing/listDetail';

const FIELD_LABEL = 'Add a task';

function buildTasks(taskCount) {
  return Array.from({ length: taskCount }, () => ({}));
}

describe('typing', () => {
  it('adds the trimmed title on submit and clears the field', async () => {
    const { getQueuedArgs } = await renderListDetail();
    await typeText(FIELD_LABEL, ' Milk ');

    fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');

    expect(getQueuedArgs()).toMatchObject([{ tasks: [{ title: 'Milk' }] }]);
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
  });

  it.each([
    ['121 emoji', '🎉'.repeat(121), 'Use 120 characters or fewer.'],
    ['only spaces', '   ', "This can't be empty."],
    ['a NUL', 'a\0', "This has a character that can't be saved."],
    ['a lone surrogate', 'a\ud800', "This has a character that can't be saved."],
  ])('refuses a title of %s inline', async (_name, title, expectedError) => {
    const { getQueuedArgs } = await renderListDetail();
    await typeText(FIELD_LABEL, title);

    await pressButton('Add task');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(getQueuedArgs()).toEqual([]);
  });

  it('names the limit of a full list', async () => {
    await renderListDetail({ tasks: buildTasks(5000) });
    await typeText(FIELD_LABEL, 'Milk');

    await pressButton('Add task');

    expect(screen.getByRole('alert')).toHaveTextContent('A list holds up to 5,000 tasks.');
  });

  it('clears a filter that would hide the new task', async () => {
    await renderListDetail({ tasks: buildTasks(1) });
    await pressButton('Sort and filter');
    await pressButton('Mine');
    await pressButton('Done');
    await typeText(FIELD_LABEL, 'Milk');

    await pressButton('Add task');

    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeOnTheScreen();
  });

  it('asks before leaving with typed text', async () => {
    await renderListDetail();
    await typeText(FIELD_LABEL, 'Milk');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('pasting', () => {
  const TEXT_WITH_LONG_LINE = `Milk\n${'a'.repeat(121)}`;

  it('adds nothing when the preview is cancelled', async () => {
    const { getQueuedArgs } = await renderListDetail();
    await typeText(FIELD_LABEL, 'Milk\nEggs');

    await pressButton('Cancel');

    expect(getQueuedArgs()).toEqual([]);
  });

  it('skips a line that is left out', async () => {
    const { getQueuedArgs } = await renderListDetail();
    await typeText(FIELD_LABEL, 'Milk\nEggs');
    await pressButton('Leave out Milk');

    await pressButton('Add 1 task');

    expect(getQueuedArgs()).toMatchObject([{ tasks: [{ title: 'Eggs' }] }]);
  });

  it('includes a heading on request', async () => {
    await renderListDetail();
    await typeText(FIELD_LABEL, '# Dairy\nMilk');

    await pressButton('Include Dairy');

    expect(getButton('Add 2 tasks')).toBeEnabled();
  });

  it('points out a line that is too long', async () => {
    await renderListDetail();

    await typeText(FIELD_LABEL, TEXT_WITH_LONG_LINE);

    expect(screen.getByText('Fix or leave out line 2')).toBeOnTheScreen();
    expect(getButton('Add 2 tasks')).toBeDisabled();
  });

  it('adds a long line once it is shortened', async () => {
    const { getQueuedArgs } = await renderListDetail();
    await typeText(FIELD_LABEL, TEXT_WITH_LONG_LINE);
    await typeText('Line 2', 'Eggs');

    await pressButton('Add 2 tasks');

    expect(getQueuedArgs()).toMatchObject([{ tasks: [{ title: 'Milk' }, { title: 'Eggs' }] }]);
  });

  it('refuses more lines than the list has room for', async () => {
    await renderListDetail({ tasks: buildTasks(4999) });

    await typeText(FIELD_LABEL, 'Milk\nEggs');

    expect(screen.getByText(/This one has room for 1\./)).toBeOnTheScreen();
    expect(getButton('Add 2 tasks')).toBeDisabled();
  });
});
