import type { JSX } from 'react';
import { Pressable, View } from 'react-native';

import { playHaptic } from '@/utils/haptics';

import { GradientFill } from './GradientFill';
import { Icon } from './Icon';

export function CheckMark({ isChecked }: { isChecked: boolean }): JSX.Element {
  if (!isChecked) {
    return <View className="h-6 w-6 rounded-full border-2 border-outline" />;
  }
  return (
    <View className="h-6 w-6 items-center justify-center overflow-hidden rounded-full">
      <GradientFill />
      <Icon name="check" size={15} color="white" />
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

/** A 24 pt mark in a touch target that is 52 pt wide and as tall as its row. */
export function Checkbox({ label, isChecked, onChange, isDisabled }: CheckboxProps): JSX.Element {
  function handlePress(): void {
    playHaptic();
    onChange(!isChecked);
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      className="min-h-11 w-[52px] justify-center self-stretch pl-4 active:opacity-60"
    >
      <CheckMark isChecked={isChecked} />
    </Pressable>
  );
}
