import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { useOpenSheet } from '@/components/common/sheetContext';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Profile } from '@/services/api/types';

import { FollowButton } from './FollowButton';
import { SuggestionsSheet } from './SuggestionsSheet';

/** Side by side where both labels fit, and stacked on a narrow screen or with large text. */
const BUTTON_CLASS_NAME = 'min-w-[42%] grow';

interface ProfileActionsProps {
  profile: Profile;
  isOwn: boolean;
}

export function ProfileActions({ profile, isOwn }: ProfileActionsProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openSheet = useOpenSheet();

  return (
    <View className="flex-row flex-wrap gap-3">
      {isOwn ? (
        <>
          <Button
            label={t('people.profile.edit')}
            icon="edit-2"
            variant="outline"
            className={BUTTON_CLASS_NAME}
            onPress={() => navigation.push('EditProfile')}
          />
          <Button
            label={t('people.suggestions.open')}
            icon="user-plus"
            variant="tinted"
            className={BUTTON_CLASS_NAME}
            onPress={() => openSheet(<SuggestionsSheet />)}
          />
        </>
      ) : (
        <>
          <FollowButton user={profile} size="large" className={BUTTON_CLASS_NAME} />
          <Button
            label={t('people.profile.message')}
            icon="message-circle"
            variant="tinted"
            className={BUTTON_CLASS_NAME}
            onPress={() => navigation.push('ChatThread', { userId: profile.id })}
          />
        </>
      )}
    </View>
  );
}
