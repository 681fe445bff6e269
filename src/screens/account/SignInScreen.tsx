import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo } from '@/components/account/AppLogo';
import { GoogleLogo } from '@/components/account/GoogleLogo';
import { SignInIllustration } from '@/components/account/SignInIllustration';
import { WaveBackdrop } from '@/components/account/WaveBackdrop';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { hideToast, showToast } from '@/components/common/toast';
import { requestNotificationPermission, selectSessionStatus, signIn, useAppStore } from '@/store';

const MIN_HEIGHT_FOR_ILLUSTRATION = 660;

export function SignInScreen(): JSX.Element {
  const { t } = useTranslation();
  const store = useAppStore();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function handleSignIn(): Promise<void> {
    // A toast about the previous session would cover Profile Setup's button.
    hideToast();
    setIsSigningIn(true);
    const outcome = await store.dispatch(signIn());
    setIsSigningIn(false);
    if (outcome === 'failed') showToast({ message: t('account.signIn.failed'), tone: 'error' });
    // A returning user on a new phone skips Profile Setup, which would have asked.
    if (selectSessionStatus(store.getState()) === 'signedIn') {
      await store.dispatch(requestNotificationPermission());
    }
  }

  return (
    <Screen backdrop={<WaveBackdrop />}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow items-center justify-center px-6 py-6"
      >
        <AppLogo />
        <AppText
          role="heading"
          variant="title"
          className="mt-5"
          style={{ fontSize: 38, lineHeight: 46 }}
        >
          {t('common.appName')}
        </AppText>
        <AppText color="secondary" className="mb-9 mt-1 text-center">
          {t('account.signIn.tagline')}
        </AppText>
        {height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && <SignInIllustration />}
      </ScrollView>
      <View className="px-7" style={{ paddingBottom: insets.bottom + height * 0.1 }}>
        <Button
          label={t('account.signIn.continueWithGoogle')}
          variant="outline"
          leading={<GoogleLogo />}
          isLoading={isSigningIn}
          onPress={handleSignIn}
        />
      </View>
    </Screen>
  );
}
