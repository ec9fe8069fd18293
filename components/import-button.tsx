import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useViewer } from '@/contexts/workspace';
import { IMPORT_EXPORT_AUDIENCE } from '@/data/modules';
import type { CollectionName } from '@/lib/api/types';
import { isInAudience } from '@/lib/viewer';

import { Button } from './button';

/** Offers to fill an empty list from a file. It renders nothing for a user who may not import. */
export function ImportButton({ collection }: { collection: CollectionName }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();

  if (!isInAudience(viewer, IMPORT_EXPORT_AUDIENCE)) return null;
  return (
    <Button
      label={t('importExport.importSpreadsheet')}
      onPress={() => navigation.navigate('ImportFormat', { name: collection })}
    />
  );
}
