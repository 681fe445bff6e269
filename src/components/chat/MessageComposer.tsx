import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/services/api/types';
import { selectDraft, sendMessage, setDraft, useAppDispatch, useAppSelector } from '@/store';

import { BodyComposer } from './BodyComposer';

interface MessageComposerProps {
  recipient: User;
  onSent: () => void;
}

/** Its text is the conversation's draft, which outlives the screen and the app. */
export function MessageComposer({ recipient, onSent }: MessageComposerProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, recipient.id));

  function handleSubmit(): void {
    dispatch(sendMessage(recipient, draft));
    onSent();
  }

  return (
    <BodyComposer
      field="messageBody"
      placeholder={t('chat.thread.placeholder')}
      submitLabel={t('chat.thread.send')}
      value={draft}
      onChangeText={(text) => dispatch(setDraft({ userId: recipient.id, text }))}
      onSubmit={handleSubmit}
    />
  );
}
