import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet({ onDiscard }: { onDiscard: () => void }): JSX.Element {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      icon="edit-3"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
    />
  );
}
