import { useCallback, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { MAX_FONT_SCALE } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { MenuSheet } from '@/components/common/MenuSheet';
import { Sheet } from '@/components/common/Sheet';
import { useCloseSheet, useOpenSheet } from '@/components/common/sheetContext';
import { useSheetList } from '@/components/tasks/useSheetList';
import type { Task } from '@/services/api/types';

import { ReorderRow } from './ReorderRow';
import { useTaskMoves } from './useTaskMoves';

const ROW_PADDING = 34;
const ROW_LINE_HEIGHT = 22;
/** A task this near the top is in view without scrolling. */
const LEADING_ROW_COUNT = 4;
const DRAGGED_CELL_STYLE = { opacity: 1 };

interface ReorderSheetProps {
  listId: string;
  /** The task to scroll to. */
  taskId?: string;
}

/** Rows here have one height and no other gesture, which keeps dragging exact in a long list. */
export function ReorderSheet({ listId, taskId }: ReorderSheetProps): JSX.Element {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.round(ROW_PADDING + ROW_LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE));
  const openTasks = useSheetList(listId)?.tasks.filter((task) => !task.done) ?? [];
  const moves = useTaskMoves(openTasks);
  const [initialIndex] = useState(() =>
    Math.max(0, openTasks.findIndex((task) => task.id === taskId) - LEADING_ROW_COUNT),
  );

  const openMoveMenu = useCallback(
    (task: Task) => openSheet(<MenuSheet title={task.title} items={moves.getMenuItems(task)} />),
    [openSheet, moves],
  );

  return (
    <Sheet
      title={t('tasks.actions.reorder')}
      subtitle={t('tasks.reorder.subtitle')}
      layout="fill"
      action={<Button label={t('tasks.reorder.done')} size="small" onPress={closeSheet} />}
    >
      <ReorderableList
        data={openTasks}
        keyExtractor={(task) => task.id}
        getItemLayout={(_tasks, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
        initialScrollIndex={initialIndex}
        initialNumToRender={16}
        windowSize={5}
        shouldUpdateActiveItem
        cellAnimations={DRAGGED_CELL_STYLE}
        onReorder={({ from, to }) => moves.moveToIndex(from, to)}
        renderItem={({ item: task, index }) => (
          <ReorderRow task={task} index={index} height={rowHeight} onPress={openMoveMenu} />
        )}
      />
    </Sheet>
  );
}
