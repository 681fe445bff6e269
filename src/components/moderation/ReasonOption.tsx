import { clsx } from 'clsx';
import type { JSX } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CheckMark } from '@/components/common/Checkbox';

interface ReasonOptionProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function ReasonOption({ label, isSelected, onSelect }: ReasonOptionProps): JSX.Element {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      className={clsx(
        'min-h-12 flex-row items-center gap-3 rounded-2xl px-4 py-2 active:opacity-60',
        isSelected ? 'bg-primary-tint' : 'bg-muted',
      )}
    >
      <AppText weight="medium" color={isSelected ? 'primary' : 'foreground'} className="flex-1">
        {label}
      </AppText>
      <CheckMark isChecked={isSelected} />
    </Pressable>
  );
}
