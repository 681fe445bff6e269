import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TaskRow, type TaskRowProps } from '@/components/tasks/TaskRow';
import { selectList, selectToday, useAppSelector, type TaskMatch } from '@/store';

import { getNotesExcerpt } from './searchRows';

interface TaskMatchRowProps extends Pick<TaskRowProps, 'onPress' | 'onToggle'> {
  match: TaskMatch;
  query: string;
}

/** A task found by Search, with the part of its notes that matched. */
export function TaskMatchRow({ match, query, onPress, onToggle }: TaskMatchRowProps): JSX.Element {
  const { task, listTitle, isNotesMatch } = match;
  const today = useAppSelector(selectToday);
  const list = useAppSelector((state) => selectList(state, task.listId));

  return (
    <View>
      <TaskRow
        task={task}
        today={today}
        listTitle={listTitle}
        assignee={list?.members.find((member) => member.id === task.assigneeId)}
        onPress={onPress}
        onToggle={list?.role ? onToggle : undefined}
      />
      {isNotesMatch && task.notes !== null && (
        <AppText variant="secondary" numberOfLines={2} className="-mt-1 mb-3 ml-[52px] mr-4">
          {getNotesExcerpt(task.notes, query)}
        </AppText>
      )}
    </View>
  );
}
