import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { DiscardSheet } from '@/components/common/DiscardSheet';
import { Sheet } from '@/components/common/Sheet';
import { useCloseSheet, useOpenSheet } from '@/components/common/sheetContext';
import { TextField } from '@/components/common/TextField';
import { showToast } from '@/components/common/toast';
import { describeError, describeFieldError } from '@/i18n/describeErrors';
import type { ReportReason, ReportTargetType } from '@/services/api/types';
import { useCreateReportMutation } from '@/store';
import { getTextError } from '@/utils/validation';

import { ReasonOption } from './ReasonOption';

const REASONS: readonly ReportReason[] = ['spam', 'harassment', 'inappropriate', 'other'];

interface ReportSheetProps {
  targetType: ReportTargetType;
  targetId: string;
}

export function ReportSheet({ targetType, targetId }: ReportSheetProps): JSX.Element {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const [createReport, { isLoading, error }] = useCreateReportMutation();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [details, setDetails] = useState('');
  const trimmedDetails = details.trim();
  const detailsError = getTextError('reportDetails', details);

  async function sendReport(): Promise<void> {
    if (!reason) return;
    const result = await createReport({ targetType, targetId, reason, details: trimmedDetails });
    if (result.error) return;
    closeSheet();
    showToast({ tone: 'success', message: t('moderation.report.done') });
  }

  function handleDismiss(): void {
    if (trimmedDetails) {
      openSheet(<DiscardSheet onDiscard={closeSheet} />);
    } else {
      closeSheet();
    }
  }

  return (
    <Sheet
      title={t(`moderation.report.titles.${targetType}`)}
      subtitle={t('moderation.report.subtitle')}
      onDismiss={handleDismiss}
      footer={
        <View className="gap-3">
          {error && !isLoading && (
            <Banner icon="alert-circle" tone="danger" message={describeError(error)} />
          )}
          <Button
            label={t('moderation.report.submit')}
            isDisabled={reason === null || detailsError !== null}
            isLoading={isLoading}
            onPress={sendReport}
          />
        </View>
      }
    >
      <View role="radiogroup" aria-label={t('moderation.report.reasonLabel')} className="gap-2">
        {REASONS.map((option) => (
          <ReasonOption
            key={option}
            label={t(`moderation.report.reasons.${option}`)}
            isSelected={option === reason}
            onSelect={() => setReason(option)}
          />
        ))}
      </View>
      <TextField
        label={t('moderation.report.detailsLabel')}
        value={details}
        onChangeText={setDetails}
        multiline
        error={detailsError ? describeFieldError(detailsError, 'reportDetails') : undefined}
      />
    </Sheet>
  );
}
