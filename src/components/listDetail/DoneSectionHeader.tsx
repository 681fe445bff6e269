import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';

interface DoneSectionHeaderProps {
  taskCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function DoneSectionHeader({
  taskCount,
  isExpanded,
  onPress,
}: DoneSectionHeaderProps): JSX.Element {
  const { t } = useTranslation();
  const label = t('tasks.list.doneSection', { count: taskCount });
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 px-1 pt-1 active:opacity-60"
    >
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} size={16} color="secondary" />
      <AppText variant="secondary" weight="semibold">
        {label}
      </AppText>
    </Pressable>
  );
}
