import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { FollowList } from '@/components/people/FollowList';
import { formatHandle } from '@/components/people/formatHandle';
import { UserUnavailableView } from '@/components/people/UserUnavailableView';
import type { RootScreenProps } from '@/navigation/routes';
import { useProfile, type FollowRelation } from '@/store';

const RELATIONS: readonly FollowRelation[] = ['followers', 'following'];

export function FollowsScreen({ navigation, route }: RootScreenProps<'Follows'>): JSX.Element {
  const { t } = useTranslation();
  const { userId, relation } = route.params;
  const { profile, status } = useProfile(userId);

  function getLabel(option: FollowRelation): string {
    if (!profile) return t(`people.follows.labels.${option}`);
    const count = option === 'followers' ? profile.followerCount : profile.followingCount;
    return t(`people.follows.${option}`, { count });
  }

  if (status === 'unavailable') {
    return (
      <Screen>
        <ScreenHeader />
        <UserUnavailableView />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={profile && formatHandle(profile)} />
      <View className="px-4 pb-2.5">
        <SegmentedControl
          options={RELATIONS.map((value) => ({ value, label: getLabel(value) }))}
          value={relation}
          onChange={(value) => navigation.setParams({ relation: value })}
        />
      </View>
      <FollowList key={relation} userId={userId} relation={relation} />
    </Screen>
  );
}
