import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/CardRow';
import { CheckMark } from '@/components/common/Checkbox';
import { IconButton } from '@/components/common/IconButton';
import { TextField } from '@/components/common/TextField';
import { formatRelativeDate } from '@/i18n/formatDates';
import type { CalendarDate } from '@/utils/dates';
import { joinLines, type ParsedLine } from '@/utils/taskText';

export interface PastedLine extends ParsedLine {
  number: number;
  isIncluded: boolean;
  /** Set for a line that arrived invalid, so that its field stays once it has been corrected. */
  isEditable: boolean;
  error: string | undefined;
}

interface PastedLineRowProps {
  line: PastedLine;
  today: CalendarDate;
  onChange: (line: PastedLine) => void;
}

export function PastedLineRow({ line, today, onChange }: PastedLineRowProps): JSX.Element {
  const { t } = useTranslation();
  const { title, isIncluded } = line;

  function getCaption(): string {
    if (!isIncluded)
      return t(line.isHeading ? 'tasks.paste.excludedHeading' : 'tasks.paste.excluded');
    const dueDate = line.dueDate && formatRelativeDate(line.dueDate, today);
    return [dueDate, line.done && t('tasks.paste.arrivesDone')].filter(Boolean).join(' · ');
  }

  const caption = getCaption();
  return (
    <View>
      <View className="min-h-[52px] flex-row items-center gap-3 py-1 pl-5 pr-2.5">
        {line.isEditable && isIncluded ? (
          <TextField
            label={t('tasks.paste.line', { number: line.number })}
            value={title}
            error={line.error}
            multiline
            submitBehavior="blurAndSubmit"
            onChangeText={(text) => onChange({ ...line, title: joinLines(text) })}
            className="flex-1 py-2"
          />
        ) : (
          <>
            <View className={isIncluded ? 'opacity-100' : 'opacity-30'}>
              <CheckMark isChecked={line.done} />
            </View>
            <View className="flex-1 py-1">
              <AppText color={isIncluded ? 'foreground' : 'secondary'}>{title}</AppText>
              {caption !== '' && <AppText variant="caption">{caption}</AppText>}
            </View>
          </>
        )}
        <IconButton
          icon={isIncluded ? 'minus-circle' : 'plus-circle'}
          variant="plain"
          label={t(isIncluded ? 'tasks.paste.exclude' : 'tasks.paste.include', { title })}
          onPress={() => onChange({ ...line, isIncluded: !isIncluded })}
        />
      </View>
      <Divider />
    </View>
  );
}
