import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useOpenSheet } from '@/components/common/sheetContext';
import type { List } from '@/store';

type Visibility = List['visibility'];

interface VisibilityFieldProps {
  value: Visibility;
  onChange: (visibility: Visibility) => void;
}

/** Says what becomes visible before it accepts `public`. */
export function VisibilityField({ value, onChange }: VisibilityFieldProps): JSX.Element {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  function handleChange(visibility: Visibility): void {
    if (visibility === value) return;
    if (visibility === 'private') return onChange(visibility);
    openSheet(
      <ConfirmSheet
        icon="globe"
        title={t('lists.visibility.confirmation.title')}
        message={t('lists.visibility.confirmation.message')}
        confirmLabel={t('lists.visibility.confirmation.confirm')}
        cancelLabel={t('lists.visibility.confirmation.cancel')}
        onConfirm={() => onChange(visibility)}
      />,
    );
  }

  return (
    <View>
      <SectionLabel label={t('lists.visibility.label')} />
      <SegmentedControl
        options={[
          { value: 'private', label: t('lists.visibility.private'), icon: 'lock' },
          { value: 'public', label: t('lists.visibility.public'), icon: 'globe' },
        ]}
        value={value}
        onChange={handleChange}
      />
      <AppText variant="caption" className="px-1 pt-2">
        {t(`lists.visibility.hints.${value}`)}
      </AppText>
    </View>
  );
}
