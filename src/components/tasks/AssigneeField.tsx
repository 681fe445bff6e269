import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Chip } from '@/components/common/Chip';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useOpenSheet } from '@/components/common/sheetContext';
import type { Member } from '@/services/api/types';

import { AssigneeSheet } from './AssigneeSheet';

const MAX_CHIP_COUNT = 6;

interface AssigneeFieldProps {
  members: readonly Member[];
  currentUserId: string | null;
  value: string | null;
  onChange: (assigneeId: string | null) => void;
}

function getFirstName(member: Member): string {
  return member.displayName.split(/\s+/)[0] ?? member.displayName;
}

export function AssigneeField({
  members,
  currentUserId,
  value,
  onChange,
}: AssigneeFieldProps): JSX.Element {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const sortedMembers = [
    ...members.filter((member) => member.id === currentUserId),
    ...members.filter((member) => member.id !== currentUserId),
  ];
  const chipMembers = sortedMembers.filter(
    (member, index) => index < MAX_CHIP_COUNT || member.id === value,
  );

  function getLabel(member: Member): string {
    if (member.id === currentUserId) return t('tasks.editor.me');
    const firstName = getFirstName(member);
    const isAmbiguous = members.some(
      (other) => other !== member && getFirstName(other) === firstName,
    );
    return isAmbiguous ? member.displayName : firstName;
  }

  return (
    <View>
      <SectionLabel label={t('tasks.editor.assigneeLabel')} />
      <View className="flex-row flex-wrap gap-x-2 gap-y-2.5">
        {chipMembers.map((member) => {
          const isSelected = member.id === value;
          return (
            <Chip
              key={member.id}
              label={getLabel(member)}
              leading={<Avatar user={member} size={26} />}
              trailingIcon={isSelected ? 'x' : undefined}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? null : member.id)}
            />
          );
        })}
        {members.length > MAX_CHIP_COUNT && (
          <Chip
            label={t('tasks.editor.allMembers', { count: members.length })}
            icon="search"
            onPress={() =>
              openSheet(<AssigneeSheet members={sortedMembers} value={value} onChange={onChange} />)
            }
          />
        )}
      </View>
    </View>
  );
}
