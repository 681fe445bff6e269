import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useCloseSheet } from '@/components/common/sheetContext';
import { TextField } from '@/components/common/TextField';
import { showToast } from '@/components/common/toast';
import { useGuardedCloseSheet } from '@/hooks/useGuardedCloseSheet';
import { describeError, describeFieldError } from '@/i18n/describeErrors';
import type { ReportReason, ReportTargetType } from '@/services/api/types';
import { useCreateReportMutation } from '@/store';
import { getTextError } from '@/utils/validation';

import { ReasonOption } from './ReasonOption';

const REASONS: readonly ReportReason[] = ['spam', 'harassment', 'inappropriate', 'other'];
/** About three lines, which fit above a small phone's keyboard with the button. */
const DETAILS_INPUT_STYLE = { maxHeight: 84 };

interface ReportSheetProps {
  targetType: ReportTargetType;
  targetId: string;
}

export function ReportSheet({ targetType, targetId }: ReportSheetProps): JSX.Element {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [createReport, { isLoading, error }] = useCreateReportMutation();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [details, setDetails] = useState('');
  const trimmedDetails = details.trim();
  const detailsError = getTextError('reportDetails', details);
  const closeWithGuard = useGuardedCloseSheet(trimmedDetails !== '');

  async function sendReport(): Promise<void> {
    if (!reason) return;
    const result = await createReport({ targetType, targetId, reason, details: trimmedDetails });
    if (result.error) return;
    closeSheet();
    showToast({ tone: 'success', message: t('moderation.report.done') });
  }

  return (
    <Sheet
      title={t(`moderation.report.titles.${targetType}`)}
      subtitle={t('moderation.report.subtitle')}
      onDismiss={closeWithGuard}
      footer={
        <View className="gap-3">
          {/* In the footer, because iOS does not scroll a field into view as the sheet shrinks. */}
          <TextField
            label={t('moderation.report.detailsLabel')}
            value={details}
            onChangeText={setDetails}
            multiline
            style={DETAILS_INPUT_STYLE}
            error={detailsError ? describeFieldError(detailsError, 'reportDetails') : undefined}
          />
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
    </Sheet>
  );
}
