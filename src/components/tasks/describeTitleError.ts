import { describeFieldError } from '@/i18n/describeErrors';
import { getTextError } from '@/utils/validation';

/** The inline error for a task's title, or undefined when it is valid. */
export function describeTitleError(title: string): string | undefined {
  const errorCode = getTextError('taskTitle', title);
  return errorCode ? describeFieldError(errorCode, 'taskTitle') : undefined;
}
