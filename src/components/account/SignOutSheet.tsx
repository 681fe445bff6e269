import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { selectPendingChangeCount, signOut, useAppDispatch, useAppSelector } from '@/store';

export function SignOutSheet(): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectPendingChangeCount);

  if (unsentCount > 0) {
    return (
      <ConfirmSheet
        icon="cloud-off"
        title={t('account.signOut.unsentTitle', { count: unsentCount })}
        message={t('account.signOut.unsentMessage')}
        confirmLabel={t('account.signOut.confirmUnsent')}
        isDestructive
        onConfirm={() => dispatch(signOut())}
      />
    );
  }
  return (
    <ConfirmSheet
      icon="log-out"
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.settings.signOut')}
      onConfirm={() => dispatch(signOut())}
    />
  );
}
