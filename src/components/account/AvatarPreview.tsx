import type { JSX } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import type { ProfileForm } from '@/hooks/useProfileForm';
import { selectCurrentUser, useAppSelector } from '@/store';

/** The user's avatar, with the initials of the name being typed. */
export function AvatarPreview({ form }: { form: ProfileForm }): JSX.Element {
  const user = useAppSelector(selectCurrentUser);
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  return (
    <View className="items-center pt-3">
      {user && <Avatar user={{ ...user, displayName }} size={92} />}
    </View>
  );
}
