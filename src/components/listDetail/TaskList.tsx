import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type JSX,
  type ReactElement,
} from 'react';

import { AnimatedList } from '@/components/common/AnimatedList';
import { CardRow } from '@/components/common/CardRow';
import type { Task } from '@/services/api/types';
import { selectCurrentUserId, selectToday, useAppSelector, type List } from '@/store';
import { getTaskSections, type TaskView } from '@/utils/taskView';

import { AllDoneCard } from './AllDoneCard';
import { DoneSectionHeader } from './DoneSectionHeader';
import { ListTaskRow } from './ListTaskRow';
import { usePinnedTasks } from './usePinnedTasks';
import { useTaskActions } from './useTaskActions';

/** The last row can scroll clear of a toast. The bar below the list pads the bottom inset. */
const CONTENT_PADDING = { paddingHorizontal: 16, paddingBottom: 72 };

type Item = Task | 'allDone' | 'doneHeader';

interface TaskListProps extends Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'refreshControl' | 'onScroll'
> {
  list: List;
  view: TaskView;
  /** The task to scroll to and highlight. */
  highlightedTaskId: string | undefined;
}

function getItemKey(item: Item): string {
  return typeof item === 'string' ? item : item.id;
}

function getItemType(item: Item): string {
  return typeof item === 'string' ? item : 'task';
}

export function TaskList({
  list,
  view,
  highlightedTaskId,
  ...listProps
}: TaskListProps): JSX.Element {
  const today = useAppSelector(selectToday);
  const userId = useAppSelector(selectCurrentUserId);
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isDoneExpanded, setIsDoneExpanded] = useState(true);
  const { pinnedTasks, pinTask } = usePinnedTasks();
  const isEditable = list.role !== null;
  const isInListOrder = view.sort === 'position';

  const { openTasks, doneTasks } = useMemo(
    () => getTaskSections(list.tasks, view, { userId, today }, pinnedTasks),
    [list.tasks, view, userId, today, pinnedTasks],
  );
  const isAllDone = isEditable && view.filter === 'all' && openTasks.length === 0;

  const items = useMemo((): Item[] => {
    if (doneTasks.length === 0) return openTasks;
    const openItems: Item[] = isAllDone ? ['allDone'] : openTasks;
    return [...openItems, 'doneHeader', ...(isDoneExpanded ? doneTasks : [])];
  }, [openTasks, doneTasks, isAllDone, isDoneExpanded]);

  const membersById = useMemo(
    () => new Map(list.members.map((member) => [member.id, member])),
    [list.members],
  );

  const actions = useTaskActions({
    movableTasks: isInListOrder ? openTasks : [],
    onBeforeToggle: pinTask,
  });

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [view.sort, view.filter]);

  const highlightedIndex = items.findIndex((item) => getItemKey(item) === highlightedTaskId);
  const canScrollToHighlight = isLaidOut && highlightedIndex !== -1;
  const scrollToHighlight = useEffectEvent(() => {
    void listRef.current?.scrollToIndex({
      index: highlightedIndex,
      viewPosition: 0.5,
      animated: true,
    });
  });
  useEffect(() => {
    if (canScrollToHighlight) scrollToHighlight();
  }, [canScrollToHighlight, highlightedTaskId]);

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item === 'allDone') return <AllDoneCard listId={list.id} />;
    if (item === 'doneHeader') {
      return (
        <DoneSectionHeader
          taskCount={doneTasks.length}
          isExpanded={isDoneExpanded}
          onPress={() => setIsDoneExpanded(!isDoneExpanded)}
        />
      );
    }
    return (
      <CardRow
        isFirst={item === openTasks[0] || item === doneTasks[0]}
        isLast={item === openTasks.at(-1) || item === doneTasks.at(-1)}
      >
        <ListTaskRow
          task={item}
          assignee={item.assigneeId === null ? undefined : membersById.get(item.assigneeId)}
          today={today}
          deadline={list.deadline}
          isHighlighted={item.id === highlightedTaskId}
          isEditable={isEditable}
          isMovable={isInListOrder && !item.done}
          actions={actions}
        />
      </CardRow>
    );
  }

  return (
    <AnimatedList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      contentContainerStyle={CONTENT_PADDING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      // The list would otherwise follow its first visible task into the Done section.
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={() => setIsLaidOut(true)}
      {...listProps}
    />
  );
}
