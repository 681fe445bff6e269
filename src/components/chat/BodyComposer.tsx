import type { JSX } from 'react';

import { Composer } from '@/components/common/Composer';
import { describeFieldError } from '@/i18n/describeErrors';
import { getTextError } from '@/utils/validation';

/** About five lines, which leaves part of the thread visible above a small phone's keyboard. */
const INPUT_STYLE = { maxHeight: 120 };

interface BodyComposerProps {
  field: 'commentBody' | 'messageBody';
  placeholder: string;
  submitLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Called only while `value` is valid. */
  onSubmit: () => void;
}

/** The input of a thread. It shows its error while the user types; blank text is not an error. */
export function BodyComposer({ field, onSubmit, ...props }: BodyComposerProps): JSX.Element {
  const errorCode = getTextError(field, props.value);
  const isErrorShown = errorCode !== null && errorCode !== 'required';

  function handleSubmit(): void {
    if (errorCode === null) onSubmit();
  }

  return (
    <Composer
      {...props}
      submitIcon="send"
      style={INPUT_STYLE}
      error={isErrorShown ? describeFieldError(errorCode, field) : undefined}
      onSubmit={handleSubmit}
    />
  );
}
