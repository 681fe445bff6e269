import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/CardRow';
import { CheckMark } from '@/components/common/Checkbox';
import { Icon } from '@/components/common/Icon';
import { shadows } from '@/theme/tokens';

interface IllustrationRowProps {
  title: string;
  /** A row without a due label is drawn as done. */
  dueLabel?: string;
  initial: string;
}

function IllustrationRow({ title, dueLabel, initial }: IllustrationRowProps): JSX.Element {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <CheckMark isChecked={!dueLabel} />
      <View className="flex-1">
        <AppText
          weight="medium"
          color={dueLabel ? 'foreground' : 'secondary'}
          className={dueLabel ? 'no-underline' : 'line-through'}
        >
          {title}
        </AppText>
        {dueLabel && (
          <View className="flex-row items-center gap-1">
            <Icon name="calendar" size={12} color="primary" />
            <AppText variant="caption" color="primary" className="shrink">
              {dueLabel}
            </AppText>
          </View>
        )}
      </View>
      <Avatar user={{ id: initial, displayName: initial, avatarUrl: null }} size={26} />
    </View>
  );
}

/** A drawing of a list whose dates have just moved. */
export function SignInIllustration(): JSX.Element {
  const { t } = useTranslation();
  return (
    <Card
      aria-hidden
      className="w-[88%] max-w-[304px]"
      style={[shadows.raisedCard, { transform: [{ rotate: '-2deg' }] }]}
    >
      <IllustrationRow title={t('account.illustration.firstTask')} initial="A" />
      <Divider />
      <IllustrationRow
        title={t('account.illustration.secondTask')}
        dueLabel={t('account.illustration.secondDue')}
        initial="L"
      />
      <Divider />
      <IllustrationRow
        title={t('account.illustration.thirdTask')}
        dueLabel={t('account.illustration.thirdDue')}
        initial="M"
      />
    </Card>
  );
}
