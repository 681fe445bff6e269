import { clsx } from 'clsx';
import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { Task } from '@/services/api/types';
import { shadows } from '@/theme/tokens';
import { playHaptic } from '@/utils/haptics';

interface ReorderRowProps {
  task: Task;
  index: number;
  height: number;
  /** Opens the moves that need no dragging. */
  onPress: (task: Task) => void;
}

export const ReorderRow = memo(function ReorderRow({
  task,
  index,
  height,
  onPress,
}: ReorderRowProps): JSX.Element {
  const { t } = useTranslation();
  const drag = useReorderableDrag();
  const isDragged = useIsActive();

  function startDrag(): void {
    playHaptic();
    drag();
  }

  return (
    <View className="px-5 py-1" style={{ height }}>
      <View
        className={clsx('flex-1 flex-row rounded-2xl', isDragged ? 'bg-primary-tint' : 'bg-muted')}
        style={isDragged && shadows.brand}
      >
        <Pressable
          role="button"
          aria-label={t('tasks.reorder.row', { title: task.title, position: index + 1 })}
          onPress={() => onPress(task)}
          onLongPress={startDrag}
          className="flex-1 justify-center pl-4 active:opacity-60"
        >
          <AppText weight="medium" numberOfLines={1}>
            {task.title}
          </AppText>
        </Pressable>
        <Pressable
          aria-hidden
          testID={`drag-handle-${task.id}`}
          onPressIn={startDrag}
          className="w-14 touch-none items-center justify-center"
        >
          <Icon name="menu" color="secondary" />
        </Pressable>
      </View>
    </View>
  );
});
