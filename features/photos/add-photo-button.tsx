import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Button, type ButtonProps, LinkButton } from '@/components/button';
import { Column } from '@/components/layout';
import { ErrorText } from '@/components/notice';
import { useServices } from '@/contexts/services';
import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { PermissionDeniedError } from '@/lib/device/errors';

import { addPhoto, type PhotoParent } from './mutations';
import { type ImageSource, PhotoSourceSheet } from './photo-source-sheet';
import { usePhotos } from './queries';
import { MAX_PHOTO_COUNT } from './rules';

interface AddPhotoButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'grow'> {
  parent: PhotoParent;
}

/** The button is hidden once `parent` holds `MAX_PHOTO_COUNT` photos. */
export function AddPhotoButton({ parent, ...buttonProps }: AddPhotoButtonProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { images } = useServices();
  const { data: photos = [] } = usePhotos(parent.id);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const add = useAction(async (source: ImageSource) => {
    for (const image of await source()) await addPhoto(workspace, images, parent, image);
  });

  const freeCount = MAX_PHOTO_COUNT - photos.length;
  return (
    <>
      {freeCount > 0 && (
        <Button
          {...buttonProps}
          icon="add-a-photo"
          isBusy={add.isPending}
          onPress={() => setIsChoosingSource(true)}
        />
      )}
      {!!add.errorMessage && (
        <Column gap="sm" style={styles.error}>
          <ErrorText message={add.errorMessage} />
          {add.error instanceof PermissionDeniedError && (
            <LinkButton
              label={t('common.openSettings')}
              onPress={() => void Linking.openSettings()}
            />
          )}
        </Column>
      )}
      {isChoosingSource && (
        <PhotoSourceSheet
          maxCount={freeCount}
          onChoose={(source) => void add.run(source)}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // In a wrapping row of buttons, the error takes a line of its own.
  error: { width: '100%' },
});
