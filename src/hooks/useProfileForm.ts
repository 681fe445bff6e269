import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { showToast } from '@/components/common/toast';
import { describeError } from '@/i18n/describeErrors';
import type { ApiFailure } from '@/services/api/errors';
import { selectCurrentUser, useAppSelector, useUpdateProfileMutation } from '@/store';
import { profileSchema } from '@/utils/validation';

export type ProfileForm = UseFormReturn<
  z.input<typeof profileSchema>,
  unknown,
  z.output<typeof profileSchema>
>;

interface ProfileFormControls {
  form: ProfileForm;
  /** `onSaved` runs once the server has the profile. */
  saveProfile: (onSaved: () => void) => void;
}

/** The form of Profile Setup and Edit Profile. */
export function useProfileForm(): ProfileFormControls {
  const user = useAppSelector(selectCurrentUser);
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    mode: 'onTouched',
    defaultValues: { displayName: user?.displayName ?? '', handle: user?.handle ?? '' },
  });

  function showFailure(failure: ApiFailure): void {
    const { displayName, handle } = failure.fieldErrors ?? {};
    if (displayName) form.setError('displayName', { message: displayName });
    if (handle) form.setError('handle', { message: handle });
    if (!displayName && !handle) showToast({ message: describeError(failure), tone: 'error' });
  }

  function saveProfile(onSaved: () => void): void {
    const submitForm = form.handleSubmit((values) =>
      updateProfile(values).unwrap().then(onSaved, showFailure),
    );
    void submitForm();
  }
  return { form, saveProfile };
}
