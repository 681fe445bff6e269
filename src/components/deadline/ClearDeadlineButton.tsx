import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/common/TextButton';

export function ClearDeadlineButton({ onPress }: { onPress: () => void }): JSX.Element {
  const { t } = useTranslation();
  return (
    <TextButton
      label={t('deadline.clear')}
      accessibilityLabel={t('deadline.clearLabel')}
      onPress={onPress}
    />
  );
}
