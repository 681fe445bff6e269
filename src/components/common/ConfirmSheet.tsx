import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/utils/haptics';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import { useCloseSheet } from './sheetContext';

interface ConfirmSheetProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
}: ConfirmSheetProps): JSX.Element {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();

  function handleConfirm(): void {
    playHaptic();
    closeSheet();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      titleVariant="heading"
      illustration={
        <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} size="large" />
      }
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={handleConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={closeSheet} />
        </>
      }
    >
      <AppText color="secondary">{message}</AppText>
    </Sheet>
  );
}
