import type { ReactNode } from 'react';

import { ListCard, type ListRowProps } from '@/components/list-row';
import { SubmitSheet, type SubmitSheetProps } from '@/components/submit-sheet';
import { MODULE_ICONS } from '@/data/modules';

interface ItemSheetProps extends SubmitSheetProps {
  subject: Pick<ListRowProps, 'title' | 'subtitle'>;
}

/** A short form under a card of the item that it is about. */
export function ItemSheet({ subject, children, ...sheetProps }: ItemSheetProps): ReactNode {
  return (
    <SubmitSheet {...sheetProps}>
      <ListCard icon={MODULE_ICONS.inventory} isSelected {...subject} />
      {children}
    </SubmitSheet>
  );
}
