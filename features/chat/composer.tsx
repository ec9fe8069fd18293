import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageField } from '@/components/message-field';
import { ErrorText } from '@/components/notice';
import { FieldButton } from '@/components/text-field';
import { useServices } from '@/contexts/services';
import { useWorkspace } from '@/contexts/workspace';
import { type ImageSource, PhotoSourceSheet } from '@/features/photos';
import { useAction } from '@/hooks/use-action';

import { loadDraftText, saveMessageDraft } from './drafts';
import { sendPhoto, sendText } from './mutations';
import type { Conversation } from './rules';

const MAX_PHOTOS_AT_ONCE = 10;

/** Text that is stored as it is typed, so leaving the conversation loses nothing. */
function useDraftText({
  threadId,
  intervention,
}: Conversation): [string, (update: (current: string) => string) => void] {
  const { database } = useWorkspace();
  const [text, setText] = useState<string | null>(null);
  const interventionId = intervention?.id;

  useEffect(() => {
    void database
      .read((orm) => loadDraftText(orm, threadId))
      .then((draft) => setText((current) => current ?? draft));
  }, [database, threadId]);

  useEffect(() => {
    if (text === null) return;
    database
      .write((orm) => saveMessageDraft(orm, threadId, { text, interventionId }))
      .catch(() => {
        // The text is still in the field, and sending it reports the storage error.
      });
  }, [database, threadId, interventionId, text]);

  return [text ?? '', (update) => setText((current) => update(current ?? ''))];
}

interface ComposerProps {
  conversation: Conversation;
  onSent: () => void;
}

export function Composer({ conversation, onSent }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { images } = useServices();
  const [text, updateText] = useDraftText(conversation);
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);

  const submitText = useAction(async () => {
    if (!text.trim()) return;
    await sendText(workspace, conversation, text);
    // Whatever was typed during the save stays in the field.
    updateText((current) => current.replace(text, ''));
    onSent();
  });
  const submitPhotos = useAction(async (source: ImageSource) => {
    for (const image of await source()) {
      await sendPhoto(workspace, images, conversation, image);
      onSent();
    }
  });

  return (
    <>
      <ErrorText message={submitText.errorMessage ?? submitPhotos.errorMessage} />
      <MessageField
        label={t('chat.message')}
        sendLabel={t('chat.send')}
        value={text}
        onChangeText={(typedText) => updateText(() => typedText)}
        onSend={() => {
          submitPhotos.clearError();
          void submitText.run();
        }}
        trailing={
          <FieldButton
            icon="add-a-photo"
            label={t('photos.add')}
            onPress={() => setIsChoosingPhoto(true)}
          />
        }
      />
      {isChoosingPhoto && (
        <PhotoSourceSheet
          maxCount={MAX_PHOTOS_AT_ONCE}
          onChoose={(source) => void submitPhotos.run(source)}
          onClose={() => setIsChoosingPhoto(false)}
        />
      )}
    </>
  );
}
