import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';

import type { TabParamList } from './routes';

const MAX_BADGE_COUNT = 99;

const tabIcons: Record<keyof TabParamList, IconName> = {
  Lists: 'check-square',
  Discover: 'compass',
  Chats: 'message-circle',
  Notifications: 'bell',
  OwnProfile: 'user',
};

function UnreadBadge({ count }: { count: number }): JSX.Element {
  return (
    <View className="absolute -top-2 left-7 h-5 min-w-5 items-center justify-center rounded-full border-2 border-surface bg-danger-solid px-1">
      <Text allowFontScaling={false} numberOfLines={1} className="text-[10px] font-bold text-white">
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): JSX.Element {
  const { t } = useTranslation();

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondary';
        const label = t(`common.tabs.${name}`);
        const unreadCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);

        function handlePress(): void {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        }

        return (
          <Pressable
            key={name}
            role="tab"
            testID={`tab-${name}`}
            aria-label={
              unreadCount > 0 ? t('common.tabs.withUnread', { label, count: unreadCount }) : label
            }
            aria-selected={isSelected}
            onPress={handlePress}
            className="grow items-center gap-1 pb-1.5 pt-2.5 active:opacity-60"
          >
            <View className="w-14 items-center">
              <Icon name={tabIcons[name]} size={22} color={color} />
              {unreadCount > 0 && <UnreadBadge count={unreadCount} />}
            </View>
            <AppText
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
              style={{ fontSize: 11 }}
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
