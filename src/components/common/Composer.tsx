import type { JSX } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientIconButton } from './GradientIconButton';
import type { IconName } from './Icon';
import { TextField, type TextFieldProps } from './TextField';

interface ComposerProps extends Omit<TextFieldProps, 'label'> {
  /** Also the accessible name. */
  placeholder: string;
  submitIcon: IconName;
  submitLabel: string;
  onSubmit: () => void;
}

/** The input bar at the bottom of a `Screen` with `avoidsKeyboard`. It grows with its text. */
export function Composer({
  submitIcon,
  submitLabel,
  onSubmit,
  ...fieldProps
}: ComposerProps): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-start gap-2 border-t border-border bg-surface px-4 pt-2.5"
      style={{ paddingBottom: insets.bottom + 10 }}
    >
      <TextField
        label={fieldProps.placeholder}
        isLabelHidden
        multiline
        className="flex-1"
        {...fieldProps}
      />
      <GradientIconButton icon={submitIcon} label={submitLabel} onPress={onSubmit} />
    </View>
  );
}
