import { memo, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { Composer } from '@/components/common/Composer';
import { useOpenSheet } from '@/components/common/sheetContext';
import { describeTitleError } from '@/components/tasks/describeTitleError';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createTasks, useAppDispatch, type NewTask } from '@/store';
import { hasLineBreak, parseTaskText } from '@/utils/taskText';
import { MAX_TASKS_PER_LIST } from '@/utils/validation';

import { PastePreviewSheet } from './PastePreviewSheet';

interface TaskComposerProps {
  listId: string;
  isListFull: boolean;
  /** Called with the first task that was added. */
  onTaskAdded: (taskId: string | undefined) => void;
}

export const TaskComposer = memo(function TaskComposer({
  listId,
  isListFull,
  onTaskAdded,
}: TaskComposerProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText);

  function addTasks(tasks: NewTask[]): void {
    const [firstTaskId] = dispatch(createTasks(listId, tasks));
    setText('');
    setError(undefined);
    onTaskAdded(firstTaskId);
    AccessibilityInfo.announceForAccessibility(t('tasks.composer.added', { count: tasks.length }));
  }

  function submitText(): void {
    const submitError = isListFull
      ? t('tasks.composer.listFull', { max: MAX_TASKS_PER_LIST })
      : describeTitleError(text);
    if (submitError === undefined) addTasks([{ title: text.trim() }]);
    else setError(submitError);
  }

  function handleChangeText(newText: string): void {
    if (!hasLineBreak(newText)) {
      setText(newText);
      setError(newText.trim() === '' ? undefined : describeTitleError(newText));
    } else if (newText.replace('\n', '') === text) {
      // Some keyboards insert a line break for Enter instead of submitting.
      submitText();
    } else {
      const parsedLines = parseTaskText(newText);
      if (parsedLines.length === 0) return;
      openSheet(
        <PastePreviewSheet listId={listId} parsedLines={parsedLines} onConfirm={addTasks} />,
      );
    }
  }

  return (
    <Composer
      placeholder={t('tasks.composer.placeholder')}
      value={text}
      error={error}
      onChangeText={handleChangeText}
      onBlur={() => !hasText && setError(undefined)}
      returnKeyType="done"
      submitBehavior="submit"
      onSubmitEditing={() => (text === '' ? Keyboard.dismiss() : submitText())}
      submitIcon="plus"
      submitLabel={t('tasks.composer.submit')}
      onSubmit={submitText}
    />
  );
});
