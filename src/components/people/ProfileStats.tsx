import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Profile } from '@/services/api/types';

interface StatProps {
  count: number;
  label: string;
  onPress?: () => void;
}

function Stat({ count, label, onPress }: StatProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <Pressable
      role={onPress && 'button'}
      aria-label={t('people.profile.statLabel', { count, label })}
      onPress={onPress}
      className="grow basis-1/3 items-center px-1 py-2.5 active:opacity-60"
    >
      <AppText variant="cardTitle">{t('people.number', { value: count })}</AppText>
      <AppText variant="caption" maxFontSizeMultiplier={1.5} className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}

export function ProfileStats({ profile }: { profile: Profile }): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id: userId, followerCount, followingCount, publicListCount } = profile;

  return (
    <Card className="flex-row">
      <Stat
        count={followerCount}
        label={t('people.profile.followers', { count: followerCount })}
        onPress={() => navigation.push('Follows', { userId, relation: 'followers' })}
      />
      <Stat
        count={followingCount}
        label={t('people.profile.following')}
        onPress={() => navigation.push('Follows', { userId, relation: 'following' })}
      />
      <Stat
        count={publicListCount}
        label={t('people.profile.publicLists', { count: publicListCount })}
      />
    </Card>
  );
}
