import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarPreview } from '@/components/account/AvatarPreview';
import { ProfileFields } from '@/components/account/ProfileFields';
import { Button } from '@/components/common/Button';
import { FormScrollView } from '@/components/common/FormScrollView';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { showToast } from '@/components/common/toast';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useProfileForm } from '@/hooks/useProfileForm';
import type { RootScreenProps } from '@/navigation/routes';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): JSX.Element {
  const { t } = useTranslation();
  const { form, saveProfile } = useProfileForm();
  const { isDirty, isSubmitting } = form.formState;
  const allowRemoval = useDiscardGuard(isDirty);

  function handleSubmit(): void {
    saveProfile(() => {
      allowRemoval();
      navigation.goBack();
      showToast({ message: t('account.profile.saved'), tone: 'success' });
    });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('account.profile.editTitle')}
        actions={
          <Button
            label={t('common.save')}
            size="small"
            isLoading={isSubmitting}
            onPress={handleSubmit}
          />
        }
      />
      <FormScrollView>
        <AvatarPreview form={form} />
        <ProfileFields form={form} onSubmit={handleSubmit} />
      </FormScrollView>
    </Screen>
  );
}
