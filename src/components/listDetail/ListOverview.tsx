import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListFeedbackBar } from '@/components/comments/ListFeedbackBar';
import { ListProgress } from '@/components/lists/ListProgress';
import type { List } from '@/store';

import { ListMetadata } from './ListMetadata';

/** Everything above the tasks. */
export function ListOverview({ list }: { list: List }): JSX.Element {
  const { t } = useTranslation();
  const { doneCount, taskCount } = list;

  return (
    <View className="px-1 pb-3.5">
      <ListMetadata
        listId={list.id}
        title={list.title}
        description={list.description}
        deadline={list.deadline}
        visibility={list.visibility}
        role={list.role}
        members={list.members}
        memberCount={list.memberCount}
        isComplete={taskCount > 0 && doneCount === taskCount}
      />
      {taskCount > 0 && (
        <View className="flex-row pb-2 pt-0.5">
          <ListProgress
            doneCount={doneCount}
            taskCount={taskCount}
            totalLabel={t('tasks.header.progressTotal', { total: taskCount })}
          />
        </View>
      )}
      <View className="pt-1">
        <ListFeedbackBar listId={list.id} />
      </View>
    </View>
  );
}
