import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { useCloseSheet } from '@/components/common/sheetContext';
import { describeTitleError } from '@/components/tasks/describeTitleError';
import { useSheetList } from '@/components/tasks/useSheetList';
import { useGuardedCloseSheet } from '@/hooks/useGuardedCloseSheet';
import { selectToday, useAppSelector, type NewTask } from '@/store';
import { playHaptic } from '@/utils/haptics';
import type { ParsedLine } from '@/utils/taskText';
import { MAX_TASKS_PER_LIST } from '@/utils/validation';

import { PastedLineRow, type PastedLine } from './PastedLineRow';

interface PastePreviewSheetProps {
  listId: string;
  parsedLines: readonly ParsedLine[];
  onConfirm: (tasks: NewTask[]) => void;
}

function toPastedLine(line: ParsedLine, index: number): PastedLine {
  const error = describeTitleError(line.title);
  return {
    ...line,
    number: index + 1,
    isIncluded: !line.isHeading,
    isEditable: error !== undefined,
    error,
  };
}

export function PastePreviewSheet({
  listId,
  parsedLines,
  onConfirm,
}: PastePreviewSheetProps): JSX.Element {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const today = useAppSelector(selectToday);
  const listRef = useRef<FlashListRef<PastedLine>>(null);
  const [initialLines] = useState(() => parsedLines.map(toPastedLine));
  const [lines, setLines] = useState(initialLines);

  const remainingCapacity = MAX_TASKS_PER_LIST - (useSheetList(listId)?.taskCount ?? 0);
  const includedLines = lines.filter((line) => line.isIncluded);
  const invalidLines = includedLines.filter((line) => line.error !== undefined);
  const [firstInvalidLine] = invalidLines;
  const taskCount = includedLines.length;
  const isOverCapacity = taskCount > remainingCapacity;
  const closeWithGuard = useGuardedCloseSheet(lines !== initialLines);

  function changeLine(changedLine: PastedLine): void {
    const validatedLine = { ...changedLine, error: describeTitleError(changedLine.title) };
    setLines(lines.map((line) => (line.number === changedLine.number ? validatedLine : line)));
  }

  function handleConfirm(): void {
    playHaptic();
    closeSheet();
    onConfirm(
      includedLines.map(({ title, done, dueDate }) => ({ title: title.trim(), done, dueDate })),
    );
  }

  return (
    <Sheet
      title={t('tasks.paste.title')}
      subtitle={t('tasks.paste.subtitle')}
      layout="fill"
      onDismiss={closeWithGuard}
      action={
        <IconButton icon="x" variant="plain" label={t('common.cancel')} onPress={closeWithGuard} />
      }
      footer={
        <View className="gap-2.5">
          {isOverCapacity && (
            <Banner
              icon="alert-circle"
              tone="danger"
              message={t('tasks.paste.tooMany', {
                max: MAX_TASKS_PER_LIST,
                count: remainingCapacity,
              })}
            />
          )}
          {firstInvalidLine && (
            <Banner
              icon="alert-circle"
              tone="danger"
              trailingIcon="chevron-right"
              message={t('tasks.paste.invalidLines', {
                count: invalidLines.length,
                number: firstInvalidLine.number,
              })}
              onPress={() =>
                listRef.current?.scrollToItem({ item: firstInvalidLine, animated: true })
              }
            />
          )}
          <Button
            label={t('tasks.paste.confirm', { count: taskCount })}
            isDisabled={taskCount === 0 || isOverCapacity || invalidLines.length > 0}
            onPress={handleConfirm}
          />
        </View>
      }
    >
      <FlashList
        ref={listRef}
        data={lines}
        keyExtractor={(line) => String(line.number)}
        getItemType={(line) => (line.isEditable ? 'field' : 'text')}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => <PastedLineRow line={item} today={today} onChange={changeLine} />}
      />
    </Sheet>
  );
}
