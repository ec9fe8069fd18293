import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HintRow, ListGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { QueryView } from '@/components/states';
import { useLocalQuery, useRecord } from '@/hooks/use-local-query';
import type { Intervention } from '@/lib/database/tables/interventions';

import { listUsedParts, type UsedPart } from './queries';
import { ReportedPartRow } from './reported-part-row';
import { RefusedPartRow, UsedPartRow } from './used-part-row';
import { ItemPicker, PickedItem } from '../items/item-picker';
import { IssueSheet } from '../moves/issue-sheet';

interface PartsUsedSectionProps {
  intervention: Intervention;
  canEdit: boolean;
}

export function PartsUsedSection({ intervention, canEdit }: PartsUsedSectionProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const [pickedItemId, setPickedItemId] = useState<string | null>(null);
  const { data: equipment } = useRecord('equipment', intervention.equipmentId);
  const query = useLocalQuery(['usedParts', intervention.id], (orm) =>
    listUsedParts(orm, intervention.id),
  );

  function renderPart(part: UsedPart): ReactNode {
    if (part.reportedIssue) {
      return <ReportedPartRow key={part.key} part={part} issue={part.reportedIssue} />;
    }
    return part.refusedIssue ? (
      <RefusedPartRow key={part.key} part={part} issue={part.refusedIssue} />
    ) : (
      <UsedPartRow key={part.key} part={part} interventionId={intervention.id} canEdit={canEdit} />
    );
  }

  if (query.isPending || (!canEdit && query.data?.length === 0)) return null;
  const closeIssueSheet = (): void => setPickedItemId(null);
  const addAction = {
    icon: 'add',
    label: t('inventory.addPart'),
    onPress: () => setIsPicking(true),
  } as const;
  return (
    <Section title={t('inventory.partsUsed')} action={canEdit ? addAction : undefined}>
      <QueryView query={query}>
        {(parts) => (
          <ListGroup>
            {parts.length === 0 && <HintRow text={t('inventory.noPartsUsed')} />}
            {parts.map(renderPart)}
          </ListGroup>
        )}
      </QueryView>
      {isPicking && (
        <ItemPicker
          suggestedIds={equipment?.parts.map(({ itemId }) => itemId)}
          onPick={setPickedItemId}
          onClose={() => setIsPicking(false)}
        />
      )}
      {pickedItemId && (
        <PickedItem itemId={pickedItemId} onClose={closeIssueSheet}>
          {(item) => (
            <IssueSheet
              item={item}
              initialStoreId={item.defaultStoreId}
              interventionId={intervention.id}
              onClose={closeIssueSheet}
            />
          )}
        </PickedItem>
      )}
    </Section>
  );
}
