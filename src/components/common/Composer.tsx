import type { JSX } from 'react';

import { BottomBar } from './BottomBar';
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
  return (
    <BottomBar className="flex-row items-start gap-2 py-2.5">
      <TextField
        label={fieldProps.placeholder}
        isLabelHidden
        multiline
        className="flex-1"
        {...fieldProps}
      />
      <GradientIconButton icon={submitIcon} label={submitLabel} onPress={onSubmit} />
    </BottomBar>
  );
}
