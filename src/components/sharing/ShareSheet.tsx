import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { SearchField } from '@/components/common/SearchField';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Sheet } from '@/components/common/Sheet';
import { useCloseSheet } from '@/components/common/sheetContext';
import { useSheetList } from '@/components/tasks/useSheetList';
import type { Member } from '@/services/api/types';

import { CandidateList } from './CandidateList';
import { MemberRow } from './MemberRow';

/** A list's members. Its owner also adds and removes them here. */
export function ShareSheet({ listId }: { listId: string }): JSX.Element | null {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const list = useSheetList(listId);
  const listRef = useRef<FlashListRef<Member>>(null);
  const [query, setQuery] = useState('');
  if (!list) return null;

  const isOwner = list.role === 'owner';
  const membersLabel = t('tasks.sharing.members', { count: list.memberCount });

  function handleChangeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToTop();
  }

  return (
    <Sheet
      title={isOwner ? t('tasks.sharing.title', { title: list.title }) : membersLabel}
      subtitle={t(isOwner ? 'tasks.sharing.subtitle' : 'tasks.sharing.membersSubtitle')}
      layout="fill"
      action={
        <Button
          label={t('tasks.sharing.done')}
          variant="tinted"
          size="small"
          onPress={closeSheet}
        />
      }
    >
      {isOwner && (
        <SearchField
          placeholder={t('tasks.sharing.search')}
          value={query}
          onChangeText={handleChangeQuery}
          className="px-5 pb-1"
        />
      )}
      <FlashList
        ref={listRef}
        data={list.members}
        keyExtractor={(member) => member.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          isOwner ? (
            <>
              <CandidateList list={list} query={query.trim()} />
              <SectionLabel label={membersLabel} className="mx-4 mt-4" />
            </>
          ) : null
        }
        renderItem={({ item }) => <MemberRow listId={listId} member={item} canRemove={isOwner} />}
      />
    </Sheet>
  );
}
