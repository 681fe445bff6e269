import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { useOpenSheet } from '@/components/common/sheetContext';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useScaledWidth } from '@/hooks/useScaledWidth';
import type { Profile } from '@/services/api/types';

import { FollowButton } from './FollowButton';
import { SuggestionsSheet } from './SuggestionsSheet';

const MIN_WIDTH_FOR_ROW = 320;
const MIN_WIDTH_FOR_ICONS = 375;

interface ProfileActionsProps {
  profile: Profile;
  isOwn: boolean;
}

export function ProfileActions({ profile, isOwn }: ProfileActionsProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openSheet = useOpenSheet();
  const scaledWidth = useScaledWidth();
  const isRow = scaledWidth >= MIN_WIDTH_FOR_ROW;
  const hasIcons = scaledWidth >= MIN_WIDTH_FOR_ICONS;
  const buttonClassName = isRow ? 'flex-1' : 'self-stretch';

  return (
    <View className={isRow ? 'flex-row gap-3' : 'flex-col gap-3'}>
      {isOwn ? (
        <>
          <Button
            label={t('people.profile.edit')}
            icon={hasIcons ? 'edit-2' : undefined}
            variant="outline"
            className={buttonClassName}
            onPress={() => navigation.push('EditProfile')}
          />
          <Button
            label={t('people.suggestions.open')}
            icon={hasIcons ? 'user-plus' : undefined}
            variant="tinted"
            className={buttonClassName}
            onPress={() => openSheet(<SuggestionsSheet />)}
          />
        </>
      ) : (
        <>
          <FollowButton
            user={profile}
            size="large"
            hasIcon={hasIcons}
            className={buttonClassName}
          />
          <Button
            label={t('people.profile.message')}
            icon={hasIcons ? 'message-circle' : undefined}
            variant="tinted"
            className={buttonClassName}
            onPress={() => navigation.push('ChatThread', { userId: profile.id })}
          />
        </>
      )}
    </View>
  );
}
