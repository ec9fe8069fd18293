import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { useLocalFile } from '@/hooks/use-local-file';
import { HttpError } from '@/lib/api/errors';
import type { Photo } from '@/lib/database/tables/photos';

interface PhotoImageProps {
  photo: Pick<Photo, 'id' | 'fileKey'>;
  contentFit: 'cover' | 'contain';
}

/** Fills its parent with the photo, or says why the device does not have it yet. */
export function PhotoImage({ photo, contentFit }: PhotoImageProps): ReactNode {
  const { t } = useTranslation();
  const { data: uri, error } = useLocalFile({
    fileKey: photo.fileKey,
    extension: 'jpg',
    collection: 'photos',
    docId: photo.id,
  });

  if (uri) {
    return (
      <Image
        source={{ uri }}
        accessibilityLabel={t('collections.photos')}
        contentFit={contentFit}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  const isNotUploaded = error instanceof HttpError && error.status === 404;
  return (
    <Column gap="xs" padding="xs" align="center" justify="center" style={StyleSheet.absoluteFill}>
      <Icon name={error ? 'cloud-off' : 'cloud-download'} color="secondaryText" />
      {error && (
        <Text variant="caption" color="secondaryText" align="center">
          {t(isNotUploaded ? 'photos.notUploadedYet' : 'photos.notDownloadedYet')}
        </Text>
      )}
    </Column>
  );
}
