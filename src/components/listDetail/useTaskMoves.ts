import { useLayoutEffect, useMemo, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import type { MenuItem } from '@/components/common/MenuSheet';
import { t } from '@/i18n';
import type { Task } from '@/services/api/types';
import { moveTask, useAppDispatch } from '@/store';
import { playHaptic } from '@/utils/haptics';
import { getAfterTaskId, getMoveIndex, type MoveDirection } from '@/utils/taskView';

const MOVES: readonly { direction: MoveDirection; icon: IconName }[] = [
  { direction: 'top', icon: 'chevrons-up' },
  { direction: 'up', icon: 'chevron-up' },
  { direction: 'down', icon: 'chevron-down' },
  { direction: 'bottom', icon: 'chevrons-down' },
];

export interface TaskMoves {
  moveToIndex: (fromIndex: number, toIndex: number) => void;
  moveInDirection: (task: Task, direction: MoveDirection) => void;
  /** The moves that are possible for `task`. */
  getMenuItems: (task: Task) => MenuItem[];
}

/** Moves tasks among `tasks`. The result keeps its identity, so memoized rows can use it. */
export function useTaskMoves(tasks: readonly Task[]): TaskMoves {
  const dispatch = useAppDispatch();
  const latestTasks = useRef(tasks);
  useLayoutEffect(() => {
    latestTasks.current = tasks;
  }, [tasks]);

  return useMemo(() => {
    function getIndex(task: Task): number {
      return latestTasks.current.findIndex(({ id }) => id === task.id);
    }

    function getTargetIndex(task: Task, direction: MoveDirection): number | null {
      return getMoveIndex(direction, getIndex(task), latestTasks.current.length);
    }

    function moveToIndex(fromIndex: number, toIndex: number): void {
      const task = latestTasks.current[fromIndex];
      if (!task) return;
      playHaptic();
      const afterTaskId = getAfterTaskId(latestTasks.current, fromIndex, toIndex);
      dispatch(moveTask(task.listId, task.id, afterTaskId));
      AccessibilityInfo.announceForAccessibility(
        t('tasks.reorder.row', { title: task.title, position: toIndex + 1 }),
      );
    }

    function moveInDirection(task: Task, direction: MoveDirection): void {
      const toIndex = getTargetIndex(task, direction);
      if (toIndex !== null) moveToIndex(getIndex(task), toIndex);
    }

    function getMenuItems(task: Task): MenuItem[] {
      return MOVES.filter(({ direction }) => getTargetIndex(task, direction) !== null).map(
        ({ direction, icon }) => ({
          icon,
          label: t(`tasks.actions.move.${direction}`),
          onPress: () => moveInDirection(task, direction),
        }),
      );
    }

    return { moveToIndex, moveInDirection, getMenuItems };
  }, [dispatch]);
}
