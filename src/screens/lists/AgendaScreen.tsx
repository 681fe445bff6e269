import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildAgendaRows, type AgendaRow } from '@/components/agenda/agendaRows';
import { AnimatedList } from '@/components/common/AnimatedList';
import { CardRow } from '@/components/common/CardRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { StatusView } from '@/components/common/StatusView';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { TaskRow } from '@/components/tasks/TaskRow';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useCrossListTaskActions } from '@/hooks/useCrossListTaskActions';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { selectAgenda, selectToday, useAppSelector, useLibrary, type AgendaScope } from '@/store';

const SCOPES: readonly AgendaScope[] = ['forMe', 'everyone'];

export function AgendaScreen(): JSX.Element {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const refreshControl = usePullToRefresh(useLibrary().refetch);
  const taskActions = useCrossListTaskActions();
  // The card that opens this screen counts everyone's tasks.
  const [scope, setScope] = useState<AgendaScope>('everyone');
  const today = useAppSelector(selectToday);
  const sections = useAppSelector((state) => selectAgenda(state, scope));
  const rows = useMemo(() => buildAgendaRows(sections, today), [sections, today]);

  function renderRow({ item: row, index }: ListRenderItemInfo<AgendaRow>): JSX.Element {
    if (row.type === 'heading') {
      return (
        <SectionLabel
          label={row.label}
          color={row.isOverdue ? 'danger' : 'secondary'}
          className={index === 0 ? 'pt-1' : 'pt-4'}
        />
      );
    }
    return (
      <CardRow isFirst={row.isFirst} isLast={row.isLast}>
        <TaskRow {...row.item} {...taskActions} today={today} isDueDateHidden={!row.isOverdue} />
      </CardRow>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('agenda.title')} />
      <SyncBanner />
      <View className="px-4 pb-2 pt-1">
        <SegmentedControl
          options={SCOPES.map((value) => ({ value, label: t(`agenda.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      </View>
      <AnimatedList
        key={scope}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        ListEmptyComponent={
          <StatusView
            icon="sun"
            title={t(`agenda.empty.${scope}.title`)}
            message={t(`agenda.empty.${scope}.message`)}
          />
        }
      />
    </Screen>
  );
}
