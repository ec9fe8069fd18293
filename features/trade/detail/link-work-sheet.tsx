import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ErrorText } from '@/components/notice';
import { PickerSheet } from '@/components/picker-sheet';
import { useWorkspace } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { listInterventions } from '@/features/interventions';
import { useAction } from '@/hooks/use-action';
import { matchSearchText } from '@/lib/database/search';

import { linkIntervention } from '../mutations';
import type { TradeDetails } from '../queries';

interface LinkWorkSheetProps {
  details: TradeDetails;
  onClose: () => void;
}

export function LinkWorkSheet({ details, onClose }: LinkWorkSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { collection, id, intervention } = details;
  const link = useAction((interventionId: string | null) =>
    linkIntervention(workspace, collection, id, interventionId).then(onClose),
  );
  // The id of a quote's next job derives from its link, so that link is replaced, never cleared.
  const canUnlink = intervention !== null && collection !== 'quotes';

  const footer = (canUnlink || !!link.errorMessage) && (
    <>
      <ErrorText message={link.errorMessage} />
      {canUnlink && (
        <Button
          icon="link-off"
          label={t('trade.work.unlink')}
          onPress={() => void link.run(null)}
        />
      )}
    </>
  );
  return (
    <PickerSheet
      title={t('trade.actions.link')}
      searchLabel={t('common.search')}
      icon={MODULE_ICONS.interventions}
      emptyTitle={t('states.nothingToChoose')}
      queryKey={['tradeWorkPicker']}
      search={(orm, searchText, page) =>
        listInterventions(orm, matchSearchText('interventions', searchText), page)
      }
      describeItem={(summary) => ({
        title: summary.intervention.title,
        subtitle: summary.equipmentName ?? undefined,
        code: summary.intervention.number ?? t('trade.unnumbered'),
      })}
      selectedIds={[details.interventionId]}
      onPick={(summary) => void link.run(summary.id)}
      onClose={onClose}
      footer={footer}
    />
  );
}
