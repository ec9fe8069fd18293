import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Button, LinkButton } from '@/components/button';
import { Column } from '@/components/layout';
import { ErrorText } from '@/components/notice';
import { PressableSurface } from '@/components/pressable-surface';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { type ImageSource, PhotoImage, PhotoSourceSheet } from '@/features/photos';
import { useAction } from '@/hooks/use-action';
import { useRecord } from '@/hooks/use-local-query';
import { PermissionDeniedError } from '@/lib/device/errors';
import type { PickedImage } from '@/lib/device/types';

const PHOTO_HEIGHT = 180;

/** A photo that opens at full size. */
export function AnswerPhoto({ photoId, label }: { photoId: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const { data: photo } = useRecord('photos', photoId);
  const [isOpen, setIsOpen] = useState(false);

  if (photo === null) return <Text variant="secondary">{t('photos.notUploadedYet')}</Text>;
  return (
    <>
      <PressableSurface
        aria-label={t('questionnaires.openPhoto', { question: label })}
        onPress={() => setIsOpen(true)}
        faceStyle={styles.photo}
      >
        {photo && <PhotoImage photo={photo} contentFit="cover" />}
      </PressableSurface>
      {isOpen && photo && (
        <Sheet title={label} body="fill" onClose={() => setIsOpen(false)}>
          <Column isFlexible>
            <PhotoImage photo={photo} contentFit="contain" />
          </Column>
        </Sheet>
      )}
    </>
  );
}

interface PhotoAnswerInputProps {
  label: string;
  /** The photo's id, or ''. */
  value: string;
  onChange: (photoId: string) => void;
  error: string | undefined;
  /** Resolves to the photo's id. */
  savePhoto: (image: PickedImage) => Promise<string>;
}

export function PhotoAnswerInput({
  label,
  value,
  onChange,
  error,
  savePhoto,
}: PhotoAnswerInputProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const add = useAction(async (source: ImageSource) => {
    const [image] = await source();
    if (image) onChange(await savePhoto(image));
  });
  // This read queues behind the write of the draft, so a photo shows only once the draft names it.
  const isStoring = useRecord('photos', value).isPending && value !== '';

  return (
    <>
      {value && !isStoring ? (
        <>
          <AnswerPhoto photoId={value} label={label} />
          <LinkButton
            icon="delete"
            label={t('questionnaires.removePhoto')}
            onPress={() => onChange('')}
          />
        </>
      ) : (
        <Button
          variant="dashed"
          icon="add-a-photo"
          label={t('photos.add')}
          isBusy={add.isPending || isStoring}
          onPress={() => setIsChoosingSource(true)}
        />
      )}
      <ErrorText message={add.errorMessage ?? error} />
      {add.error instanceof PermissionDeniedError && (
        <LinkButton label={t('common.openSettings')} onPress={() => void Linking.openSettings()} />
      )}
      {isChoosingSource && (
        <PhotoSourceSheet
          maxCount={1}
          onChoose={(source) => void add.run(source)}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { height: PHOTO_HEIGHT, overflow: 'hidden' },
});
