import type { JSX } from 'react';

import { Composer } from '@/components/common/Composer';
import { describeFieldError } from '@/i18n/describeErrors';
import { getTextError } from '@/utils/validation';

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
      error={isErrorShown ? describeFieldError(errorCode, field) : undefined}
      onSubmit={handleSubmit}
    />
  );
}
