import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/states';
import type { Equipment } from '@/lib/database/tables/equipment';

import { AttachedDocuments } from './attached-documents';
import { type DocumentParent, useAttachedDocuments } from './queries';

interface EquipmentDocumentsProps {
  equipment: Equipment;
  canEdit: boolean;
}

export function EquipmentDocuments({ equipment, canEdit }: EquipmentDocumentsProps): ReactNode {
  const { t } = useTranslation();
  const parent: DocumentParent = { type: 'equipment', id: equipment.id };
  const query = useAttachedDocuments(parent);

  return (
    <QueryView query={query}>
      {(documents) => (
        <AttachedDocuments
          parent={parent}
          documents={documents}
          canEdit={canEdit}
          emptyHint={t('documents.noneForEquipment')}
        />
      )}
    </QueryView>
  );
}
