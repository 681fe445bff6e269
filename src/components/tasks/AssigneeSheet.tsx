import { FlashList } from '@shopify/flash-list';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SearchField } from '@/components/common/SearchField';
import { Sheet } from '@/components/common/Sheet';
import { useCloseSheet } from '@/components/common/sheetContext';
import { UserRow } from '@/components/common/UserRow';
import { formatHandle } from '@/components/people/formatHandle';
import type { User } from '@/services/api/types';
import { normalizeForSearch } from '@/utils/text';

interface AssigneeSheetProps {
  members: readonly User[];
  value: string | null;
  onChange: (assigneeId: string) => void;
}

/** Picks an assignee where the members are too many for chips. */
export function AssigneeSheet({ members, value, onChange }: AssigneeSheetProps): JSX.Element {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeForSearch(query.trim());
  const matchingMembers = members.filter((member) =>
    normalizeForSearch(`${member.displayName} ${formatHandle(member)}`).includes(normalizedQuery),
  );

  return (
    <Sheet title={t('tasks.editor.assignTitle')} layout="fill">
      <SearchField
        placeholder={t('tasks.editor.searchMembers')}
        value={query}
        onChangeText={setQuery}
        className="px-5 pb-1"
      />
      <FlashList
        data={matchingMembers}
        keyExtractor={(member) => member.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: member }) => (
          <UserRow
            user={member}
            subtitle={formatHandle(member)}
            trailing={member.id === value && <Icon name="check" color="primary" />}
            className="px-5"
            onPress={() => {
              onChange(member.id);
              closeSheet();
            }}
          />
        )}
        ListEmptyComponent={
          <AppText variant="secondary" className="px-6 py-4">
            {t('tasks.editor.noMembersFound', { query: query.trim() })}
          </AppText>
        }
      />
    </Sheet>
  );
}
