import { clsx } from 'clsx';
import type { JSX } from 'react';
import { Pressable, View } from 'react-native';

import { shadows } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): JSX.Element {
  return (
    <View role="tablist" className="flex-row rounded-xl bg-muted px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 py-1 active:opacity-70"
          >
            <View
              className={clsx(
                'grow flex-row items-center justify-center gap-1.5 rounded-[9px] p-1',
                isSelected ? 'bg-raised' : 'bg-transparent',
              )}
              style={isSelected && shadows.control}
            >
              {option.icon && <Icon name={option.icon} size={14} color={color} />}
              <AppText
                variant="secondary"
                weight="semibold"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                className="shrink"
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
