import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/common/Pill';
import type { List } from '@/store';

export function VisibilityPill({ visibility }: Pick<List, 'visibility'>): JSX.Element {
  const { t } = useTranslation();
  const isPublic = visibility === 'public';
  return (
    <Pill
      label={t(`lists.visibility.${visibility}`)}
      icon={isPublic ? 'globe' : 'lock'}
      tone={isPublic ? 'success' : 'neutral'}
    />
  );
}
