import { useState, type JSX } from 'react';

import type { Task } from '@/services/api/types';

import { TaskEditor } from './TaskEditor';
import { TaskViewer } from './TaskViewer';
import { useSheetList } from './useSheetList';

/** Opens a task: the editor for a member, the read-only view for anyone else. */
export function TaskSheet({ initialTask }: { initialTask: Task }): JSX.Element | null {
  const list = useSheetList(initialTask.listId);
  const liveTask = list?.tasks.find((candidate) => candidate.id === initialTask.id);

  // Keeps the last known state, so that a deletion by another member loses no typed text.
  const [task, setTask] = useState(initialTask);
  if (liveTask && liveTask !== task) setTask(liveTask);

  if (!list) return null;
  const Content = list.role === null ? TaskViewer : TaskEditor;
  return <Content list={list} task={task} isDeleted={liveTask === undefined} />;
}
