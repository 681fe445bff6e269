import { clsx } from 'clsx';
import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type AccessibilityActionInfo } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { AvatarUser } from '@/components/common/Avatar';
import { Checkbox } from '@/components/common/Checkbox';
import { Icon } from '@/components/common/Icon';
import { AvatarButton } from '@/components/people/AvatarButton';
import type { Task } from '@/services/api/types';
import { isTaskOverdue } from '@/utils/taskView';

import { getTaskCaption, type TaskCaptionOptions } from './getTaskCaption';

export interface TaskRowProps extends TaskCaptionOptions {
  task: Task;
  assignee?: AvatarUser;
  isHighlighted?: boolean;
  isDisabled?: boolean;
  /** Omit to make the checkbox read-only. */
  onToggle?: (task: Task, done: boolean) => void;
  onPress: (task: Task) => void;
  onLongPress?: (task: Task) => void;
  accessibilityActions?: readonly AccessibilityActionInfo[];
  onAccessibilityAction?: (task: Task, actionName: string) => void;
}

/** Memoized: pass callbacks with a stable identity. Wrap it in a `CardRow`. */
export const TaskRow = memo(function TaskRow({
  task,
  assignee,
  isHighlighted = false,
  isDisabled = false,
  onToggle,
  onPress,
  onLongPress,
  accessibilityActions,
  onAccessibilityAction,
  ...captionOptions
}: TaskRowProps): JSX.Element {
  const { t } = useTranslation();
  const caption = getTaskCaption(task, captionOptions);
  const hasNotes = Boolean(task.notes);
  const accessibilityLabel = [
    task.title,
    caption?.text,
    isTaskOverdue(task, captionOptions.today) && t('tasks.row.overdue'),
    assignee && t('tasks.row.assignedTo', { name: assignee.displayName }),
    hasNotes && t('tasks.row.hasNotes'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View className={clsx('flex-row', isHighlighted ? 'bg-primary-tint' : 'bg-surface')}>
      <Checkbox
        label={task.title}
        isChecked={task.done}
        isDisabled={isDisabled || !onToggle}
        onChange={(done) => onToggle?.(task, done)}
      />
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        disabled={isDisabled}
        onPress={() => onPress(task)}
        onLongPress={onLongPress && (() => onLongPress(task))}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={(event) =>
          onAccessibilityAction?.(task, event.nativeEvent.actionName)
        }
        className={clsx(
          'min-h-[52px] flex-1 flex-row items-center gap-2.5 py-2.5 active:opacity-60',
          assignee ? 'pr-0' : 'pr-4',
        )}
      >
        <View className="flex-1 gap-0.5">
          <AppText
            weight={task.done ? 'regular' : 'medium'}
            color={task.done ? 'secondary' : 'foreground'}
            className={task.done ? 'line-through' : 'no-underline'}
          >
            {task.title}
          </AppText>
          {caption && (
            <View className="flex-row items-center gap-1">
              <Icon name={caption.icon} size={12} color={caption.color} />
              <AppText variant="caption" color={caption.color} className="shrink">
                {caption.text}
              </AppText>
            </View>
          )}
        </View>
        {hasNotes && <Icon name="align-left" size={15} color="outline" />}
      </Pressable>
      {assignee && (
        <View className="justify-center pl-2.5 pr-4">
          <AvatarButton user={assignee} size={26} isDisabled={isDisabled} />
        </View>
      )}
    </View>
  );
});
