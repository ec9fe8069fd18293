import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Row } from '@/components/layout';
import { PressableSurface } from '@/components/pressable-surface';
import { Section } from '@/components/section';
import { SPACING } from '@/constants/tokens';

import { AddPhotoButton } from './add-photo-button';
import type { PhotoParent } from './mutations';
import { PhotoImage } from './photo-image';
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
    <View>
      <PressableSurface
        aria-label={t('photos.open', { number })}
        onPress={onPress}
        faceStyle={styles.thumbnail}
      >
        <PhotoImage photo={photo} contentFit="cover" />
      </PressableSurface>
      {/* Outside the button, whose label would hide it from screen readers. */}
      <View style={styles.state}>
        {photo.fileState === 'pending' && <Badge tone="grey" label={t('photos.pending')} />}
        {photo.fileState === 'failed' && <Badge tone="red" label={t('photos.failed')} />}
      </View>
    </View>
  );
}

interface PhotoSectionProps {
  parent: PhotoParent;
  canEdit: boolean;
  /** False when the screen shows an `AddPhotoButton` of its own. */
  hasAddButton?: boolean;
}

export function PhotoSection({
  parent,
  canEdit,
  hasAddButton = canEdit,
}: PhotoSectionProps): ReactNode {
  const { t } = useTranslation();
  const { data: photos = [] } = usePhotos(parent.id);
  const [openId, setOpenId] = useState<string | null>(null);

  if (photos.length === 0 && !hasAddButton) return null;
  const openPhoto = photos.find((photo) => photo.id === openId);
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
      {hasAddButton && <AddPhotoButton parent={parent} variant="dashed" label={t('photos.add')} />}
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
  state: { position: 'absolute', left: SPACING.sm, bottom: SPACING.sm, pointerEvents: 'none' },
});
