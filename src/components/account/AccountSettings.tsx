import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/CardRow';
import { Icon } from '@/components/common/Icon';
import { MenuRow } from '@/components/common/MenuRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useOpenSheet } from '@/components/common/sheetContext';
import { showToast } from '@/components/common/toast';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { describeError } from '@/i18n/describeErrors';
import { exportData, useAppDispatch } from '@/store';
import { useColors } from '@/theme/useColors';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountSettings(): JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const openSheet = useOpenSheet();
  const [isExporting, setIsExporting] = useState(false);
  const chevron = <Icon name="chevron-right" size={18} color="outline" />;

  async function handleExport(): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    const failure = await dispatch(exportData());
    setIsExporting(false);
    if (failure) showToast({ message: describeError(failure), tone: 'error' });
  }

  return (
    <View>
      <SectionLabel label={t('account.settings.account')} />
      <Card>
        <MenuRow
          icon="slash"
          label={t('account.settings.blockedPeople')}
          trailing={chevron}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <Divider />
        <MenuRow
          icon="download"
          label={t('account.settings.exportData')}
          trailing={isExporting ? <ActivityIndicator color={colors.primary} /> : chevron}
          onPress={handleExport}
        />
        <Divider />
        <MenuRow
          icon="log-out"
          label={t('account.settings.signOut')}
          onPress={() => openSheet(<SignOutSheet />)}
        />
        <Divider />
        <MenuRow
          icon="trash-2"
          label={t('account.settings.deleteAccount')}
          isDestructive
          onPress={() => openSheet(<DeleteAccountSheet />)}
        />
      </Card>
    </View>
  );
}
