import { Fragment, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/CardRow';
import { Icon, type IconName } from '@/components/common/Icon';
import { MenuRow } from '@/components/common/MenuRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { showToast } from '@/components/common/toast';
import { useServices } from '@/hooks/useServices';
import type { OperatorLinks } from '@/services/types';

const linkRows: { name: keyof OperatorLinks; icon: IconName }[] = [
  { name: 'termsUrl', icon: 'file-text' },
  { name: 'privacyUrl', icon: 'shield' },
  { name: 'contactUrl', icon: 'mail' },
];

/** The links that the operator has configured, if any. */
export function OperatorLinkSettings(): JSX.Element | null {
  const { t } = useTranslation();
  const { operatorLinks } = useServices();
  const links = linkRows.flatMap((row) => {
    const url = operatorLinks[row.name];
    return url === null ? [] : [{ ...row, url }];
  });

  function openLink(url: string): void {
    Linking.openURL(url).catch(() =>
      showToast({ message: t('account.settings.linkFailed', { url }), tone: 'error' }),
    );
  }

  if (links.length === 0) return null;
  return (
    <View>
      <SectionLabel label={t('account.settings.about')} />
      <Card>
        {links.map(({ name, icon, url }, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <MenuRow
              icon={icon}
              label={t(`account.settings.links.${name}`)}
              trailing={<Icon name="external-link" size={16} color="outline" />}
              onPress={() => openLink(url)}
            />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
