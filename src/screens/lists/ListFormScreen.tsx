import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScrollView } from '@/components/common/FormScrollView';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ListForm } from '@/components/lists/ListForm';
import { ListPlaceholder } from '@/components/lists/ListPlaceholder';
import type { RootScreenProps } from '@/navigation/routes';
import { useOpenList } from '@/store';

/** Waits for the list's tasks, without which a deadline change could not be previewed. */
function EditListContent({ listId }: { listId: string }): JSX.Element {
  const { t } = useTranslation();
  const { list, status, refetch } = useOpenList(listId);
  if (list?.isLoaded) return <ListForm list={list} />;
  return (
    <>
      <ScreenHeader title={t('lists.form.editList')} backVariant="close" />
      <FormScrollView>
        <ListPlaceholder status={status} onRetry={refetch} />
      </FormScrollView>
    </>
  );
}

export function ListFormScreen({ route }: RootScreenProps<'ListForm'>): JSX.Element {
  const { listId } = route.params;
  return <Screen>{listId ? <EditListContent listId={listId} /> : <ListForm />}</Screen>;
}
