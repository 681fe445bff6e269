import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type JSX } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Sheet } from '@/components/common/Sheet';
import { useCloseSheet } from '@/components/common/sheetContext';
import { showToast } from '@/components/common/toast';
import { ClearDeadlineButton } from '@/components/deadline/ClearDeadlineButton';
import { DeadlineButton } from '@/components/deadline/DeadlineButton';
import { DeadlinePicker } from '@/components/deadline/DeadlinePicker';
import { useGuardedCloseSheet } from '@/hooks/useGuardedCloseSheet';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { describeError, describeFieldError } from '@/i18n/describeErrors';
import {
  selectIsOnline,
  selectToday,
  useAppSelector,
  useCopyList,
  useOpenList,
  type List,
} from '@/store';
import { listSchema } from '@/utils/validation';

import { getDefaultCopyDeadline, getDuplicateTitle } from './copyDefaults';
import { CopyPreview } from './CopyPreview';
import { ListPlaceholder } from './ListPlaceholder';
import { useCopyShift } from './useCopyShift';

const copySchema = listSchema.pick({ title: true, deadline: true });

function CopyListForm({ list }: { list: List }): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const closeSheet = useCloseSheet();
  const copyList = useCopyList(list.id);
  const today = useAppSelector(selectToday);
  const isOnline = useAppSelector(selectIsOnline);
  const [isCalendarExpanded, setIsCalendarExpanded] = useState(false);

  const isDuplicate = list.role === 'owner';
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(copySchema),
    defaultValues: {
      title: isDuplicate ? getDuplicateTitle(list.title) : list.title,
      deadline: getDefaultCopyDeadline(list, today),
    },
  });
  const { isSubmitting, dirtyFields, errors } = formState;
  const { field: deadline } = useController({ control, name: 'deadline' });
  const shift = useCopyShift(list, deadline.value);
  const errorMessage = isOnline ? errors.root?.message : t('lists.copy.offline');
  const closeWithGuard = useGuardedCloseSheet(Boolean(dirtyFields.title));

  const createCopy = handleSubmit(async (fields) => {
    const result = await copyList(fields);
    if ('error' in result) return setError('root', { message: describeError(result.error) });
    closeSheet();
    navigation.push('ListDetail', { listId: result.listId });
    showToast({ tone: 'success', message: t('lists.copy.created') });
  });

  function toggleCalendar(): void {
    Keyboard.dismiss();
    setIsCalendarExpanded(!isCalendarExpanded);
  }

  function handleDismiss(): void {
    if (!isSubmitting) closeWithGuard();
  }

  return (
    <Sheet
      title={t(isDuplicate ? 'lists.copy.duplicateTitle' : 'lists.copy.useTitle', {
        title: list.title,
      })}
      subtitle={t('lists.copy.subtitle')}
      onDismiss={handleDismiss}
      footer={
        <View className="gap-3">
          {errorMessage !== undefined && (
            <Banner
              icon={isOnline ? 'alert-circle' : 'cloud-off'}
              tone={isOnline ? 'danger' : 'warning'}
              message={errorMessage}
            />
          )}
          <Button
            label={t('lists.copy.create')}
            isLoading={isSubmitting}
            isDisabled={!isOnline || shift.isOutOfRange}
            onPress={createCopy}
          />
        </View>
      }
    >
      {isDuplicate && (
        <FormTextField
          control={control}
          name="title"
          label={t('lists.form.title')}
          describeError={(code) => describeFieldError(code, 'listTitle')}
          returnKeyType="done"
        />
      )}
      <View>
        <SectionLabel
          label={t('lists.copy.deadline')}
          trailing={
            deadline.value !== null && (
              <ClearDeadlineButton onPress={() => deadline.onChange(null)} />
            )
          }
        />
        <DeadlineButton
          value={deadline.value}
          today={today}
          isExpanded={isCalendarExpanded}
          onPress={toggleCalendar}
        />
        {isCalendarExpanded && (
          <View className="-mx-2 pt-1">
            <DeadlinePicker
              value={deadline.value}
              onChange={deadline.onChange}
              onDayPress={toggleCalendar}
            />
          </View>
        )}
      </View>
      <CopyPreview list={list} deadline={deadline.value} shift={shift} />
    </Sheet>
  );
}

/** "Use this list", or "Duplicate" on the user's own. It opens the copy once that is created. */
export function CopyListSheet({ listId }: { listId: string }): JSX.Element {
  const { t } = useTranslation();
  const { list, status, refetch } = useOpenList(listId);
  if (list?.isLoaded) return <CopyListForm list={list} />;
  return (
    <Sheet title={t('lists.copy.pendingTitle')}>
      <ListPlaceholder status={status} onRetry={refetch} />
    </Sheet>
  );
}
