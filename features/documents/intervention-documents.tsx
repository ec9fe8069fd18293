import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/section';
import type { Intervention } from '@/lib/database/tables/interventions';

import { AttachedDocuments } from './attached-documents';
import { type DocumentParent, useAttachedDocuments } from './queries';

interface InterventionDocumentsProps {
  intervention: Intervention;
  canEdit: boolean;
}

/** The intervention's own documents, then those of its equipment. */
export function InterventionDocuments({
  intervention,
  canEdit,
}: InterventionDocumentsProps): ReactNode {
  const { t } = useTranslation();
  const parent: DocumentParent = { type: 'interventions', id: intervention.id };
  const { data: documents } = useAttachedDocuments(parent);
  const { data: equipmentDocuments } = useAttachedDocuments({
    type: 'equipment',
    id: intervention.equipmentId,
  });

  if (!documents || !equipmentDocuments) return null;
  if (!canEdit && documents.length + equipmentDocuments.length === 0) return null;
  return (
    <Section title={t('modules.documents')}>
      <AttachedDocuments
        parent={parent}
        documents={documents}
        inheritedDocuments={equipmentDocuments}
        canEdit={canEdit}
      />
    </Section>
  );
}
