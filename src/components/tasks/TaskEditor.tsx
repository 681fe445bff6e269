import { zodResolver } from '@hookform/resolvers/zod';
import type { JSX } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { Sheet } from '@/components/common/Sheet';
import { useCloseSheet } from '@/components/common/sheetContext';
import { useGuardedCloseSheet } from '@/hooks/useGuardedCloseSheet';
import { describeFieldError } from '@/i18n/describeErrors';
import type { Task } from '@/services/api/types';
import {
  createTasks,
  selectCurrentUserId,
  updateTask,
  useAppDispatch,
  useAppSelector,
  type List,
} from '@/store';
import { joinLines } from '@/utils/taskText';
import { taskSchema } from '@/utils/validation';

import { AssigneeField } from './AssigneeField';
import { DueDateField } from './DueDateField';
import { useDeleteTask } from './useDeleteTask';

type TaskValues = z.output<typeof taskSchema>;

interface TaskEditorProps {
  list: List;
  task: Task;
  /** `task` is then its last known state, and saving adds it to the list again. */
  isDeleted: boolean;
}

export function TaskEditor({ list, task, isDeleted }: TaskEditorProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const deleteTask = useDeleteTask();
  const currentUserId = useAppSelector(selectCurrentUserId);

  // A field follows other members' edits until the user changes it.
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(taskSchema),
    mode: 'onChange',
    values: {
      title: task.title,
      notes: task.notes ?? '',
      dueDate: task.dueDate,
      assigneeId: task.assigneeId,
    },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const dirtyFieldNames = Object.entries(formState.dirtyFields)
    .filter(([, isDirty]) => isDirty)
    .map(([name]) => name);
  const closeWithGuard = useGuardedCloseSheet(dirtyFieldNames.length > 0);

  function saveTask(values: TaskValues): void {
    const fields = { ...values, title: joinLines(values.title) };
    if (isDeleted) {
      dispatch(createTasks(list.id, [fields]));
    } else {
      const changes = Object.entries(fields).filter(([name]) => dirtyFieldNames.includes(name));
      dispatch(updateTask(list.id, task.id, Object.fromEntries(changes)));
    }
    closeSheet();
  }

  function handleDelete(): void {
    closeSheet();
    deleteTask(task);
  }

  return (
    <Sheet
      title={t('tasks.editor.title')}
      onDismiss={closeWithGuard}
      action={
        <Button
          label={t(isDeleted ? 'tasks.editor.addAgain' : 'common.save')}
          size="small"
          onPress={handleSubmit(saveTask)}
        />
      }
    >
      {isDeleted && <Banner icon="trash-2" message={t('tasks.editor.deletedElsewhere')} />}
      <FormTextField
        control={control}
        name="title"
        label={t('tasks.editor.titleLabel')}
        describeError={(code) => describeFieldError(code, 'taskTitle')}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('tasks.editor.notesLabel')}
        placeholder={t('tasks.editor.notesPlaceholder')}
        describeError={(code) => describeFieldError(code, 'taskNotes')}
        multiline
        inputClassName="min-h-[74px]"
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field }) => (
          <DueDateField list={list} value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="assigneeId"
        render={({ field }) => (
          <AssigneeField
            members={list.members}
            currentUserId={currentUserId}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {!isDeleted && (
        <Button
          label={t('tasks.actions.delete')}
          icon="trash-2"
          variant="dangerTinted"
          onPress={handleDelete}
          className="mt-1"
        />
      )}
    </Sheet>
  );
}
