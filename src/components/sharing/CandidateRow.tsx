import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Pill } from '@/components/common/Pill';
import { UserRow } from '@/components/common/UserRow';
import { formatHandle } from '@/components/people/formatHandle';
import type { Person } from '@/services/api/types';

interface CandidateRowProps {
  person: Person;
  isFollowingShown: boolean;
  isMember: boolean;
  isListFull: boolean;
  onAdd: (person: Person) => void;
}

/** Someone the list can be shared with. The row stays after adding, so the next one does not move. */
export function CandidateRow({
  person,
  isFollowingShown,
  isMember,
  isListFull,
  onAdd,
}: CandidateRowProps): JSX.Element {
  const { t } = useTranslation();
  const name = person.displayName;
  const handle = formatHandle(person);
  return (
    <UserRow
      user={person}
      subtitle={isFollowingShown ? t('tasks.sharing.followingCaption', { handle }) : handle}
      className="px-5"
      trailing={
        isMember ? (
          <Pill label={t('tasks.sharing.added')} icon="check" tone="success" />
        ) : (
          <Button
            label={t('tasks.sharing.add')}
            accessibilityLabel={t('tasks.sharing.addLabel', { name })}
            size="small"
            isDisabled={isListFull}
            onPress={() => onAdd(person)}
          />
        )
      }
    />
  );
}
