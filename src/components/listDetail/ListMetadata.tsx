import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { useOpenSheet } from '@/components/common/sheetContext';
import { TextButton } from '@/components/common/TextButton';
import { DeadlineSheet } from '@/components/deadline/DeadlineSheet';
import { DeadlinePill } from '@/components/lists/DeadlinePill';
import { VisibilityPill } from '@/components/lists/VisibilityPill';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatFullDate } from '@/i18n/formatDates';
import type { List } from '@/store';

import { ListDescription } from './ListDescription';

interface ListMetadataProps extends Pick<
  List,
  'title' | 'description' | 'deadline' | 'visibility' | 'role' | 'members' | 'memberCount'
> {
  listId: string;
  isComplete: boolean;
}

/** Takes fields rather than the list, so that a change to a task does not render it. */
export const ListMetadata = memo(function ListMetadata({
  listId,
  title,
  description,
  deadline,
  visibility,
  role,
  members,
  memberCount,
  isComplete,
}: ListMetadataProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openSheet = useOpenSheet();
  const owner = members.find((member) => member.role === 'owner');
  const isOwner = role === 'owner';
  const isUnshared = isOwner && memberCount === 1;

  function renderDeadline(): JSX.Element | null {
    const pill = deadline ? <DeadlinePill deadline={deadline} isComplete={isComplete} /> : null;
    if (!isOwner) return pill;

    const openDeadlineSheet = (): void => openSheet(<DeadlineSheet listId={listId} />);
    if (!deadline) {
      const label = t('tasks.header.addDeadline');
      return (
        <Chip
          label={label}
          icon="calendar"
          size="small"
          tone="primary"
          onPress={openDeadlineSheet}
        />
      );
    }
    return (
      <PressableScale
        aria-label={t('tasks.header.changeDeadline', { date: formatFullDate(deadline) })}
        hitSlop={{ top: 10, bottom: 10 }}
        containerClassName="max-w-full"
        className="flex-row"
        onPress={openDeadlineSheet}
      >
        {pill}
      </PressableScale>
    );
  }

  return (
    <View>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {description ? <ListDescription text={description} /> : null}
      {role === null && owner && (
        <View className="mt-1 flex-row">
          <TextButton
            label={t('tasks.header.owner', { name: owner.displayName })}
            onPress={() => navigation.push('Profile', { userId: owner.id })}
          />
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-1.5 py-2.5">
          {renderDeadline()}
          <VisibilityPill visibility={visibility} />
        </View>
        <PressableScale
          aria-label={
            isUnshared ? t('tasks.header.share') : t('tasks.header.members', { count: memberCount })
          }
          className="min-h-11 min-w-11 flex-row items-center justify-end"
          onPress={() => openSheet(<ShareSheet listId={listId} />)}
        >
          <AvatarStack users={members} totalCount={memberCount} />
          {isUnshared && (
            <View className="-ml-1.5 h-[30px] w-[30px] items-center justify-center rounded-full border-2 border-surface bg-primary-tint">
              <Icon name="user-plus" size={13} color="primary" />
            </View>
          )}
        </PressableScale>
      </View>
    </View>
  );
});
