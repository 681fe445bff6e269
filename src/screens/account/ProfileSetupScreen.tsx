import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AvatarPreview } from '@/components/account/AvatarPreview';
import { ProfileFields } from '@/components/account/ProfileFields';
import { WaveBackdrop } from '@/components/account/WaveBackdrop';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FormScrollView } from '@/components/common/FormScrollView';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { useProfileForm } from '@/hooks/useProfileForm';
import { requestNotificationPermission, signOut, useAppDispatch } from '@/store';

/** Keeps the handle's suggestions and the Continue button above the keyboard. */
const FOCUSED_FIELD_OFFSET = 160;
const MIN_HEIGHT_FOR_AVATAR = 700;

export function ProfileSetupScreen(): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { height } = useWindowDimensions();
  const isTall = height >= MIN_HEIGHT_FOR_AVATAR;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { form, saveProfile } = useProfileForm();

  function handleSubmit(): void {
    saveProfile(() => void dispatch(requestNotificationPermission()));
  }

  return (
    <Screen backdrop={<WaveBackdrop />}>
      <View className="items-start px-3.5 py-1.5">
        <IconButton
          icon="chevron-left"
          label={t('account.profile.switchAccount')}
          onPress={() => dispatch(signOut())}
        />
      </View>
      <FormScrollView focusedFieldOffset={FOCUSED_FIELD_OFFSET}>
        <View
          className="grow gap-5 px-2"
          style={isTall && { paddingTop: 24, paddingBottom: height * 0.08 }}
        >
          {isTall && <AvatarPreview form={form} />}
          <View className="items-center gap-1 pb-2">
            <AppText role="heading" variant="heading" className="text-center">
              {t('account.profile.setupTitle')}
            </AppText>
            <AppText variant="secondary" className="text-center">
              {t('account.profile.setupSubtitle')}
            </AppText>
          </View>
          <ProfileFields form={form} onSubmit={handleSubmit} />
          <View className={isKeyboardVisible ? 'grow justify-start' : 'grow justify-end'}>
            <Button
              label={t('account.profile.continue')}
              isLoading={form.formState.isSubmitting}
              onPress={handleSubmit}
            />
          </View>
        </View>
      </FormScrollView>
    </Screen>
  );
}
