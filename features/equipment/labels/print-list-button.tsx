import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { IconButton } from '@/components/icon-button';
import { useLocalQuery } from '@/hooks/use-local-query';
import { equipment } from '@/lib/database/tables/equipment';

import { LABELS_PER_SHEET } from './label-document';
import { usePrintLabels } from './use-print-labels';
import { type EquipmentFilters, matchEquipmentFilters } from '../filters';

interface PrintListSheetProps {
  filters: EquipmentFilters;
  onClose: () => void;
}

function PrintListSheet({ filters, onClose }: PrintListSheetProps): ReactNode {
  const { t } = useTranslation();
  const printLabels = usePrintLabels();
  const { data: count } = useLocalQuery(['equipmentCount', filters], async (orm) =>
    orm.$count(equipment, matchEquipmentFilters(filters)),
  );

  if (count === undefined) return null;
  return (
    <ConfirmSheet
      variant="primary"
      title={t('labels.printList')}
      message={t('labels.printListMessage', { count, perSheet: LABELS_PER_SHEET })}
      confirmLabel={t('labels.createPdf')}
      onConfirm={() => printLabels(matchEquipmentFilters(filters))}
      onClose={onClose}
    />
  );
}

/** Prints a label for each machine of the filtered list. */
export function PrintListButton({ filters }: { filters: EquipmentFilters }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="print" label={t('labels.printList')} onPress={() => setIsOpen(true)} />
      {isOpen && <PrintListSheet filters={filters} onClose={() => setIsOpen(false)} />}
    </>
  );
}
