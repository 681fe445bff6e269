import { useCallback, useEffect, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useOpenSheet } from '@/components/common/sheetContext';
import { ListMenuSheet } from '@/components/listDetail/ListMenuSheet';
import { ListOverview } from '@/components/listDetail/ListOverview';
import { NoTasksView } from '@/components/listDetail/NoTasksView';
import { ReadOnlyBar } from '@/components/listDetail/ReadOnlyBar';
import { TaskComposer } from '@/components/listDetail/TaskComposer';
import { TaskList } from '@/components/listDetail/TaskList';
import { TaskViewChips } from '@/components/listDetail/TaskViewChips';
import { TaskViewSheet } from '@/components/listDetail/TaskViewSheet';
import { FavoriteButton } from '@/components/lists/FavoriteButton';
import { ListPlaceholder } from '@/components/lists/ListPlaceholder';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { RootScreenProps } from '@/navigation/routes';
import { useOpenList } from '@/store';
import { DEFAULT_TASK_VIEW, isDefaultView } from '@/utils/taskView';
import { MAX_TASKS_PER_LIST } from '@/utils/validation';

const HIGHLIGHT_DURATION_MS = 2000;
/** Past this scroll offset the title's first line is hidden, so the header shows it. */
const TITLE_SCROLL_OFFSET = 32;

export function ListDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ListDetail'>): JSX.Element {
  const { listId, taskId } = route.params;
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { list, status, refetch } = useOpenList(listId);
  const refreshControl = usePullToRefresh(refetch);
  const [view, setView] = useState(DEFAULT_TASK_VIEW);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const isReady = status === 'ready';

  useEffect(() => {
    if (taskId === undefined || !isReady) return;
    const clearHighlight = (): void => navigation.setParams({ taskId: undefined });
    const timeout = setTimeout(clearHighlight, HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [taskId, isReady, navigation]);

  const revealAddedTask = useCallback(
    (addedTaskId: string | undefined) => {
      // A new task has no assignee or due date, so the other filters would hide it.
      setView((current) =>
        current.filter === 'unassigned' ? current : { ...current, filter: 'all' },
      );
      navigation.setParams({ taskId: addedTaskId });
    },
    [navigation],
  );

  if (!list) {
    return (
      <Screen>
        <ScreenHeader />
        <ScrollView contentContainerClassName="p-4">
          <ListPlaceholder status={status} onRetry={refetch} onGoBack={navigation.goBack} />
        </ScrollView>
      </Screen>
    );
  }

  const isMember = list.role !== null;
  return (
    <Screen avoidsKeyboard>
      <ScreenHeader
        actions={
          <>
            {isReady && list.taskCount > 0 && (
              <IconButton
                icon={
                  <Icon name="sliders" color={isDefaultView(view) ? 'foreground' : 'primary'} />
                }
                label={t('tasks.view.title')}
                onPress={() => openSheet(<TaskViewSheet initialView={view} onChange={setView} />)}
              />
            )}
            <FavoriteButton list={list} />
            <IconButton
              icon="more-horizontal"
              label={t('common.moreOptions')}
              disabled={!isReady}
              onPress={() => openSheet(<ListMenuSheet listId={listId} />)}
            />
          </>
        }
      >
        {isTitleHidden && (
          <AppText aria-hidden weight="semibold" numberOfLines={1}>
            {list.title}
          </AppText>
        )}
      </ScreenHeader>
      <SyncBanner />
      <View className={isTitleHidden ? 'h-px bg-border' : 'h-px bg-transparent'} />
      <TaskList
        list={list}
        view={view}
        highlightedTaskId={taskId}
        refreshControl={refreshControl}
        onScroll={(event) =>
          setIsTitleHidden(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
        ListHeaderComponent={
          <>
            <ListOverview list={list} />
            <TaskViewChips view={view} onChange={setView} />
          </>
        }
        ListEmptyComponent={
          isReady ? (
            <NoTasksView
              filter={view.filter}
              isEditable={isMember}
              onClearFilter={() => setView({ ...view, filter: 'all' })}
            />
          ) : (
            <ListPlaceholder status={status} onRetry={refetch} onGoBack={navigation.goBack} />
          )
        }
      />
      {isReady && isMember && (
        <TaskComposer
          listId={listId}
          isListFull={list.taskCount >= MAX_TASKS_PER_LIST}
          onTaskAdded={revealAddedTask}
        />
      )}
      {isReady && !isMember && <ReadOnlyBar listId={listId} />}
    </Screen>
  );
}
