import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';

interface ListProgressProps {
  doneCount: number;
  taskCount: number;
  /** Follows the done count; by default, the task count after a slash. */
  totalLabel?: string;
}

/** The progress bar with its done/total count. Grows to fill a row. */
export function ListProgress({ doneCount, taskCount, totalLabel }: ListProgressProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <ProgressBar value={doneCount} total={taskCount} />
      <AppText variant="caption">
        <AppText variant="caption" weight="bold" color="foreground">
          {t('lists.card.count', { count: doneCount })}
        </AppText>
        {totalLabel ?? t('lists.card.taskCount', { count: taskCount })}
      </AppText>
    </View>
  );
}
