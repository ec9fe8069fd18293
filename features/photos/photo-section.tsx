import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Button, LinkButton } from '@/components/button';
import { Row } from '@/components/layout';
import { ErrorText } from '@/components/notice';
import { PressableSurface } from '@/components/pressable-surface';
import { Section } from '@/components/section';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/services';
import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { PermissionDeniedError } from '@/lib/device/errors';

import { addPhoto, type PhotoParent } from './mutations';
import { PhotoImage } from './photo-image';
import { type ImageSource, PhotoSourceSheet } from './photo-source-sheet';
import { PhotoViewer } from './photo-viewer';
import { type PhotoWithState, usePhotos } from './queries';
import { MAX_PHOTO_COUNT } from './rules';

const THUMBNAIL_SIZE = 112;

interface ThumbnailProps {
  photo: PhotoWithState;
  number: number;
  onPress: () => void;
}

function Thumbnail({ photo, number, onPress }: ThumbnailProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PressableSurface
      aria-label={t('photos.open', { number })}
      onPress={onPress}
      faceStyle={styles.thumbnail}
    >
      <PhotoImage photo={photo} contentFit="cover" />
      <View style={styles.state}>
        {photo.fileState === 'pending' && <Badge tone="grey" label={t('photos.pending')} />}
        {photo.fileState === 'failed' && <Badge tone="red" label={t('photos.failed')} />}
      </View>
    </PressableSurface>
  );
}

export function PhotoSection({
  parent,
  canEdit,
}: {
  parent: PhotoParent;
  canEdit: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { images } = useServices();
  const { data: photos = [] } = usePhotos(parent.id);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const add = useAction(async (source: ImageSource) => {
    for (const image of await source()) await addPhoto(workspace, images, parent, image);
  });

  if (photos.length === 0 && !canEdit) return null;
  const openPhoto = photos.find((photo) => photo.id === openId);
  const freeCount = MAX_PHOTO_COUNT - photos.length;
  return (
    <Section
      title={t('photos.title')}
      note={t('common.countOf', { done: photos.length, total: MAX_PHOTO_COUNT })}
    >
      {photos.length > 0 && (
        <Row wraps>
          {photos.map((photo, index) => (
            <Thumbnail
              key={photo.id}
              photo={photo}
              number={index + 1}
              onPress={() => setOpenId(photo.id)}
            />
          ))}
        </Row>
      )}
      {canEdit && freeCount > 0 && (
        <Button
          variant="dashed"
          icon="add-a-photo"
          label={t('photos.add')}
          isBusy={add.isPending}
          onPress={() => setIsChoosingSource(true)}
        />
      )}
      <ErrorText message={add.errorMessage} />
      {add.error instanceof PermissionDeniedError && (
        <LinkButton label={t('common.openSettings')} onPress={() => void Linking.openSettings()} />
      )}
      {isChoosingSource && (
        <PhotoSourceSheet
          maxCount={freeCount}
          onChoose={(source) => void add.run(source)}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
      {openPhoto && (
        <PhotoViewer
          photo={openPhoto}
          title={parent.label}
          canEdit={canEdit}
          onClose={() => setOpenId(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, overflow: 'hidden' },
  state: { position: 'absolute', left: SPACING.xs, bottom: SPACING.xs },
});
