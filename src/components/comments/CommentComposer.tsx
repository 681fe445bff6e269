import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { BodyComposer } from '@/components/chat/BodyComposer';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createComment, useAppDispatch } from '@/store';

interface CommentComposerProps {
  listId: string;
  onPosted: () => void;
}

export function CommentComposer({ listId, onPosted }: CommentComposerProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  useDiscardGuard(text.trim() !== '');

  function handleSubmit(): void {
    dispatch(createComment(listId, text));
    setText('');
    onPosted();
  }

  return (
    <BodyComposer
      field="commentBody"
      placeholder={t('comments.placeholder')}
      submitLabel={t('comments.send')}
      value={text}
      onChangeText={setText}
      onSubmit={handleSubmit}
    />
  );
}
