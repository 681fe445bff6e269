import { zodResolver } from '@hookform/resolvers/zod';
import type { JSX } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FormScrollView } from '@/components/common/FormScrollView';
import { FormTextField } from '@/components/common/FormTextField';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { DeadlineField } from '@/components/deadline/DeadlineField';
import { useSaveList } from '@/components/deadline/useSaveList';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { describeFieldError } from '@/i18n/describeErrors';
import { createList, useAppDispatch, type List, type ListFields } from '@/store';
import { listSchema } from '@/utils/validation';

import { VisibilityField } from './VisibilityField';

/** Creates a list, or edits `list`. Untouched fields follow live changes and are never written. */
export function ListForm({ list }: { list?: List }): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const saveList = useSaveList();

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(listSchema),
    mode: 'onChange',
    values: {
      title: list?.title ?? '',
      description: list?.description ?? '',
      deadline: list?.deadline ?? null,
      visibility: list?.visibility ?? 'private',
    },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { dirtyFields, isDirty, isSubmitting, isSubmitSuccessful } = formState;
  const { field: deadline } = useController({ control, name: 'deadline' });
  const { field: visibility } = useController({ control, name: 'visibility' });
  const allowRemoval = useDiscardGuard(isDirty);

  function createNewList(fields: ListFields): void {
    const listId = dispatch(createList(fields));
    allowRemoval();
    navigation.replace('ListDetail', { listId });
  }

  function saveChanges(listId: string, fields: ListFields): void {
    const changes = Object.fromEntries(
      Object.entries(fields).filter(([name]) => dirtyFields[name as keyof ListFields]),
    );
    saveList(listId, changes, () => {
      allowRemoval();
      navigation.goBack();
    });
  }

  const submitForm = handleSubmit((fields) =>
    list ? saveChanges(list.id, fields) : createNewList(fields),
  );

  return (
    <>
      <ScreenHeader
        title={t(list ? 'lists.form.editList' : 'lists.newList')}
        backVariant="close"
        actions={
          <Button
            label={t(list ? 'common.save' : 'lists.form.create')}
            size="small"
            // A second tap while the screen slides away would create a second list.
            isDisabled={!list && (isSubmitting || isSubmitSuccessful)}
            onPress={submitForm}
          />
        }
      />
      <FormScrollView>
        <FormTextField
          control={control}
          name="title"
          label={t('lists.form.title')}
          placeholder={t('lists.form.titlePlaceholder')}
          describeError={(code) => describeFieldError(code, 'listTitle')}
          autoFocus={!list}
          returnKeyType="done"
        />
        <FormTextField
          control={control}
          name="description"
          label={t('lists.form.description')}
          placeholder={t('lists.form.descriptionPlaceholder')}
          describeError={(code) => describeFieldError(code, 'listDescription')}
          multiline
        />
        <DeadlineField list={list} value={deadline.value} onChange={deadline.onChange} />
        <VisibilityField value={visibility.value} onChange={visibility.onChange} />
      </FormScrollView>
    </>
  );
}
