import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/common/MenuSheet';
import { useOpenSheet } from '@/components/common/sheetContext';
import { BlockSheet } from '@/components/moderation/BlockSheet';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { useUnblock } from '@/components/moderation/useUnblock';
import type { Profile } from '@/services/api/types';

export function ProfileMenuButton({ profile }: { profile: Profile }): JSX.Element {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { unblockUser } = useUnblock();

  function openMenu(): void {
    openSheet(
      <MenuSheet
        title={profile.displayName}
        items={[
          {
            icon: 'flag',
            label: t('moderation.report.action'),
            onPress: () => openSheet(<ReportSheet targetType="user" targetId={profile.id} />),
          },
          profile.isBlocked && {
            icon: 'user-check',
            label: t('moderation.unblock.action'),
            onPress: () => unblockUser(profile),
          },
          !profile.isBlocked && {
            icon: 'slash',
            label: t('moderation.block.action'),
            isDestructive: true,
            onPress: () => openSheet(<BlockSheet user={profile} />),
          },
        ]}
      />,
    );
  }

  return <IconButton icon="more-horizontal" label={t('common.moreOptions')} onPress={openMenu} />;
}
